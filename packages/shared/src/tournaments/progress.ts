import { swapLadderRanks } from './ladder';
import {
  findTournamentEntry,
  getMatchPlayerIds,
  getRemainingPlayerIds,
  isFeederOf,
  isMatchDecided,
  isMatchPlayer,
  TOURNAMENT_SIZE,
  type Tournament,
  type TournamentMatch,
} from './model';
import { createBracketPairings, createRoundRobinPairings } from './pairings';
import { scheduleMatches } from './slots';

/** Freezes the seeds by rating and schedules the matches. The stable sort breaks ties by entry. */
export function activateTournament(
  tournament: Tournament,
  getRating: (playerId: string) => number,
  now: Date,
): void {
  const { entries, format } = tournament;
  entries.sort((first, second) => getRating(second.playerId) - getRating(first.playerId));
  for (const [index, entry] of entries.entries()) entry.seed = index + 1;
  tournament.status = 'active';

  const playerIds = getRemainingPlayerIds(tournament);
  if (format === 'bracket') scheduleMatches(tournament, createBracketPairings(playerIds), now);
  if (format === 'round_robin')
    scheduleMatches(tournament, createRoundRobinPairings(playerIds), now);
}

/** Without a `score` the match is a walkover, and without a `winnerId` it is void. */
type MatchResult = Pick<TournamentMatch, 'winnerId' | 'score'>;

function applyResult(tournament: Tournament, match: TournamentMatch, result: MatchResult): void {
  const { winnerId, score } = result;
  match.winnerId = winnerId;
  match.score = score;
  if (!score) match.gameId = null;
  if (!winnerId) {
    match.status = 'void';
    return;
  }
  match.status = score ? 'played' : 'walkover';

  const margin = score ? score.winner - score.loser : 0;
  for (const entry of tournament.entries) {
    if (entry.playerId === winnerId) {
      entry.points += 1;
      entry.pointDifference += margin;
    } else if (isMatchPlayer(match, entry.playerId)) {
      entry.losses += 1;
      entry.pointDifference -= margin;
    }
  }
  if (tournament.format === 'ladder' && winnerId === match.playerAId)
    swapLadderRanks(tournament, match);
}

function fillFromFeeders(tournament: Tournament, match: TournamentMatch): void {
  const feeders = tournament.matches.filter((other) => isFeederOf(other, match));
  for (const { indexInRound, winnerId } of feeders) {
    if (indexInRound % 2 === 0) match.playerAId = winnerId;
    else match.playerBId = winnerId;
  }
  if (feeders.every(isMatchDecided)) match.status = 'open';
}

/** Advances winners, decides the matches that lack a player, and finishes a complete tournament. */
function propagateResults(tournament: Tournament): void {
  const remainingIds = getRemainingPlayerIds(tournament);
  for (const match of tournament.matches) {
    if (match.status === 'waiting') fillFromFeeders(tournament, match);
    if (match.status === 'waiting' || isMatchDecided(match)) continue;
    const presentIds = getMatchPlayerIds(match).filter((id) => remainingIds.includes(id));
    if (presentIds.length < 2)
      applyResult(tournament, match, { winnerId: presentIds[0] ?? null, score: null });
  }
  const isComplete =
    tournament.format === 'ladder'
      ? remainingIds.length < TOURNAMENT_SIZE.min
      : tournament.matches.every(isMatchDecided);
  if (isComplete) tournament.status = 'finished';
}

/** `match` must be open or reported. */
export function decideMatch(
  tournament: Tournament,
  match: TournamentMatch,
  result: MatchResult,
): void {
  applyResult(tournament, match, result);
  propagateResults(tournament);
}

/** Removes a draft entry, or turns the player's remaining matches into walkovers. */
export function withdrawTournamentEntry(tournament: Tournament, playerId: string): void {
  const entry = findTournamentEntry(tournament, playerId);
  if (!entry) return;
  if (tournament.status === 'draft') {
    tournament.entries = tournament.entries.filter((other) => other !== entry);
  } else if (tournament.status === 'active') {
    entry.isWithdrawn = true;
    propagateResults(tournament);
  }
}

/** Voids every undecided match. */
export function finishTournament(tournament: Tournament): void {
  for (const match of tournament.matches) {
    if (!isMatchDecided(match)) applyResult(tournament, match, { winnerId: null, score: null });
  }
  tournament.status = 'finished';
}
