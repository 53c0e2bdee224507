import { colors, spacing } from '@jabstep/design-tokens';
import { formatSignedNumber, getGainPercentage, type GameExplanation } from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import type { GameView } from './gamesApi';

function BreakdownLine({ label, value }: { label: string; value: string }) {
  return (
    <Row gap="md" style={styles.line}>
      <Text style={styles.label}>{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

export function RatingBreakdown({
  view: { opponent, isWinner },
  explanation,
}: {
  view: GameView;
  explanation: GameExplanation;
}) {
  const { ratingBefore, ratingAfter, credibilityBefore, credibilityAfter, opponentFigures } =
    explanation;
  const delta = formatSignedNumber(ratingAfter - ratingBefore);
  const opponentText = opponentFigures
    ? `a player rated ${opponentFigures.rating}`
    : 'a private player';
  const isScaledGain = isWinner && opponentFigures !== null;
  return (
    <Panel>
      <Text variant="label" color="dim">
        Why {delta}
      </Text>
      <BreakdownLine
        label={`At ${ratingBefore}, you ${isWinner ? 'beat' : 'lost to'} ${opponentText}`}
        value={isScaledGain ? formatSignedNumber(opponentFigures.baseGain) : delta}
      />
      {isScaledGain && (
        <BreakdownLine
          label={`${opponent.displayName}'s credibility was ${opponentFigures.credibility}`}
          value={`× ${(getGainPercentage(opponentFigures.credibility) / 100).toFixed(2)}`}
        />
      )}
      <BreakdownLine
        label="Your credibility"
        value={`${credibilityBefore} → ${credibilityAfter}`}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.line },
  label: { flex: 1 },
});
