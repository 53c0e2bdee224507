import { formatStreak, type HeadToHead, type Serialized } from '@jabstep/shared';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../lib/data/live';
import { usePlayerCard } from '../../lib/data/names';
import { formatDate, formatScore } from '../../lib/format';
import type { NamedPlayer } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { Avatar } from '../../ui/Avatar';
import { PagedList } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Skeleton } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { StatTiles } from '../../ui/StatTiles';
import { Text } from '../../ui/Text';
import { createHeadToHeadsQuery } from '../games/gamesApi';
import { RatingChart } from './RatingChart';
import { useRatingPoints } from './ratingHistory';

const PAGE_SIZE = 20;

interface StatsListProps {
  header: ReactNode;
  onSelectOpponent: (opponent: NamedPlayer) => void;
}

function HeadToHeadRow({
  headToHead: { id, wins, losses, lastPlayedAt },
  onSelect,
}: {
  headToHead: Serialized<HeadToHead>;
  onSelect: StatsListProps['onSelectOpponent'];
}) {
  const opponent = usePlayerCard(id);
  if (!opponent) return <Skeleton rowCount={1} />;
  return (
    <ListRow
      title={opponent.displayName}
      subtitle={`Last played ${formatDate(lastPlayedAt)}`}
      accessibilityDetails={`${wins} won, ${losses} lost`}
      leading={<Avatar player={opponent} />}
      trailing={
        <Text variant="scoreSmall" color={wins > losses ? 'win' : 'ink'}>
          {formatScore(wins, losses)}
        </Text>
      }
      onPress={() => onSelect(opponent)}
    />
  );
}

export function StatsList({ header, onSelectOpponent }: StatsListProps) {
  const { id, wins, losses, longestStreak } = useOwnPlayer();
  const query = usePagedQuery<HeadToHead>(createHeadToHeadsQuery(id, PAGE_SIZE));
  const points = useRatingPoints();
  const gameCount = wins + losses;
  return (
    <PagedList
      query={query}
      getItems={(page) => page}
      renderItem={(headToHead) => (
        <HeadToHeadRow headToHead={headToHead} onSelect={onSelectOpponent} />
      )}
      header={
        <>
          {header}
          <RatingChart points={points} />
          <StatTiles
            stats={[
              { label: 'Games', value: gameCount, rail: 'action' },
              {
                label: 'Longest streak',
                value: formatStreak(longestStreak),
                rail: 'ball',
                valueColor: 'ball',
              },
              {
                label: 'Won',
                value: gameCount > 0 ? `${Math.round((wins / gameCount) * 100)}%` : '–',
                rail: 'win',
              },
            ]}
          />
          <Section title="Head to head" />
        </>
      }
      empty={{
        icon: 'sword-cross',
        title: 'No rivals yet',
        message: 'Each opponent appears here after your first confirmed game.',
      }}
    />
  );
}
