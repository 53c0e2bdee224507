import type { RefusalReason } from '../contract/refusals';
import { addMilliseconds, createZonedInstant, WEEK_MS } from '../time';
import {
  getRemainingPlayerIds,
  isMatchDecided,
  isMatchPlayer,
  type Tournament,
  type TournamentMatch,
} from './model';
import { scheduleMatches } from './slots';

export const LADDER_REACH = 3;
const LADDER_CHALLENGE_LIFETIME_MS = WEEK_MS;
/** Bounds the size of a ladder, which has no last match. Entries keep the all-time totals. */
export const MAX_LADDER_RESULTS = 200;

/** Returns why `challengerId` cannot challenge `defenderId`, or `null` if they can. */
export function findLadderRefusal(
  tournament: Tournament,
  challengerId: string,
  defenderId: string,
): RefusalReason | null {
  if (tournament.format !== 'ladder') return 'ladder_only';
  if (tournament.status !== 'active') return 'tournament_not_active';
  const rankedIds = getRemainingPlayerIds(tournament);
  if (!rankedIds.includes(challengerId) || !rankedIds.includes(defenderId)) return 'not_entered';
  const rankGap = rankedIds.indexOf(challengerId) - rankedIds.indexOf(defenderId);
  if (rankGap < 1 || rankGap > LADDER_REACH) return 'ladder_out_of_reach';
  const hasUndecidedMatch = tournament.matches.some(
    (match) =>
      !isMatchDecided(match) &&
      (isMatchPlayer(match, challengerId) || isMatchPlayer(match, defenderId)),
  );
  return hasUndecidedMatch ? 'ladder_busy' : null;
}

export function removeLadderMatches(tournament: Tournament, matches: TournamentMatch[]): void {
  tournament.matches = tournament.matches.filter((match) => !matches.includes(match));
}

/** The challenge must have passed `findLadderRefusal`. */
export function addLadderChallenge(
  tournament: Tournament,
  challengerId: string,
  defenderId: string,
  now: Date,
): void {
  const { startsOn, startTime, timeZone, matches } = tournament;
  // A challenge made before the start date must not lapse before its slot.
  const opensAt = createZonedInstant(startsOn, startTime, timeZone);
  const lapsesAt = addMilliseconds(opensAt > now ? opensAt : now, LADDER_CHALLENGE_LIFETIME_MS);
  removeLadderMatches(tournament, matches.filter(isMatchDecided).slice(0, -MAX_LADDER_RESULTS));
  scheduleMatches(
    tournament,
    [{ round: 1, indexInRound: 0, playerAId: challengerId, playerBId: defenderId, lapsesAt }],
    now,
  );
}

/** A challenge with a pending or disputed game does not lapse. */
export function removeLapsedChallenges(tournament: Tournament, now: Date): void {
  removeLadderMatches(
    tournament,
    tournament.matches.filter(
      ({ status, lapsesAt }) => status === 'open' && lapsesAt !== null && lapsesAt <= now,
    ),
  );
}

export function swapLadderRanks({ entries }: Tournament, match: TournamentMatch): void {
  const [upper, lower] = entries.filter(({ playerId }) => isMatchPlayer(match, playerId));
  if (!upper || !lower) throw new Error(`Expected two entries for matchId=${match.id}`);
  const lowerIndex = entries.indexOf(lower);
  entries[entries.indexOf(upper)] = lower;
  entries[lowerIndex] = upper;
}
