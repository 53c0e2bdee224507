import type { FriendCard } from '@jabstep/shared';
import { useActionMutation, usePagedAction } from '../../lib/data/actions';
import type { ScreenProps } from '../../lib/routes';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { PagedList } from '../../ui/List';
import { PlayerRow } from '../../ui/PlayerRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { PlayerSearch } from '../search/PlayerSearch';
import { InviteFriendButton } from './InviteFriendButton';

function FriendRequestRow({ player }: { player: FriendCard }) {
  const acceptance = useActionMutation('acceptFriend');
  const removal = useActionMutation('removeFriend');
  const isReceived = player.friendship === 'request_received';
  const input = { playerId: player.id };
  return (
    <PlayerRow
      player={player}
      subtitle={isReceived ? 'Wants to be friends' : 'Request sent'}
      actions={
        <Row>
          <IconButton
            icon="close"
            label={`${isReceived ? 'Decline' : 'Cancel request to'} ${player.displayName}`}
            onPress={() => removal.mutate(input)}
          />
          {isReceived && (
            <IconButton
              icon="check-bold"
              color="action"
              label={`Accept ${player.displayName}`}
              onPress={() => acceptance.mutate(input)}
            />
          )}
        </Row>
      }
    />
  );
}

function getSectionTitle(player: FriendCard | undefined): string | undefined {
  return player && (player.friendship === 'friends' ? 'Your friends' : 'Requests');
}

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>) {
  const query = usePagedAction('listFriends', {});
  return (
    <Screen title="Friends" isScrollable={false} footer={<InviteFriendButton />}>
      <PagedList
        query={query}
        getItems={(page) => page.players}
        header={
          <PlayerSearch onSelect={({ id }) => navigation.push('Profile', { playerId: id })} />
        }
        renderItem={(player, index, players) => {
          const title = getSectionTitle(player);
          return (
            <>
              {title && title !== getSectionTitle(players[index - 1]) && <Section title={title} />}
              {player.friendship === 'friends' ? (
                <PlayerRow player={player} />
              ) : (
                <FriendRequestRow player={player} />
              )}
            </>
          );
        }}
        empty={{
          icon: 'account-multiple-plus-outline',
          title: 'No friends yet',
          message: 'Search for the players you run with, or send them an invite.',
        }}
      />
    </Screen>
  );
}
