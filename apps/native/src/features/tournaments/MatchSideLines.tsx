import { fontFamilies, spacing, type ColorName } from '@jabstep/design-tokens';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { MatchSide } from './matchSides';

function getNameColor({ isViewer, isDimmed }: MatchSide): ColorName {
  if (isDimmed) return 'dim';
  return isViewer ? 'action' : 'ink';
}

/** Shows the seed, name and score of each side. A check mark stands for a win without a score. */
export function MatchSideLines({ sides }: { sides: MatchSide[] }) {
  return (
    <Column gap="xs">
      {sides.map((side, index) => (
        <Row key={index} gap="xs">
          <Text variant="caption" color="dim" style={styles.seed}>
            {side.seed}
          </Text>
          <Text
            numberOfLines={1}
            variant={side.seed ? 'strong' : 'body'}
            color={getNameColor(side)}
            style={styles.name}
          >
            {side.name}
          </Text>
          {side.score !== null && (
            <Text color={side.isWinner ? 'win' : 'dim'} style={styles.score}>
              {side.score}
            </Text>
          )}
          {side.score === null && side.isWinner && <Icon name="check-bold" color="win" size={16} />}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  seed: { minWidth: spacing.lg + 2, flexShrink: 0 },
  name: { flex: 1 },
  score: { flexShrink: 0, paddingRight: 2, fontFamily: fontFamilies.score },
});
