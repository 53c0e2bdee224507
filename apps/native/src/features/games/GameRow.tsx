import type { ColorName } from '@jabstep/design-tokens';
import { formatSignedNumber, GAME_STATUS_LABELS, type GameStatus } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { useCourt } from '../../lib/data/names';
import { formatDay, formatScore, joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import { useNow } from '../../lib/useNow';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useGameView, type StoredGame } from './gamesApi';

export const GAME_STATUS_COLORS: Record<GameStatus, ColorName> = {
  pending: 'action',
  confirmed: 'dim',
  disputed: 'ball',
  expired: 'dim',
  cancelled: 'dim',
};

interface ResultRowProps {
  opponentName: string;
  ownScore: number;
  opponentScore: number;
  status: GameStatus;
  ratingDelta: number | null;
  playedAt: string;
  courtName: string | null | undefined;
  onPress?: () => void;
}

export function ResultRow({
  opponentName,
  ownScore,
  opponentScore,
  status,
  ratingDelta,
  playedAt,
  courtName,
  onPress,
}: ResultRowProps) {
  const isWin = ownScore > opponentScore;
  const isConfirmed = status === 'confirmed';
  const score = formatScore(ownScore, opponentScore);
  const statusLabel = isConfirmed ? 'Unrated' : GAME_STATUS_LABELS[status];
  const outcome = ratingDelta === null ? statusLabel : formatSignedNumber(ratingDelta);
  const scoreText = (
    <Text variant="scoreSmall" color={isConfirmed ? 'ink' : 'dim'}>
      {score}
    </Text>
  );
  return (
    <ListRow
      title={opponentName}
      subtitle={joinDetails(formatDay(playedAt, useNow()), courtName)}
      accessibilityDetails={`${isWin ? 'won' : 'lost'} ${score}, ${outcome}`}
      leading={<Tag label={isWin ? 'W' : 'L'} color={isWin && isConfirmed ? 'win' : 'dim'} />}
      trailing={
        ratingDelta === null ? (
          <Column align="flex-end">
            {scoreText}
            <Text variant="label" color={GAME_STATUS_COLORS[status]}>
              {outcome}
            </Text>
          </Column>
        ) : (
          <Row>
            {scoreText}
            <Text variant="strong" color={isWin ? 'up' : 'down'} style={styles.delta}>
              {outcome}
            </Text>
          </Row>
        )
      }
      onPress={onPress}
    />
  );
}

export function GameRow({ game, showsCourt }: { game: StoredGame; showsCourt?: boolean }) {
  const navigation = useAppNavigation();
  const view = useGameView(game);
  const { data: court } = useCourt(showsCourt ? game.courtId : null);
  return (
    <ResultRow
      {...view}
      opponentName={view.opponent.displayName}
      playedAt={game.playedAt}
      courtName={court?.name}
      onPress={() => navigation.push('Game', { gameId: game.id })}
    />
  );
}

const styles = StyleSheet.create({ delta: { minWidth: 42, textAlign: 'right' } });
