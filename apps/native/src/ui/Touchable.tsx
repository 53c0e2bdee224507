import { shape } from '@jabstep/design-tokens';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. It is required so that no control can lack one. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: shape.minTouchTarget,
    minHeight: shape.minTouchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
