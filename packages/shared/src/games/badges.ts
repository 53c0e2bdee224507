export const BADGE_LABELS = {
  shot_maker: 'Shot Maker',
  floor_general: 'Floor General',
  lockdown: 'Lockdown',
  glass_cleaner: 'Glass Cleaner',
  lockdown_rim: 'Rim Protector',
  handles: 'Handles',
} as const;
export type BadgeKey = keyof typeof BADGE_LABELS;

export const BADGE_LEVEL_LABELS = {
  none: 'Locked',
  bronze: 'Bronze',
  silver: 'Silver',
  gold: 'Gold',
  hall_of_fame: 'Hall of Fame',
} as const;
export type BadgeLevel = keyof typeof BADGE_LEVEL_LABELS;

export const MAX_ENDORSEMENTS_PER_GAME = 2;

interface BadgeThreshold {
  level: BadgeLevel;
  count: number;
}

const BADGE_THRESHOLDS: BadgeThreshold[] = [
  { level: 'bronze', count: 5 },
  { level: 'silver', count: 15 },
  { level: 'gold', count: 40 },
  { level: 'hall_of_fame', count: 100 },
];

/** The `players/{uid}/badges/{badgeKey}` document. */
export interface BadgeProgress {
  id: string;
  playerId: string;
  badgeKey: BadgeKey;
  count: number;
  level: BadgeLevel;
}

export type BadgeCounts = Partial<Record<BadgeKey, number>>;

export function getBadgeCounts(badges: BadgeProgress[]): BadgeCounts {
  return Object.fromEntries(badges.map((badge) => [badge.badgeKey, badge.count]));
}

export function getBadgeLevel(count: number): BadgeLevel {
  return BADGE_THRESHOLDS.filter((threshold) => threshold.count <= count).at(-1)?.level ?? 'none';
}

export function getNextBadgeThreshold(count: number): BadgeThreshold | undefined {
  return BADGE_THRESHOLDS.find((threshold) => threshold.count > count);
}

/** Whether the endorsement that brought a badge to `count` raised its level. */
export function isLevelUp(count: number): boolean {
  return getBadgeLevel(count) !== getBadgeLevel(count - 1);
}
