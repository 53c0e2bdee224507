import { colors, type ColorName } from '@jabstep/design-tokens';
import {
  getBadgeLevel,
  getNextBadgeThreshold,
  type BadgeKey,
  type BadgeLevel,
} from '@jabstep/shared';
import { CircularProgress } from 'react-native-circular-progress';
import { Icon, type IconName } from '../../ui/Icon';

const BADGE_ICONS: Record<BadgeKey, IconName> = {
  shot_maker: 'bullseye-arrow',
  floor_general: 'strategy',
  lockdown: 'lock',
  glass_cleaner: 'basketball-hoop-outline',
  lockdown_rim: 'shield-half-full',
  handles: 'basketball',
};

const LEVEL_COLORS: Record<BadgeLevel, ColorName> = {
  none: 'dim',
  bronze: 'bronze',
  silver: 'silver',
  gold: 'win',
  hall_of_fame: 'violet',
};

export interface BadgeProps {
  badgeKey: BadgeKey;
  count: number;
}

export function getBadgeColor(count: number): ColorName {
  return LEVEL_COLORS[getBadgeLevel(count)];
}

/** Progress towards the next level, from 0 to 1. */
export function getBadgeFraction(count: number): number {
  return count / (getNextBadgeThreshold(count)?.count ?? count);
}

export function BadgeRing({ badgeKey, count }: BadgeProps) {
  const color = getBadgeColor(count);
  return (
    <CircularProgress
      size={56}
      width={4}
      rotation={0}
      fill={getBadgeFraction(count) * 100}
      tintColor={colors[color]}
      backgroundColor={colors.line}
    >
      {() => <Icon name={BADGE_ICONS[badgeKey]} color={color} size={26} />}
    </CircularProgress>
  );
}
