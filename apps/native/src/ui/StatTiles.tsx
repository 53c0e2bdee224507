import { colors, shape, spacing, type ColorName } from '@jabstep/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  rail: ColorName;
  valueColor?: ColorName;
}

export function StatTiles({ stats }: { stats: Stat[] }) {
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {stats.map(({ label, value, rail, valueColor }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={[styles.tile, { borderLeftColor: colors[rail] }]}
        >
          <Text variant="label" color="dim">
            {label}
          </Text>
          <Text variant="stat" color={valueColor}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderLeftWidth: shape.railWidth,
    backgroundColor: colors.panel,
  },
});
