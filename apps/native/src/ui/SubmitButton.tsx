import { Button, type ButtonProps } from './Button';
import { FieldError } from './Field';
import { InlineError } from './Notice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: {
    submit: () => void;
    isSubmitting: boolean;
    submitError: unknown;
    firstFieldError: string | undefined;
  };
}

/** Submits `form`. It repeats the first field error, whose field may be scrolled out of view. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <FieldError error={form.firstFieldError} />
      <InlineError error={form.submitError} onRetry={form.submit} />
      <Button {...buttonProps} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
