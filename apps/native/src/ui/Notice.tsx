import { colors, shape, spacing, type ColorName } from '@jabstep/design-tokens';
import { describeError } from '@jabstep/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: ReactNode;
}

export function Notice({
  message,
  icon = 'information-outline',
  color = 'action',
  action,
}: NoticeProps) {
  return (
    <Row
      gap="md"
      role={color === 'down' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { borderLeftColor: colors[color] }]}
    >
      <Icon name={icon} color={color} />
      <Column isFlexible>
        <Text variant="caption">{message}</Text>
      </Column>
      {action}
    </Row>
  );
}

/** Renders nothing if `error` is falsy. */
export function InlineError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  if (!error) return null;
  return (
    <Notice
      message={describeError(error)}
      icon="alert-circle-outline"
      color="down"
      action={<Button label="Retry" variant="outline" size="small" onPress={onRetry} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderLeftWidth: shape.railWidth, backgroundColor: colors.raised },
});
