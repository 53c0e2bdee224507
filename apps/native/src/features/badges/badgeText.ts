import { BADGE_LEVEL_LABELS, formatCount, getNextBadgeThreshold } from '@jabstep/shared';

export function describeBadgeProgress(count: number): string {
  const next = getNextBadgeThreshold(count);
  return `${formatCount(count, 'endorsement')}. ${next ? `${BADGE_LEVEL_LABELS[next.level]} at ${next.count}.` : 'Top level.'}`;
}
