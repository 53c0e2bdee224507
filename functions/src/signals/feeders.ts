import { formatCount } from '@jabstep/shared';
import { sumBy } from 'es-toolkit';
import { formatShare, type Detector, type Finding } from './finding';
import { listOpponentIds, sumRatingDeltas, type OpponentRecord, type SignalInputs } from './inputs';
import type { FeederRule } from './thresholds';

function isFeeder({ wins, losses, totalGameCount }: OpponentRecord, rule: FeederRule): boolean {
  const pairGameCount = wins + losses;
  return (
    pairGameCount >= rule.minGamesPerAccount &&
    pairGameCount / totalGameCount >= rule.minGameShare &&
    wins / pairGameCount >= rule.minLossShare
  );
}

function applyFeederRule(inputs: SignalInputs, rule: FeederRule): Finding | null {
  const matchingRecords = inputs.feederCandidates.filter((record) => isFeeder(record, rule));
  const games = inputs.confirmedGames.filter((game) =>
    matchingRecords.some(({ id }) => id === game.opponentId),
  );
  const feederIds = listOpponentIds(games);
  const netPoints = sumRatingDeltas(games);
  if (feederIds.length < rule.minAccounts || netPoints < rule.minNetPoints) return null;

  const records = matchingRecords.filter(({ id }) => feederIds.includes(id));
  const winCount = sumBy(records, ({ wins }) => wins);
  const pairGameCount = sumBy(records, ({ wins, losses }) => wins + losses);
  const totalGameCount = sumBy(records, (record) => record.totalGameCount);
  return {
    evidence:
      `Gained ${netPoints} net points from ${formatCount(feederIds.length, 'opponent')} who played ` +
      `${formatShare(pairGameCount, totalGameCount)} of their games against this player ` +
      `and lost ${winCount} of those ${pairGameCount}.`,
    relatedPlayerIds: feederIds,
  };
}

export const detectFeeders: Detector = (inputs, { feeders: rules }) =>
  rules.map((rule) => applyFeederRule(inputs, rule)).find((finding) => finding !== null) ?? null;
