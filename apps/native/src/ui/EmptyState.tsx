import { spacing, type ColorName } from '@jabstep/design-tokens';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, iconColor, title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="sm" style={styles.container}>
      <Icon name={icon} color={iconColor} size={44} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="dim" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="outline" size="small" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  message: { marginBottom: spacing.sm },
});
