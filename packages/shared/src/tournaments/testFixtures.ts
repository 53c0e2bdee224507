import {
  createTournamentEntry,
  isMatchPlayer,
  type SlotSettings,
  type Tournament,
  type TournamentFormat,
  type TournamentMatch,
} from './model';
import { activateTournament, decideMatch } from './progress';

export const NOW = new Date('2027-06-11T12:00:00Z');

/** Starts a tournament whose player ids are their seeds: "1", "2" and so on. */
export function createActiveTournament(
  format: TournamentFormat,
  playerCount: number,
  settings: Partial<SlotSettings> = {},
): Tournament {
  const tournament: Tournament = {
    id: 'tournament',
    groupId: 'group',
    name: 'Test Cup',
    format,
    status: 'draft',
    startsOn: '2027-06-11',
    startTime: '18:00',
    timeZone: 'UTC',
    matchMinutes: 20,
    hoopCount: 2,
    ...settings,
    entries: Array.from({ length: playerCount }, (_, index) =>
      createTournamentEntry(String(index + 1)),
    ),
    matches: [],
    createdMatchCount: 0,
  };
  activateTournament(tournament, () => 1000, NOW);
  return tournament;
}

export function getMatchBetween(tournament: Tournament, ...seeds: number[]): TournamentMatch {
  const match = tournament.matches.findLast((candidate) =>
    seeds.every((seed) => isMatchPlayer(candidate, String(seed))),
  );
  if (!match) throw new Error(`No match between seeds=${seeds.join(',')}`);
  return match;
}

export function recordWin(
  tournament: Tournament,
  winnerSeed: number,
  loserSeed: number,
  margin = 2,
): void {
  decideMatch(tournament, getMatchBetween(tournament, winnerSeed, loserSeed), {
    winnerId: String(winnerSeed),
    score: { winner: 21, loser: 21 - margin },
  });
}
