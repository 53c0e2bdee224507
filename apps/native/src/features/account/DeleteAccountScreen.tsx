import { DELETION_CONSEQUENCES } from '@jabstep/shared';
import { object, string } from 'yup';
import type { Credentials } from '../../lib/backend/types';
import { useForm } from '../../lib/forms';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextSections } from '../../ui/TextSections';
import { PasswordField } from '../auth/CredentialFields';
import { useForgetAccount } from './useForgetAccount';

export function DeleteAccountScreen() {
  const { backend, device } = useServices();
  const { email, hasPassword } = useSession();
  const forgetAccount = useForgetAccount();

  async function requestCredentials(password: string | undefined): Promise<Credentials | null> {
    if (password) return { email, password };
    const googleIdToken = await device.requestGoogleIdToken();
    return googleIdToken ? { googleIdToken } : null;
  }

  const form = useForm({
    schema: object({
      password: hasPassword ? string().required('Enter your password.') : string(),
    }),
    initialValues: { password: '' },
    async onSubmit({ password }) {
      const credentials = await requestCredentials(password);
      if (!credentials) return;
      await backend.auth.reauthenticate(credentials);
      await backend.callAction('deleteAccount', {});
      await forgetAccount();
    },
  });

  return (
    <Screen
      title="Delete account"
      footer={<SubmitButton form={form} variant="danger" label="Delete for good" />}
    >
      <Notice
        icon="alert-outline"
        color="ball"
        message={`This cannot be undone. ${hasPassword ? 'Enter your password' : 'Sign in with Google again'} to confirm that it is you.`}
      />
      <TextSections sections={DELETION_CONSEQUENCES} />
      {hasPassword && <PasswordField {...form.fields.password} />}
    </Screen>
  );
}
