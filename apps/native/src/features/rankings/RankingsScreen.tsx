import { MAX_SCOPED_RANKING_SIZE, RATED_GAMES_TO_RANK, type RankingScope } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { usePagedAction } from '../../lib/data/actions';
import type { ScreenProps } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { IconButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { PagedList } from '../../ui/List';
import { PlayerRow } from '../../ui/PlayerRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OwnRankPanel } from './OwnRankPanel';
import { Podium, PODIUM_SIZE } from './Podium';

const SCOPE_DESCRIPTIONS: Record<RankingScope, string> = {
  city: `Public profiles with ${RATED_GAMES_TO_RANK} or more rated games.`,
  friends: `You and your friends, top ${MAX_SCOPED_RANKING_SIZE}.`,
  group: `The group's top ${MAX_SCOPED_RANKING_SIZE}.`,
  court: `Among the last ${MAX_SCOPED_RANKING_SIZE} who played here, those who share their location with you.`,
};

export function RankingsScreen({ route, navigation }: ScreenProps<'Rankings'>) {
  const { scope, scopeId, scopeName } = route.params;
  const { id: ownId, homeCity } = useOwnPlayer();
  const query = usePagedAction('getRankings', { scope, scopeId });
  const firstPage = query.data?.pages[0];
  const podiumPlayers =
    firstPage?.players.slice(0, PODIUM_SIZE).filter(({ rank }) => rank <= PODIUM_SIZE) ?? [];
  const ownScopeName = scope === 'city' ? homeCity : 'My friends';

  return (
    <Screen
      title="Rankings"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="help-circle-outline"
          label="How ratings work"
          onPress={() => navigation.push('RatingGuide')}
        />
      }
      footer={
        firstPage && (
          <OwnRankPanel position={firstPage.ownPosition} scopeName={scopeName ?? ownScopeName} />
        )
      }
    >
      <PagedList
        query={query}
        getItems={(page) => page.players.filter((player) => !podiumPlayers.includes(player))}
        renderItem={(player) => (
          <PlayerRow
            player={player}
            titleColor={player.id === ownId ? 'action' : undefined}
            accessibilityDetails={`rank ${player.rank}, rating ${player.profile.rating}`}
            leading={
              <Text variant="strong" color="dim" isCentered style={styles.rank}>
                {player.rank}
              </Text>
            }
          />
        )}
        header={
          <>
            {scope === 'city' || scope === 'friends' ? (
              <Choices
                label="Ranking"
                options={{ city: homeCity, friends: 'Friends' }}
                value={scope}
                onChange={(newScope) => navigation.setParams({ scope: newScope })}
              />
            ) : (
              <Text variant="heading">{scopeName}</Text>
            )}
            <Text variant="caption" color="dim">
              {SCOPE_DESCRIPTIONS[scope]}
            </Text>
            <Podium players={podiumPlayers} hasCrown={scope === 'court'} />
          </>
        }
        empty={
          podiumPlayers.length > 0
            ? null
            : {
                icon: 'podium',
                title: 'The top spot is open',
                message: `${RATED_GAMES_TO_RANK} rated games earn a place.`,
                action: { label: 'Log game', onPress: () => navigation.push('LogGame', {}) },
              }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 28 } });
