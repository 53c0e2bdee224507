import { colors, spacing, type ColorName } from '@jabstep/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Shown beside the title. */
  tag?: ReactNode;
  /** Defaults to a chevron if the row can be pressed. */
  trailing?: ReactNode;
  /** What `leading`, `tag` and `trailing` show, for screen readers. */
  accessibilityDetails?: string;
  /** Separate controls, outside the row's own touch target. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  tag,
  trailing,
  accessibilityDetails,
  actions,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? 'action'} />}
      {leading}
      <Column isFlexible>
        <Row gap="sm">
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {tag}
        </Row>
        {subtitle ? (
          <Text variant="caption" color="dim">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && !actions && <Icon name="chevron-right" />)}
    </>
  );
  return (
    <Row gap="sm" style={styles.row}>
      {onPress ? (
        <Touchable
          label={[title, subtitle, accessibilityDetails].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={spacing.md}
          trackColor={{ false: colors.line, true: colors.action }}
          thumbColor={colors.ink}
          ios_backgroundColor={colors.line}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.line },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
