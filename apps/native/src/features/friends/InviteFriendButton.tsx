import { useOwnPlayer } from '../../lib/session';
import { useShareLink } from '../../lib/useShareLink';
import { Button } from '../../ui/Button';

export function InviteFriendButton() {
  const { id, displayName } = useOwnPlayer();
  const shareLink = useShareLink();
  return (
    <Button
      label="Invite a friend"
      icon="share-variant"
      onPress={() =>
        shareLink('Think you can take me one-on-one?', { kind: 'player', id, name: displayName })
      }
    />
  );
}
