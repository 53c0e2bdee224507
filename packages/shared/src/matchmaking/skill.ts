import { calculateExpectedScore } from '../games/rating';

// These constants are fitted for log loss on the seeds of `npm run bench:matchups -- --tuning`.
const UPDATE_SCALE = 1750;
const SKILL_POINTS_PER_MARGIN = 200;
/** Below 1 because a favourite's mean performance is nearer to 0.5 than their win chance is. */
const EXPECTED_PERFORMANCE_SLOPE = 0.6;
/** The weight of the starting skill, in games. */
const PRIOR_GAME_COUNT = 5;
/** Keeps a veteran's step large enough to follow a real change in skill. */
const MAX_EFFECTIVE_GAME_COUNT = 160;

/**
 * Skill is a second, server-only number on the Elo scale, without credibility scaling or rounding.
 * Unlike the rating it does not inflate with activity, so it drives win chances and suggestions.
 */
export interface SkillInputs {
  skill: number;
  /** Rated games before the one being calculated. */
  ratedGameCount: number;
  score: number;
}

/** Proportional to the variance of a skill estimate that rests on `ratedGameCount` games. */
function getUncertainty({ ratedGameCount }: SkillInputs): number {
  return 1 / Math.min(PRIOR_GAME_COUNT + ratedGameCount, MAX_EFFECTIVE_GAME_COUNT);
}

/**
 * Maps a score to between 0 and 1, where 0.5 is an even game. The noise in a margin grows with the
 * square root of the points played, so dividing by that makes game lengths comparable. The
 * curve saturates, which limits the effect of a mistyped or invented blowout.
 */
function calculatePerformance(ownScore: number, opponentScore: number): number {
  const standardizedMargin = (ownScore - opponentScore) / Math.sqrt(ownScore + opponentScore);
  return calculateExpectedScore(SKILL_POINTS_PER_MARGIN * standardizedMargin, 0);
}

/**
 * Moves skill by the difference between the actual and the expected performance, so a narrow win
 * over a much weaker opponent lowers it. As in a Kalman filter, the step is larger for an uncertain
 * player and smaller against an uncertain opponent. The two scores must differ.
 */
export function calculateSkillDelta(player: SkillInputs, opponent: SkillInputs): number {
  const skillGap = player.skill - opponent.skill;
  const expectedPerformance = calculateExpectedScore(EXPECTED_PERFORMANCE_SLOPE * skillGap, 0);
  const gain = getUncertainty(player) / (1 + getUncertainty(player) + getUncertainty(opponent));
  return (
    UPDATE_SCALE * gain * (calculatePerformance(player.score, opponent.score) - expectedPerformance)
  );
}

/** A percentage rounded to the nearest 5. It stays within 5 to 95 because no game is certain. */
export function calculateWinChance(ownSkill: number, opponentSkill: number): number {
  const percentage = Math.round(calculateExpectedScore(ownSkill, opponentSkill) * 20) * 5;
  return Math.min(95, Math.max(5, percentage));
}

export function isEvenMatchup(winChance: number): boolean {
  return Math.abs(winChance - 50) <= 5;
}
