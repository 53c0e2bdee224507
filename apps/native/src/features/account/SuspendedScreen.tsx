import { useOwnPlayer } from '../../lib/session';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AccountRows } from './AccountRows';

export function SuspendedScreen() {
  const { suspensionReason } = useOwnPlayer();
  return (
    <Screen title="Jabstep">
      <EmptyState
        icon="whistle"
        iconColor="down"
        title="Your account is suspended"
        message="You cannot log games or be found until a moderator reinstates you. If this is a mistake, contact support."
      />
      {suspensionReason && <Notice icon="gavel" color="ball" message={suspensionReason} />}
      <AccountRows />
    </Screen>
  );
}
