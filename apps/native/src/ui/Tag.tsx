import { spacing, type ColorName } from '@jabstep/design-tokens';
import { StyleSheet, View } from 'react-native';
import { ShapeBackground } from './ShapeBackground';
import { Text } from './Text';

export function Tag({ label, color = 'dim' }: { label: string; color?: ColorName }) {
  return (
    <View style={styles.tag}>
      <ShapeBackground outline="tag" fill={color} />
      <Text variant="label" color="page" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { minWidth: 36, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
