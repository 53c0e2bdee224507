import { spacing } from '@jabstep/design-tokens';
import { MAX_SCORE } from '@jabstep/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FieldProps } from '../../lib/forms';
import { Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { StepButtons } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ScorePad } from './ScorePad';

type ScoreField = FieldProps<number | undefined>;

interface ScoreBoxProps {
  name: string;
  label: string;
  field: ScoreField;
  opposingScore: number | undefined;
  isActive: boolean;
  onActivate: () => void;
}

function ScoreBox({
  name,
  label,
  field: { value, onChange },
  opposingScore,
  isActive,
  onActivate,
}: ScoreBoxProps) {
  const isLeading = value !== undefined && opposingScore !== undefined && value > opposingScore;
  const inactiveAccent = isLeading ? 'win' : 'line';
  return (
    <Panel accent={isActive ? 'action' : inactiveAccent} style={styles.box}>
      <Touchable
        role="radio"
        label={`${label}: ${value ?? 'not set'}`}
        aria-checked={isActive}
        onPress={onActivate}
        style={styles.score}
      >
        <Text variant="label" color={isActive ? 'action' : 'dim'} numberOfLines={1}>
          {isActive && '▸ '}
          {name}
        </Text>
        <Text variant="scoreLarge" color={isLeading ? 'win' : 'ink'} allowFontScaling={false}>
          {value ?? '–'}
        </Text>
      </Touchable>
      <StepButtons
        label={label.toLowerCase()}
        value={value ?? 0}
        min={0}
        max={MAX_SCORE}
        onChange={onChange}
      />
    </Panel>
  );
}

/** The pad fills the player's own score and then moves on to the opponent's. */
export function ScoreEntry({
  opponentName,
  ownField,
  opponentField,
}: {
  opponentName: string;
  ownField: ScoreField;
  opponentField: ScoreField;
}) {
  const [isEditingOwnScore, setIsEditingOwnScore] = useState(true);
  const activeField = isEditingOwnScore ? ownField : opponentField;

  function enterScore(score: number) {
    activeField.onChange(score);
    const otherField = isEditingOwnScore ? opponentField : ownField;
    if (otherField.value === undefined) setIsEditingOwnScore(!isEditingOwnScore);
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        <ScoreBox
          name="You"
          label="Your score"
          field={ownField}
          opposingScore={opponentField.value}
          isActive={isEditingOwnScore}
          onActivate={() => setIsEditingOwnScore(true)}
        />
        <ScoreBox
          name={opponentName}
          label="Their score"
          field={opponentField}
          opposingScore={ownField.value}
          isActive={!isEditingOwnScore}
          onActivate={() => setIsEditingOwnScore(false)}
        />
      </Row>
      <ScorePad value={activeField.value} onSelect={enterScore} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  score: { alignItems: 'center' },
});
