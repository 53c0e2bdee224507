import { useQueryClient } from '@tanstack/react-query';
import { useActionCaller, useActionMutation, useTask } from '../../lib/data/actions';
import { PLAYER_CARDS_KEY } from '../../lib/data/names';
import { showMenu } from '../../lib/menu';
import type { NamedPlayer } from '../../lib/routes';
import { useServices } from '../../lib/services';

/** Returns a function that asks for confirmation, blocks, and offers to leave shared groups. */
export function useBlockPlayer(onBlocked?: () => void): (player: NamedPlayer) => void {
  const { device } = useServices();
  const queryClient = useQueryClient();
  const callAction = useActionCaller();
  const departure = useTask(async (groups: { id: string }[]) => {
    for (const { id } of groups) await callAction('leaveGroup', { groupId: id });
  });

  const block = useActionMutation('blockPlayer', ({ sharedGroups }) => {
    void queryClient.resetQueries({ queryKey: PLAYER_CARDS_KEY });
    device.showToast('Player blocked');
    onBlocked?.();
    if (sharedGroups.length === 0) return;
    showMenu({
      title: 'Leave shared groups?',
      message: 'You will not see each other there, but you are both still members.',
      cancelLabel: 'Stay',
      options: [
        ...sharedGroups.map((group) => ({
          label: `Leave ${group.name}`,
          onPress: () => departure.mutate([group]),
        })),
        sharedGroups.length > 1 && {
          label: 'Leave them all',
          isDestructive: true,
          onPress: () => departure.mutate(sharedGroups),
        },
      ],
    });
  });

  return ({ id, displayName }) =>
    showMenu({
      title: `Block ${displayName}?`,
      message:
        'You will not see each other anywhere. Pending games between you are cancelled, and a friendship ends. They are not told.',
      options: [
        {
          label: 'Block player',
          isDestructive: true,
          onPress: () => block.mutate({ playerId: id }),
        },
      ],
    });
}
