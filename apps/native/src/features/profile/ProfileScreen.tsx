import { isFinalRefusal } from '@jabstep/shared';
import { useActionQuery } from '../../lib/data/actions';
import { usePlayerCard } from '../../lib/data/names';
import { showMenu } from '../../lib/menu';
import type { NamedPlayer, ScreenProps } from '../../lib/routes';
import { useSession } from '../../lib/session';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { QueryFallback } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FriendButton } from '../friends/FriendButton';
import { useBlockPlayer } from '../safety/useBlockPlayer';
import { HeadToHeadPanel } from './HeadToHeadPanel';
import { MeScreen } from './MeScreen';
import { PlayerBanner } from './PlayerBanner';
import { ProfileSections } from './ProfileSections';
import { RecordTiles } from './RecordTiles';

function OtherProfile({ route, navigation }: ScreenProps<'Profile'>) {
  const { playerId, scannedName } = route.params;
  const query = useActionQuery('getProfile', { playerId });
  const card = usePlayerCard(playerId);
  const confirmBlock = useBlockPlayer(navigation.goBack);
  const view = query.data;
  const player: NamedPlayer = {
    id: playerId,
    displayName: view?.displayName ?? card?.displayName ?? scannedName ?? 'Player',
  };
  const isPlayable = !isFinalRefusal(query.error);

  function showSafetyMenu() {
    showMenu({
      title: player.displayName,
      options: [
        { label: 'Report', onPress: () => navigation.push('Report', { player }) },
        { label: 'Block', isDestructive: true, onPress: () => confirmBlock(player) },
      ],
    });
  }

  return (
    <Screen
      title="Profile"
      headerRight={
        <IconButton icon="dots-horizontal" label="Block or report" onPress={showSafetyMenu} />
      }
      footer={
        isPlayable && (
          <Row>
            {view && <FriendButton player={player} friendship={view.friendship} />}
            <Button
              label="Log game"
              isFlexible
              onPress={() => navigation.push('LogGame', { opponent: player })}
            />
          </Row>
        )
      }
    >
      {isPlayable && <PlayerBanner player={view ?? card ?? player} profile={view?.profile} />}
      {view ? (
        <>
          <RecordTiles credibility={view.profile?.credibility} record={view.record} />
          <HeadToHeadPanel view={view} />
          {view.canChallenge && (
            <Button
              label="Challenge"
              icon="sword-cross"
              variant="outline"
              size="small"
              onPress={() => navigation.push('Challenge', { opponent: player })}
            />
          )}
          <ProfileSections view={view} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

export function ProfileScreen(props: ScreenProps<'Profile'>) {
  return useSession().uid === props.route.params.playerId ? (
    <MeScreen />
  ) : (
    <OtherProfile {...props} />
  );
}
