import { emailSchema } from '@jabstep/shared';
import { useState } from 'react';
import { useForm } from '../../lib/forms';
import type { ScreenProps } from '../../lib/routes';
import { useServices } from '../../lib/services';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { EmailField } from './CredentialFields';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { backend } = useServices();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useForm({
    schema: emailSchema,
    initialValues: { email: route.params.email },
    async onSubmit(input) {
      await backend.callAction('requestPasswordReset', input);
      setRequestedEmail(input.email);
    },
  });
  return (
    <Screen title="Reset password" footer={<SubmitButton form={form} label="Send reset link" />}>
      <Text color="dim">Enter the e-mail you signed up with, and we will send you a link.</Text>
      <EmailField {...form.fields.email} />
      {requestedEmail && (
        <Notice
          icon="email-check-outline"
          color="up"
          message={`If ${requestedEmail} has an account, a reset link is on its way.`}
        />
      )}
    </Screen>
  );
}
