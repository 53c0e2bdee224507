export const TOURNAMENT_FORMAT_LABELS = {
  bracket: 'Bracket',
  round_robin: 'Round robin',
  ladder: 'Ladder',
} as const;
export type TournamentFormat = keyof typeof TOURNAMENT_FORMAT_LABELS;

export type TournamentStatus = 'draft' | 'active' | 'finished';

export const TOURNAMENT_SIZE = { min: 2, max: 32 } as const;
export const MATCH_MINUTES = { min: 5, max: 120 } as const;
export const HOOP_COUNT = { min: 1, max: 16 } as const;

export interface SlotSettings {
  /** A calendar date, `YYYY-MM-DD`. */
  startsOn: string;
  /** The start of each day's first slot, `HH:mm` in `timeZone`. */
  startTime: string;
  timeZone: string;
  matchMinutes: number;
  hoopCount: number;
}

export const DEFAULT_SLOT_SETTINGS = { startTime: '18:00', matchMinutes: 20, hoopCount: 2 };

export interface TournamentEntry {
  playerId: string;
  /** `null` until the tournament starts. */
  seed: number | null;
  /** One per win, walkovers included. */
  points: number;
  losses: number;
  pointDifference: number;
  isWithdrawn: boolean;
}

/**
 * - `waiting`: a match that feeds this one is undecided.
 * - `open`: both players are known, and a game can be linked.
 * - `reported`: the linked game is pending or disputed.
 * - `played`, `walkover`, `void`: decided. A void match has no winner.
 */
export type MatchStatus = 'waiting' | 'open' | 'reported' | 'played' | 'walkover' | 'void';

export interface Pairing {
  /** One-based. */
  round: number;
  indexInRound: number;
  /** On a ladder, the challenger. `null` if a feeder match has produced no winner. */
  playerAId: string | null;
  playerBId: string | null;
}

export interface TournamentMatch extends Pairing {
  id: string;
  status: MatchStatus;
  scheduledAt: Date;
  /** One-based. `null` if an admin moved the match to a time when every hoop is booked. */
  hoop: number | null;
  /** Set only for a ladder challenge. */
  lapsesAt: Date | null;
  gameId: string | null;
  winnerId: string | null;
  score: { winner: number; loser: number } | null;
}

/** The state of a tournament. The functions of this directory do no I/O and update it in place. */
export interface Tournament extends SlotSettings {
  id: string;
  groupId: string;
  name: string;
  format: TournamentFormat;
  status: TournamentStatus;
  /** In entry order during the draft, then in seed order. A ladder keeps them in rank order. */
  entries: TournamentEntry[];
  /** In creation order, so a match comes after the matches that feed it. A bye is not a match. */
  matches: TournamentMatch[];
  /** Counts removed ladder challenges too, so that a match id is never reused. */
  createdMatchCount: number;
}

export function createTournamentEntry(playerId: string): TournamentEntry {
  return { playerId, seed: null, points: 0, losses: 0, pointDifference: 0, isWithdrawn: false };
}

export function findTournamentEntry(
  tournament: Tournament,
  playerId: string,
): TournamentEntry | undefined {
  return tournament.entries.find((entry) => entry.playerId === playerId);
}

export function getRemainingPlayerIds({ entries }: Tournament): string[] {
  return entries.filter((entry) => !entry.isWithdrawn).map((entry) => entry.playerId);
}

export function createMatchId(tournamentId: string, matchNumber: number): string {
  return `${tournamentId}_${matchNumber}`;
}

export function getTournamentIdOfMatch(matchId: string): string {
  return matchId.replace(/_\d+$/, '');
}

export function getMatchPlayerIds({ playerAId, playerBId }: Pairing): string[] {
  return [playerAId, playerBId].filter((playerId) => playerId !== null);
}

export function isMatchPlayer({ playerAId, playerBId }: Pairing, playerId: string): boolean {
  return playerAId === playerId || playerBId === playerId;
}

export function getMatchOpponentId(match: Pairing, playerId: string): string | null {
  return match.playerAId === playerId ? match.playerBId : match.playerAId;
}

export function isMatchDecided({ status }: { status: MatchStatus }): boolean {
  return status === 'played' || status === 'walkover' || status === 'void';
}

/** Whether the winner of the bracket match `feeder` advances to `match`. */
export function isFeederOf(feeder: Pairing, match: Pairing): boolean {
  return (
    feeder.round === match.round - 1 && Math.floor(feeder.indexInRound / 2) === match.indexInRound
  );
}

export function countBracketRounds(playerCount: number): number {
  return Math.ceil(Math.log2(playerCount));
}

const LAST_BRACKET_ROUND_NAMES = ['Final', 'Semifinal', 'Quarterfinal'];

export function getRoundName(format: TournamentFormat, playerCount: number, round: number): string {
  if (format === 'ladder') return 'Ladder match';
  if (format === 'round_robin') return `Round ${round}`;
  const laterRoundCount = countBracketRounds(playerCount) - round;
  return LAST_BRACKET_ROUND_NAMES[laterRoundCount] ?? `Round of ${2 ** (laterRoundCount + 1)}`;
}
