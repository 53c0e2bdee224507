import { useField, useFormikContext } from 'formik';
import { useId, type InputHTMLAttributes, type ReactNode } from 'react';

/** Returns the field's validation error once the form has been submitted. */
function useFieldError(name: string): string | undefined {
  const formik = useFormikContext();
  return formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;
}

interface TextFieldProps extends InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement> {
  name: string;
  label: string;
  hint?: string;
  isMultiline?: boolean;
}

export function TextField({ name, label, hint, isMultiline, ...inputProps }: TextFieldProps) {
  const inputId = useId();
  const messageId = useId();
  const [field] = useField<string>(name);
  const error = useFieldError(name);
  const Input = isMultiline ? 'textarea' : 'input';
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={inputId} className="label text-dim">
        {label}
      </label>
      <Input
        id={inputId}
        aria-invalid={error !== undefined}
        aria-describedby={messageId}
        className={`border-l-rail border-action bg-raised px-3 py-2.5 aria-invalid:border-down ${isMultiline ? 'min-h-24' : 'min-h-target'}`}
        {...field}
        {...inputProps}
      />
      <p
        id={messageId}
        aria-live="polite"
        className={`text-sm empty:hidden ${error ? 'text-down' : 'text-dim'}`}
      >
        {error ?? hint}
      </p>
    </div>
  );
}

export function RadioGroup({
  name,
  label,
  children,
}: {
  name: string;
  label: string;
  children: ReactNode;
}) {
  const error = useFieldError(name);
  return (
    <div role="radiogroup" aria-label={label} className="flex flex-col gap-2">
      {children}
      {error && (
        <p role="alert" className="text-sm text-down">
          {error}
        </p>
      )}
    </div>
  );
}

interface RadioOptionProps {
  name: string;
  value: string;
  label: string;
  description?: string;
}

export function RadioOption({ name, value, label, description }: RadioOptionProps) {
  const [field] = useField<string>({ name, value, type: 'radio' });
  return (
    <label className="flex cursor-pointer gap-3 border p-3 transition hover:bg-raised has-checked:border-action has-checked:bg-raised">
      <input type="radio" className="mt-0.5 size-4 shrink-0" {...field} />
      <span className="min-w-0 wrap-anywhere">
        <span className="block font-bold">{label}</span>
        {description && <span className="block text-sm text-dim">{description}</span>}
      </span>
    </label>
  );
}
