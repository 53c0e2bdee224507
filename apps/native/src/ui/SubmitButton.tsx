import { Button, type ButtonProps } from './Button';
import { InlineError } from './Notice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: { submit: () => void; isSubmitting: boolean; submitError: unknown };
}

/** Submits `form`, and shows a failed submission above itself with Retry. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <InlineError error={form.submitError} onRetry={form.submit} />
      <Button {...buttonProps} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
