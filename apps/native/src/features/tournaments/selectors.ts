import type { MatchDetails, TournamentDetails, TournamentStanding } from '@jabstep/shared';

export function findStanding(
  { standings }: TournamentDetails,
  playerId: string | null,
): TournamentStanding | undefined {
  return standings.find((standing) => standing.playerId === playerId);
}

export function compareMatchTimes(first: MatchDetails, second: MatchDetails): number {
  return Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt);
}
