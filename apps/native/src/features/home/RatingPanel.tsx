import { colors } from '@jabstep/design-tokens';
import { formatCount, isWithinWindow, RATED_GAMES_TO_RANK, WEEK_MS } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { useNow } from '../../lib/useNow';
import { LinkButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { RatingCounter } from '../../ui/RatingCounter';
import { Text } from '../../ui/Text';
import { plotRatings, useRatingPoints } from '../history/ratingHistory';

const SPARKLINE = { width: 150, height: 56, padding: 5 };
const SPARKLINE_POINT_COUNT = 12;

function Sparkline({ ratings }: { ratings: number[] }) {
  const points = plotRatings(ratings, SPARKLINE);
  const lastPoint = points.at(-1);
  if (points.length < 2 || !lastPoint) return null;
  return (
    <Svg
      width="100%"
      height={SPARKLINE.height}
      viewBox={`0 0 ${SPARKLINE.width} ${SPARKLINE.height}`}
      aria-hidden
    >
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.action}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.action} />
    </Svg>
  );
}

export function RatingPanel({ cityRank }: { cityRank: number | null | undefined }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const { rating, homeCity, ratedGameCount } = useOwnPlayer();
  const points = useRatingPoints();
  const weekStartPoint =
    points.filter(({ at }) => !isWithinWindow(at, WEEK_MS, now)).at(-1) ?? points[0];
  const weekDelta = rating - (weekStartPoint?.rating ?? rating);
  const remainingGameCount = RATED_GAMES_TO_RANK - ratedGameCount;
  const unrankedLabel =
    remainingGameCount > 0 ? `${formatCount(remainingGameCount, 'game')} to rank` : 'Rankings';
  return (
    <Panel style={styles.panel}>
      <Row justify="space-between" gap="lg">
        <Text variant="label" color="dim" style={styles.label}>
          Rating
        </Text>
        <LinkButton
          label={cityRank ? `#${cityRank} in ${homeCity}` : unrankedLabel}
          onPress={() => navigation.push('Rankings', { scope: 'city' })}
        />
      </Row>
      <Row gap="lg">
        <RatingCounter label="Rating" rating={rating} />
        <Column isFlexible>
          <Sparkline ratings={points.slice(-SPARKLINE_POINT_COUNT).map((point) => point.rating)} />
        </Column>
      </Row>
      <Text variant="caption" color="dim">
        {weekDelta === 0 ? (
          'No change'
        ) : (
          <Text variant="label" color={weekDelta > 0 ? 'up' : 'down'}>
            {weekDelta > 0 ? '▲' : '▼'} {Math.abs(weekDelta)}
          </Text>
        )}{' '}
        this week
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: 0, gap: 0 }, label: { flexShrink: 0 } });
