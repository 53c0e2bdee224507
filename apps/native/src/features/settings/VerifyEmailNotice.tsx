import { useQuery } from '@tanstack/react-query';
import { useActionMutation } from '../../lib/data/actions';
import { useServices } from '../../lib/services';
import { useSession } from '../../lib/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function VerifyEmailNotice() {
  const { backend, device } = useServices();
  const { email, isEmailVerified } = useSession();
  const verification = useActionMutation('sendVerificationMail', () =>
    device.showToast(`Link sent to ${email}`),
  );
  // The link opens outside the app, so the session is reloaded whenever the app regains focus.
  useQuery({
    queryKey: ['sessionRefresh'],
    queryFn: () => backend.auth.refreshSession().then(() => null),
    enabled: !isEmailVerified,
    meta: { isTransient: true, isSilent: true },
  });
  if (isEmailVerified) return null;
  return (
    <Notice
      icon="email-outline"
      message="Verify your e-mail to get reminders about games that wait for you."
      action={
        <Button
          label="Send link"
          variant="outline"
          size="small"
          isBusy={verification.isPending}
          onPress={() => verification.mutate({})}
        />
      }
    />
  );
}
