import { useQueryClient } from '@tanstack/react-query';
import { useActionMutation, usePagedAction } from '../../lib/data/actions';
import { PLAYER_CARDS_KEY } from '../../lib/data/names';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { PagedList } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

export function BlockedPlayersScreen() {
  const queryClient = useQueryClient();
  const query = usePagedAction('listBlockedPlayers', {});
  const unblock = useActionMutation(
    'unblockPlayer',
    () => void queryClient.resetQueries({ queryKey: PLAYER_CARDS_KEY }),
  );
  return (
    <Screen title="Blocked" isScrollable={false}>
      <PagedList
        query={query}
        getItems={(page) => page.players}
        renderItem={(player) => (
          <ListRow
            title={player.displayName}
            leading={<Avatar player={player} />}
            actions={
              <Button
                label="Unblock"
                accessibilityLabel={`Unblock ${player.displayName}`}
                variant="outline"
                size="small"
                onPress={() => unblock.mutate({ playerId: player.id })}
              />
            }
          />
        )}
        empty={{
          icon: 'shield-check-outline',
          title: 'Nobody blocked',
          message: 'To block a player, open their profile and tap the three dots.',
        }}
      />
    </Screen>
  );
}
