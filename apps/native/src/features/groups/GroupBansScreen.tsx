import { useActionMutation, usePagedAction } from '../../lib/data/actions';
import type { ScreenProps } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { PagedList } from '../../ui/List';
import { PlayerRow } from '../../ui/PlayerRow';
import { Screen } from '../../ui/Screen';

export function GroupBansScreen({ route }: ScreenProps<'GroupBans'>) {
  const { groupId } = route.params;
  const query = usePagedAction('listGroupBans', { groupId });
  const { mutate: liftBan } = useActionMutation('liftGroupBan');
  return (
    <Screen title="Banned" isScrollable={false}>
      <PagedList
        query={query}
        getItems={(page) => page.players}
        renderItem={(player) => (
          <PlayerRow
            player={player}
            actions={
              <Button
                label="Lift ban"
                accessibilityLabel={`Lift ban on ${player.displayName}`}
                variant="outline"
                size="small"
                onPress={() => liftBan({ groupId, playerId: player.id })}
              />
            }
          />
        )}
        empty={{
          icon: 'shield-check-outline',
          title: 'Nobody banned',
          message: 'A banned player cannot rejoin, even with an invite. Ban from the member list.',
        }}
      />
    </Screen>
  );
}
