import { durationsMs } from '@jabstep/design-tokens';
import { BADGE_LABELS, BADGE_LEVEL_LABELS, getBadgeLevel, isLevelUp } from '@jabstep/shared';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { BadgeRing, getBadgeColor, type BadgeProps } from './BadgeRing';
import { describeBadgeProgress } from './badgeText';

/** An endorsement received in one game. A level-up glows and zooms in. */
export function BadgeAward({ badgeKey, count }: BadgeProps) {
  const hasLevelledUp = isLevelUp(count);
  return (
    <Animated.View entering={hasLevelledUp ? ZoomIn.duration(durationsMs.counter) : undefined}>
      <Panel accent={hasLevelledUp ? getBadgeColor(count) : 'line'} isGlowing={hasLevelledUp}>
        <Row gap="md">
          <BadgeRing badgeKey={badgeKey} count={count} />
          <Column isFlexible>
            <Text variant="strong">
              {BADGE_LABELS[badgeKey]} ·{' '}
              {hasLevelledUp ? `${BADGE_LEVEL_LABELS[getBadgeLevel(count)]} unlocked` : 'Endorsed'}
            </Text>
            <Text variant="caption" color="dim">
              {describeBadgeProgress(count)}
            </Text>
          </Column>
        </Row>
      </Panel>
    </Animated.View>
  );
}
