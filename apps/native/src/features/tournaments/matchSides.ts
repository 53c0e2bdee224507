import { isMatchDecided, type MatchDetails, type TournamentDetails } from '@jabstep/shared';
import { formatScore } from '../../lib/format';
import { findStanding } from './selectors';

/** One player's line of a match. */
export interface MatchSide {
  name: string;
  seed: number | null;
  isViewer: boolean;
  isWinner: boolean;
  /** Whether the side has lost or has no player. */
  isDimmed: boolean;
  score: number | null;
}

/** `match` is `null` for a bye. */
export function getMatchSide(
  tournament: TournamentDetails,
  match: MatchDetails | null,
  playerId: string | null,
  viewerId: string,
): MatchSide {
  const standing = findStanding(tournament, playerId);
  const isViewer = playerId === viewerId;
  const isWinner = playerId !== null && playerId === match?.winnerId;
  const vacantName = match?.status === 'waiting' ? 'TBD' : '—';
  return {
    name: isViewer ? 'You' : (standing?.player.displayName ?? vacantName),
    seed: standing?.seed ?? null,
    isViewer,
    isWinner,
    isDimmed: !standing || (match !== null && isMatchDecided(match) && !isWinner),
    score: match?.score?.[isWinner ? 'winner' : 'loser'] ?? null,
  };
}

export function getMatchSides(
  tournament: TournamentDetails,
  match: MatchDetails,
  viewerId: string,
): MatchSide[] {
  return [match.playerAId, match.playerBId].map((playerId) =>
    getMatchSide(tournament, match, playerId, viewerId),
  );
}

/** Returns text for screen readers, such as "Nia vs Sam W, Nia won 11–8". */
export function describeMatchSides({ score }: MatchDetails, sides: MatchSide[]): string {
  const names = sides.map(({ name }) => name).join(' vs ');
  const winner = sides.find(({ isWinner }) => isWinner);
  if (!winner) return names;
  const outcome = `${names}, ${winner.name} won`;
  return score ? `${outcome} ${formatScore(score.winner, score.loser)}` : outcome;
}
