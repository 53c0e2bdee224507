import { DAY_MS } from '@jabstep/shared';
import { sortBy, without } from 'es-toolkit';
import { formatShare, type Detector, type Finding } from './finding';
import { listOpponentIds, type Claimant, type SignalGame, type SignalInputs } from './inputs';
import type { DodgedLossRule } from './thresholds';

/**
 * A claimant is credible if a contact links it to the player. Each contact is used once, so an
 * opponent who plays their own throwaway accounts still yields only one credible claimant.
 */
function selectCredibleClaimantIds(claimants: Claimant[]): string[] {
  const claimantIdsByContactId = new Map<string, string>();
  // Past opponents come first, then the claimants with the fewest contacts to choose from.
  const orderedClaimants = sortBy(claimants, [
    ({ id, contactIds }) => without(contactIds, id).length,
  ]);
  for (const { id, contactIds } of orderedClaimants) {
    const contactId = contactIds.find((candidateId) => !claimantIdsByContactId.has(candidateId));
    if (contactId) claimantIdsByContactId.set(contactId, id);
  }
  return [...claimantIdsByContactId.values()];
}

/** Returns the times, in milliseconds, at which the player is known to have had the app open. */
function listActivityTimes({ confirmedGames, lastActiveAt }: SignalInputs): number[] {
  const times = confirmedGames.map((game) =>
    (game.isReporter ? game.createdAt : game.resolvedAt).getTime(),
  );
  // Settlement also moves `lastActiveAt` when it is the opponent who confirms.
  const isFromSettlement = confirmedGames.some(
    (game) => game.resolvedAt.getTime() === lastActiveAt.getTime(),
  );
  return isFromSettlement ? times : [...times, lastActiveAt.getTime()];
}

function listIgnoredLosses(inputs: SignalInputs, activityWindowMs: number): SignalGame[] {
  const activityTimes = listActivityTimes(inputs);
  return inputs.expiredLosses.filter(({ createdAt }) =>
    activityTimes.some(
      (time) => time >= createdAt.getTime() && time < createdAt.getTime() + activityWindowMs,
    ),
  );
}

function applyDodgedLossRule(
  inputs: SignalInputs,
  rule: DodgedLossRule,
  maxLossesPerOpponent: number,
): Finding | null {
  const refusedLosses = [
    ...listIgnoredLosses(inputs, rule.activityWindowDays * DAY_MS),
    ...inputs.blockedLosses,
  ];
  const dodgedLosses = selectCredibleClaimantIds(inputs.claimants).flatMap((claimantId) =>
    refusedLosses.filter((loss) => loss.opponentId === claimantId).slice(0, maxLossesPerOpponent),
  );
  const opponentIds = listOpponentIds(dodgedLosses);
  const dodgedCount = dodgedLosses.length;
  const lossCount = dodgedCount + inputs.confirmedGames.filter((game) => !game.isWinner).length;
  if (opponentIds.length < rule.minOpponents || dodgedCount / lossCount < rule.minShare)
    return null;

  const blockedCount = dodgedLosses.filter((loss) => inputs.blockedLosses.includes(loss)).length;
  return {
    evidence:
      `Kept using the app but left ${dodgedCount} losses to ${opponentIds.length} opponents unanswered ` +
      `(${dodgedCount - blockedCount} expired, ${blockedCount} cancelled by a block), ` +
      `${formatShare(dodgedCount, lossCount)} of their recent losses.`,
    relatedPlayerIds: opponentIds,
  };
}

export const detectDodgedLosses: Detector = (inputs, { dodgedLosses }) =>
  dodgedLosses.rules
    .map((rule) => applyDodgedLossRule(inputs, rule, dodgedLosses.maxLossesPerOpponent))
    .find((finding) => finding !== null) ?? null;
