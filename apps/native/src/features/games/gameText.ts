import { addMilliseconds, GAME_EXPIRY_MS, MAX_RATED_GAMES_PER_PAIR } from '@jabstep/shared';
import { formatRelativeTime, formatScore } from '../../lib/format';

export const UNRATED_EXPLANATION = `Only ${MAX_RATED_GAMES_PER_PAIR} games between the same two players are rated in 24 hours. This one counts for your record but not your rating.`;

export function describeResult(
  opponentName: string,
  ownScore: number,
  opponentScore: number,
): string {
  return `${ownScore > opponentScore ? 'You beat' : 'You lost to'} ${opponentName} ${formatScore(ownScore, opponentScore)}`;
}

export function describeExpiry(createdAt: string, now: Date): string {
  return `Expires ${formatRelativeTime(addMilliseconds(new Date(createdAt), GAME_EXPIRY_MS), now)}`;
}
