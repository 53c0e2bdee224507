import { countBracketRounds, type MatchDetails, type TournamentDetails } from '@jabstep/shared';

/** A position in the tree. Without a match, it is the bye of `byePlayerId`. */
export interface BracketNode {
  match: MatchDetails | null;
  byePlayerId: string | null;
}

/** Returns the nodes of each round from top to bottom. Round one includes the byes. */
export function getBracketRounds({ matches, playerCount }: TournamentDetails): BracketNode[][] {
  const roundCount = countBracketRounds(playerCount);

  function findMatch(round: number, indexInRound: number): MatchDetails | undefined {
    return matches.find((match) => match.round === round && match.indexInRound === indexInRound);
  }

  function createNode(round: number, indexInRound: number): BracketNode {
    const match = findMatch(round, indexInRound);
    if (match) return { match, byePlayerId: null };
    const nextMatch = findMatch(round + 1, Math.floor(indexInRound / 2));
    const byePlayerId = indexInRound % 2 === 0 ? nextMatch?.playerAId : nextMatch?.playerBId;
    return { match: null, byePlayerId: byePlayerId ?? null };
  }

  return Array.from({ length: roundCount }, (_, roundIndex) =>
    Array.from({ length: 2 ** (roundCount - roundIndex - 1) }, (_, indexInRound) =>
      createNode(roundIndex + 1, indexInRound),
    ),
  );
}
