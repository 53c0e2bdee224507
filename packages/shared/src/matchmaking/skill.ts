import { calculateExpectedScore, getKFactor } from '../games/rating';

/**
 * Skill is a second, server-only Elo number without credibility scaling or rounding. Unlike the
 * public rating it does not inflate with activity, so it drives win chances and suggestions.
 */
export interface SkillInputs {
  skill: number;
  /** Rated games before the one being calculated. */
  ratedGameCount: number;
  score: number;
}

export function calculateSkillDelta(player: SkillInputs, opponent: SkillInputs): number {
  const outcome = player.score > opponent.score ? 1 : 0;
  return (
    getKFactor(player.ratedGameCount) *
    (outcome - calculateExpectedScore(player.skill, opponent.skill))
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
