import { colors, shape, spacing, type ColorName } from '@jabstep/design-tokens';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { ShapeBackground } from './ShapeBackground';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { UnreadDot } from './UnreadDot';

const VARIANT_COLORS = {
  primary: { fill: 'action', stroke: 'action', text: 'page' },
  outline: { fill: undefined, stroke: 'action', text: 'action' },
  danger: { fill: undefined, stroke: 'down', text: 'down' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isIconOnly?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of its row with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isIconOnly,
  isBusy,
  isDisabled,
  isFlexible,
}: ButtonProps) {
  const { fill, stroke, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, size === 'large' && styles.large, isFlexible && styles.flexible]}
    >
      <ShapeBackground outline="button" fill={fill} stroke={stroke} />
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isBusy && (
        <Icon name={icon} color={text} size={size === 'large' || isIconOnly ? 24 : 18} />
      )}
      {!isIconOnly && (
        <Text
          variant={size === 'large' ? 'button' : 'buttonSmall'}
          color={text}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasUnread?: boolean;
}

export function IconButton({ icon, label, onPress, color, hasUnread }: IconButtonProps) {
  return (
    <Touchable
      label={hasUnread ? `${label}, unread` : label}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon name={icon} color={color} size={26} />
      {hasUnread && <UnreadDot style={styles.unreadDot} />}
    </Touchable>
  );
}

export function LinkButton({
  label,
  onPress,
  accessibilityLabel = label,
}: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>) {
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="action">
        {label}
      </Text>
      <Icon name="chevron-right" color="action" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  large: { minHeight: 54 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { transform: [{ skewX: `-${shape.buttonSkewDegrees}deg` }] },
  iconButton: { alignItems: 'center' },
  unreadDot: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
