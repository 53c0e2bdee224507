import { colors } from '@jabstep/design-tokens';
import { MAX_SCORE } from '@jabstep/shared';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const LOW_SCORES = { first: 0, last: 21 };
const HIGH_SCORES = { first: 22, last: MAX_SCORE };
// Below this window width, eight keys in a row would be narrower than a touch target.
const EIGHT_COLUMN_WIDTH = 384;

export function ScorePad({
  value,
  onSelect,
}: {
  value: number | undefined;
  onSelect: (score: number) => void;
}) {
  const [range, setRange] = useState(LOW_SCORES);
  const otherRange = range === LOW_SCORES ? HIGH_SCORES : LOW_SCORES;
  const columnCount = useWindowDimensions().width >= EIGHT_COLUMN_WIDTH ? 8 : 6;
  const scores = Array.from(
    { length: range.last - range.first + 1 },
    (_, index) => range.first + index,
  );

  function selectScore(score: number) {
    playSelectionHaptic();
    onSelect(score);
  }

  return (
    <Row isWrapping align="stretch">
      {scores.map((score) => (
        <Touchable
          key={score}
          label={`${score} points`}
          onPress={() => selectScore(score)}
          style={[
            styles.key,
            { width: `${99.9 / columnCount}%` },
            score === value && styles.selectedKey,
          ]}
        >
          <Text variant="key" color={score === value ? 'page' : 'ink'}>
            {score}
          </Text>
        </Touchable>
      ))}
      <Touchable
        label={`Show ${otherRange.first} to ${otherRange.last}`}
        onPress={() => setRange(otherRange)}
        style={[styles.key, styles.rangeKey]}
      >
        <Text variant="key" color="action">
          {otherRange.first}–{otherRange.last}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: 46,
    alignItems: 'center',
    borderWidth: 0.5,
    borderColor: colors.page,
    backgroundColor: colors.raised,
  },
  selectedKey: { backgroundColor: colors.action },
  rangeKey: { flexGrow: 1 },
});
