import { HOUR_MS } from '@jabstep/shared';

export const SCAN_INTERVAL_MS = HOUR_MS;

/** These bound the documents that one evaluation of a player reads. */
export const INPUT_LIMITS = {
  lookbackDays: 60,
  confirmedGames: 200,
  expiredGames: 40,
  blockedGames: 20,
  feederCandidates: 20,
  claimants: 15,
  contacts: 29,
  contactsPerClaimant: 3,
};

export const SIGNAL_THRESHOLDS = {
  feeders: {
    minNetPoints: 150,
    minAccounts: 2,
    minGamesPerAccount: 3,
    /** Of all of an account's games, the share played against the flagged player. */
    minGameShare: 0.8,
    /** Of an account's games against the flagged player, the share that it lost. */
    minLossShare: 0.9,
  },
  maxedPair: { minRatedGames: 21, windowDays: 7 },
  volume: { minGames: 25, windowHours: 24 },
  dodgedLosses: { minOpponents: 3, minShare: 0.6 },
};

export type SignalThresholds = typeof SIGNAL_THRESHOLDS;
