import type { FriendshipState } from '@jabstep/shared';
import { useActionMutation } from '../../lib/data/actions';
import { showMenu } from '../../lib/menu';
import type { NamedPlayer } from '../../lib/routes';
import { Button } from '../../ui/Button';

const BUTTON_LABELS: Record<FriendshipState, string> = {
  none: 'Add friend',
  request_sent: 'Requested',
  request_received: 'Respond',
  friends: 'Friends',
};
const REMOVAL_LABELS = {
  request_sent: 'Cancel request',
  request_received: 'Decline request',
  friends: 'Remove friend',
};

export function FriendButton({
  player,
  friendship,
}: {
  player: NamedPlayer;
  friendship: FriendshipState;
}) {
  const request = useActionMutation('requestFriend');
  const acceptance = useActionMutation('acceptFriend');
  const removal = useActionMutation('removeFriend');
  const input = { playerId: player.id };

  function handlePress() {
    if (friendship === 'none') {
      request.mutate(input);
      return;
    }
    showMenu({
      title: player.displayName,
      cancelLabel: 'Not now',
      options: [
        friendship === 'request_received' && {
          label: 'Accept request',
          onPress: () => acceptance.mutate(input),
        },
        {
          label: REMOVAL_LABELS[friendship],
          isDestructive: true,
          onPress: () => removal.mutate(input),
        },
      ],
    });
  }

  return (
    <Button
      label={BUTTON_LABELS[friendship]}
      variant="outline"
      isFlexible
      isBusy={request.isPending || acceptance.isPending || removal.isPending}
      onPress={handlePress}
    />
  );
}
