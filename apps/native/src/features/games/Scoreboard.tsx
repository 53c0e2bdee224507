import { spacing } from '@jabstep/design-tokens';
import { formatStreak, GAME_STATUS_LABELS } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { useCourt } from '../../lib/data/names';
import { formatDay, formatTime, joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { Avatar } from '../../ui/Avatar';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { GAME_STATUS_COLORS } from './GameRow';
import type { GameView } from './gamesApi';

export function Scoreboard({ view, streak = 0 }: { view: GameView; streak?: number }) {
  const navigation = useAppNavigation();
  const player = useOwnPlayer();
  const { game, opponent, status, isWinner, ownScore, opponentScore, now } = view;
  const { data: court } = useCourt(game.courtId);
  const isConfirmedWin = status === 'confirmed' && isWinner;
  const outcomeLabel = isWinner ? 'Win' : 'Loss';
  return (
    <Panel accent={isConfirmedWin ? 'win' : 'line'} isGlowing={isConfirmedWin}>
      <Row justify="space-between" gap="sm">
        <Text variant="label" color="dim">
          {court && `${court.name}\n`}
          {joinDetails(formatDay(game.playedAt, now), formatTime(game.playedAt))}
        </Text>
        <Row>
          {streak > 1 && <Tag label={formatStreak(streak)} color="ball" />}
          <Tag
            label={status === 'confirmed' ? outcomeLabel : GAME_STATUS_LABELS[status]}
            color={isConfirmedWin ? 'win' : GAME_STATUS_COLORS[status]}
          />
        </Row>
      </Row>
      <Row align="flex-start">
        <Column style={styles.side}>
          <Avatar player={player} size={64} />
          <Text variant="strong">You</Text>
        </Column>
        <Text variant="scoreMedium" color="dim" allowFontScaling={false} style={styles.score}>
          <Text variant="scoreMedium" color={isWinner ? 'win' : 'ink'}>
            {ownScore}
          </Text>
          –
          <Text variant="scoreMedium" color={isWinner ? 'ink' : 'win'}>
            {opponentScore}
          </Text>
        </Text>
        <Touchable
          label={`Profile of ${opponent.displayName}`}
          onPress={() => navigation.push('Profile', { playerId: opponent.id })}
          style={styles.side}
        >
          <Avatar player={opponent} size={64} />
          <Text variant="strong" isCentered>
            {opponent.displayName}
          </Text>
        </Touchable>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  score: { marginTop: 20 },
});
