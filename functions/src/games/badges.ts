import {
  DAY_MS,
  getBadgeLevel,
  isLevelUp,
  isWithinWindow,
  type BadgeKey,
  type GameExplanation,
  type HeadToHead,
} from '@jabstep/shared';
import { uniq } from 'es-toolkit';
import { addNotification } from '../notifications/store';
import type { Transaction } from '../platform/transaction';
import { endorsements, getBadges, type Endorsement } from './store';

/** Drops badges that the owner of `giverHeadToHead` already gave this opponent in the last 24 h. */
export function removeRepeatedEndorsements(
  badgeKeys: BadgeKey[],
  giverHeadToHead: HeadToHead | undefined,
  now: Date,
): BadgeKey[] {
  return uniq(badgeKeys).filter((badgeKey) => {
    const lastEndorsedAt = giverHeadToHead?.lastEndorsedAt[badgeKey];
    return !lastEndorsedAt || !isWithinWindow(lastEndorsedAt, DAY_MS, now);
  });
}

/** Records the endorsements and returns the receiver's new count for each badge. */
export async function awardEndorsements(
  transaction: Transaction,
  { gameId, fromId, toId }: Pick<Endorsement, 'gameId' | 'fromId' | 'toId'>,
  badgeKeys: BadgeKey[],
  now: Date,
): Promise<GameExplanation['badges']> {
  const awardedBadges = [];
  for (const badgeKey of badgeKeys) {
    const reference = getBadges(toId).doc(badgeKey);
    const count = ((await transaction.get(reference))?.count ?? 0) + 1;
    transaction.set(reference, { playerId: toId, badgeKey, count, level: getBadgeLevel(count) });
    transaction.set(endorsements.doc(`${gameId}:${fromId}:${badgeKey}`), {
      gameId,
      fromId,
      toId,
      badgeKey,
    });
    awardedBadges.push({ badgeKey, count });
  }
  if (awardedBadges.some(({ count }) => isLevelUp(count))) {
    await addNotification(transaction, toId, { kind: 'badge_level_up', subjectId: gameId }, now);
  }
  return awardedBadges;
}
