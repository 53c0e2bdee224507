import { spacing } from '@jabstep/design-tokens';
import {
  BADGE_LABELS,
  BADGE_LEVEL_LABELS,
  getBadgeLevel,
  getEnumValues,
  getNextBadgeThreshold,
  type BadgeCounts,
} from '@jabstep/shared';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/Layout';
import { SegmentedBar } from '../../ui/SegmentedBar';
import { Text } from '../../ui/Text';
import { BadgeRing, getBadgeColor, getBadgeFraction, type BadgeProps } from './BadgeRing';
import { describeBadgeProgress } from './badgeText';

function listBadges(counts: BadgeCounts): BadgeProps[] {
  return getEnumValues(BADGE_LABELS)
    .map((badgeKey) => ({ badgeKey, count: counts[badgeKey] ?? 0 }))
    .sort((first, second) => second.count - first.count);
}

function describeLevel(count: number): string {
  const level = getBadgeLevel(count);
  return level === 'none'
    ? `${count} of ${getNextBadgeThreshold(count)?.count}`
    : BADGE_LEVEL_LABELS[level];
}

export function BadgeGrid({ counts }: { counts: BadgeCounts }) {
  return (
    <Row isWrapping align="flex-start">
      {listBadges(counts).map(({ badgeKey, count }) => (
        <Column
          key={badgeKey}
          accessible
          role="group"
          aria-label={`${BADGE_LABELS[badgeKey]}: ${describeLevel(count)}`}
          align="center"
          style={styles.cell}
        >
          <BadgeRing badgeKey={badgeKey} count={count} />
          <Text variant="caption" isCentered style={styles.name}>
            {BADGE_LABELS[badgeKey]}
          </Text>
          <Text variant="caption" color={getBadgeColor(count)} isCentered>
            {describeLevel(count)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function BadgeProgressList({ counts }: { counts: BadgeCounts }) {
  return (
    <Column gap="xl">
      {listBadges(counts).map(({ badgeKey, count }) => (
        <Row key={badgeKey} gap="md">
          <BadgeRing badgeKey={badgeKey} count={count} />
          <Column isFlexible gap="xs">
            <Row justify="space-between" gap="sm">
              <Text variant="strong">{BADGE_LABELS[badgeKey]}</Text>
              <Text variant="label" color={getBadgeColor(count)}>
                {describeLevel(count)}
              </Text>
            </Row>
            <SegmentedBar
              label={`${BADGE_LABELS[badgeKey]} progress`}
              fraction={getBadgeFraction(count)}
              color={getBadgeColor(count)}
            />
            <Text variant="caption" color="dim">
              {describeBadgeProgress(count)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.3%', paddingVertical: spacing.sm },
  name: { marginTop: spacing.xs },
});
