import { spacing } from '@jabstep/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LinkButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, link, children }: SectionProps) {
  return (
    <Column>
      <Row justify="space-between" gap="sm" style={styles.header}>
        <Text variant="label" color="dim" role="heading">
          {title}
        </Text>
        {link && <LinkButton {...link} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { minHeight: spacing.xxl } });
