export const SCAN_INTERVAL_MINUTES = 60;

/** These bound the documents that one evaluation of a player reads. */
export const INPUT_LIMITS = {
  lookbackDays: 60,
  confirmedGames: 200,
  expiredGames: 40,
  blockedGames: 20,
  feederCandidates: 20,
  claimants: 15,
  /** With the player's own id, this fills the 30 values of a Firestore `in` filter. */
  contacts: 29,
  contactsPerClaimant: 3,
};

export interface FeederRule {
  minNetPoints: number;
  minAccounts: number;
  minGamesPerAccount: number;
  /** Of all of an account's games, the share played against the flagged player. */
  minGameShare: number;
  /** Of an account's games against the flagged player, the share that it lost. */
  minLossShare: number;
}

export interface DodgedLossRule {
  minOpponents: number;
  /** Of the player's dodged and confirmed losses, the share that was dodged. */
  minShare: number;
  /** An expired loss counts if the player used the app this soon after it was logged. */
  activityWindowDays: number;
}

/** Where a signal has several rules, any one of them raises it. */
export interface SignalThresholds {
  feeders: FeederRule[];
  maxedPair: { minRatedGames: number; windowDays: number };
  volume: { minGames: number; windowHours: number };
  dodgedLosses: {
    /** Stops one opponent from raising the share by logging many losses. */
    maxLossesPerOpponent: number;
    rules: DodgedLossRule[];
  };
}

export const SIGNAL_THRESHOLDS: SignalThresholds = {
  feeders: [
    // A few accounts that are used heavily.
    {
      minNetPoints: 150,
      minAccounts: 2,
      minGamesPerAccount: 3,
      minGameShare: 0.8,
      minLossShare: 0.9,
    },
    // A few accounts that are used slowly.
    {
      minNetPoints: 80,
      minAccounts: 2,
      minGamesPerAccount: 6,
      minGameShare: 0.8,
      minLossShare: 0.9,
    },
    // Many accounts that are each used briefly.
    {
      minNetPoints: 100,
      minAccounts: 5,
      minGamesPerAccount: 1,
      minGameShare: 0.8,
      minLossShare: 0.9,
    },
    // Accounts that also play each other and are allowed some wins.
    {
      minNetPoints: 120,
      minAccounts: 3,
      minGamesPerAccount: 5,
      minGameShare: 0.3,
      minLossShare: 0.75,
    },
    // A single account.
    {
      minNetPoints: 100,
      minAccounts: 1,
      minGamesPerAccount: 40,
      minGameShare: 0.8,
      minLossShare: 0.97,
    },
  ],
  maxedPair: { minRatedGames: 21, windowDays: 7 },
  volume: { minGames: 25, windowHours: 24 },
  dodgedLosses: {
    maxLossesPerOpponent: 3,
    rules: [
      { minOpponents: 3, minShare: 0.4, activityWindowDays: 3 },
      // A player who confirms no loss at all.
      { minOpponents: 2, minShare: 1, activityWindowDays: 21 },
    ],
  },
};
