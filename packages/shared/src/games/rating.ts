export const STARTING_RATING = 1000;
export const STARTING_CREDIBILITY = 50;
export const CREDIBILITY_HOLD_THRESHOLD = 20;
export const PROVISIONAL_GAME_COUNT = 20;

export interface RatingInputs {
  rating: number;
  credibility: number;
  /** Rated games before the one being calculated. */
  ratedGameCount: number;
}

export interface RatingChange {
  /** The winner's gain before scaling by the loser's credibility. */
  baseGain: number;
  winnerDelta: number;
  loserDelta: number;
}

export function calculateExpectedScore(ownRating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - ownRating) / 400));
}

export function getKFactor(ratedGameCount: number): number {
  return ratedGameCount < PROVISIONAL_GAME_COUNT ? 32 : 20;
}

/** The percentage of the base gain that beating a player with `credibility` pays. */
export function getGainPercentage(credibility: number): number {
  return 50 + credibility;
}

export function calculateRatingChange(winner: RatingInputs, loser: RatingInputs): RatingChange {
  const winnerExpectation = calculateExpectedScore(winner.rating, loser.rating);
  const loserExpectation = calculateExpectedScore(loser.rating, winner.rating);
  const baseGain = Math.round(getKFactor(winner.ratedGameCount) * (1 - winnerExpectation));
  const loss = Math.round(getKFactor(loser.ratedGameCount) * loserExpectation);
  return {
    baseGain,
    // Rounds half up in integers: in floating point, 25 × 0.58 is below 14.5.
    winnerDelta: Math.floor((baseGain * getGainPercentage(loser.credibility) + 50) / 100),
    // Subtraction avoids the −0 that negation yields.
    loserDelta: 0 - loss,
  };
}

export interface Stakes {
  winDelta: number;
  lossDelta: number;
}

export function calculateStakes(player: RatingInputs, opponent: RatingInputs): Stakes {
  return {
    winDelta: calculateRatingChange(player, opponent).winnerDelta,
    lossDelta: calculateRatingChange(opponent, player).loserDelta,
  };
}

export function clampCredibility(credibility: number): number {
  return Math.min(100, Math.max(0, credibility));
}

export function advanceStreak(currentStreak: number, isWin: boolean): number {
  return isWin ? Math.max(currentStreak, 0) + 1 : Math.min(currentStreak, 0) - 1;
}
