import { describeError } from '@jabstep/shared';
import { Form as FormikForm, FormikProvider, useFormik, type FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { Button } from './Button';
import { Notice } from './Notice';

export interface FormProps<Schema extends AnyObjectSchema> {
  schema: Schema;
  initialValues: FormikValues;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (input: InferType<Schema>) => Promise<unknown>;
  onCancel?: () => void;
  children: ReactNode;
}

/** Validates with `schema`. A failed submission shows its reason and keeps the input. */
export function Form<Schema extends AnyObjectSchema>({
  schema,
  initialValues,
  submitLabel,
  isDestructive,
  onSubmit,
  onCancel,
  children,
}: FormProps<Schema>) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit(values) {
      setErrorMessage(null);
      return onSubmit(schema.cast(values)).catch((error: unknown) =>
        setErrorMessage(describeError(error)),
      );
    },
  });
  return (
    <FormikProvider value={formik}>
      <FormikForm noValidate className="flex flex-col gap-4">
        {children}
        {errorMessage && <Notice color="down">{errorMessage}</Notice>}
        <div className="grid auto-cols-fr grid-flow-col gap-3 px-1">
          {onCancel && (
            <Button variant="outline" onClick={onCancel}>
              Cancel
            </Button>
          )}
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={formik.isSubmitting}
          >
            {submitLabel}
          </Button>
        </div>
      </FormikForm>
    </FormikProvider>
  );
}
