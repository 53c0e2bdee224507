import { colors } from '@jabstep/design-tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function UnreadDot({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.ball },
});
