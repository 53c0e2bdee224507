import { formatCount, RATED_GAMES_TO_RANK, type RankingPage } from '@jabstep/shared';
import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { SegmentedBar } from '../../ui/SegmentedBar';
import { Text } from '../../ui/Text';

export function OwnRankPanel({
  position,
  scopeName,
}: {
  position: RankingPage['ownPosition'];
  scopeName: string;
}) {
  const navigation = useAppNavigation();
  const { rating, ratedGameCount } = useOwnPlayer();
  const remainingCount = RATED_GAMES_TO_RANK - ratedGameCount;

  if (!position) {
    return (
      <Panel accent="action">
        <Text variant="strong">
          {remainingCount > 0
            ? `${formatCount(remainingCount, 'more rated game')} to earn your place`
            : 'You have no place in this ranking yet'}
        </Text>
        {remainingCount > 0 && (
          <SegmentedBar
            label="Rated games played"
            fraction={ratedGameCount / RATED_GAMES_TO_RANK}
          />
        )}
      </Panel>
    );
  }
  const { rank, pointsToNextRank } = position;
  return (
    <Panel accent="action">
      <Row gap="md">
        <Text variant="scoreMedium" color="action">
          #{rank}
        </Text>
        <Column isFlexible>
          <Text variant="strong">You · {rating}</Text>
          <Text variant="caption" color="dim">
            {pointsToNextRank === null
              ? 'Nobody is above you'
              : `${formatCount(pointsToNextRank, 'point')} to the next place`}
          </Text>
        </Column>
        <IconButton
          icon="share-variant-outline"
          color="action"
          label={`Share rank ${rank}`}
          onPress={() => navigation.push('ShareCard', { kind: 'rank', rank, scopeName })}
        />
      </Row>
    </Panel>
  );
}
