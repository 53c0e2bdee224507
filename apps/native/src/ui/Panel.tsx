import { applyOpacity, spacing, type ColorName } from '@jabstep/design-tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ShapeBackground } from './ShapeBackground';

interface PanelProps extends ViewProps {
  accent?: ColorName;
  /** Reserved for moments such as a win or a level-up. */
  isGlowing?: boolean;
}

export function Panel({ accent = 'line', isGlowing, style, children, ...props }: PanelProps) {
  return (
    <View style={[styles.panel, style]} {...props}>
      {isGlowing && (
        <View style={[styles.glow, { boxShadow: `0 0 22px 8px ${applyOpacity(accent, 0.25)}` }]} />
      )}
      <ShapeBackground outline="panel" fill="panel" stroke={accent} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  glow: { position: 'absolute', inset: spacing.sm },
});
