import { countBracketRounds, getMatchPlayerIds, type Pairing } from './model';

/** Returns the seeds from the top of the bracket to the bottom, such as 1, 4, 2, 3 for size 4. */
function getSeedOrder(bracketSize: number): number[] {
  if (bracketSize === 1) return [1];
  return getSeedOrder(bracketSize / 2).flatMap((seed) => [seed, bracketSize + 1 - seed]);
}

function hasBothPlayers(pairing: Pairing): boolean {
  return getMatchPlayerIds(pairing).length === 2;
}

/** `playerIds` must be in seed order. A player with a bye is placed directly in round two. */
export function createBracketPairings(playerIds: string[]): Pairing[] {
  const roundCount = countBracketRounds(playerIds.length);
  const pairings: Pairing[] = [];
  let lineup = getSeedOrder(2 ** roundCount).map((seed) => playerIds[seed - 1] ?? null);
  for (let round = 1; round <= roundCount; round++) {
    const nextLineup: (string | null)[] = [];
    for (let indexInRound = 0; indexInRound < lineup.length / 2; indexInRound++) {
      const [playerAId = null, playerBId = null] = lineup.slice(indexInRound * 2);
      const isBye = round === 1 && playerBId === null;
      if (!isBye) pairings.push({ round, indexInRound, playerAId, playerBId });
      nextLineup.push(isBye ? playerAId : null);
    }
    lineup = nextLineup;
  }
  return pairings;
}

/** Uses the circle method. With an odd count, the player paired with `null` rests. */
export function createRoundRobinPairings(playerIds: string[]): Pairing[] {
  const circle = playerIds.length % 2 === 0 ? [...playerIds] : [...playerIds, null];
  const pairings: Pairing[] = [];
  for (let round = 1; round < circle.length; round++) {
    for (let indexInRound = 0; indexInRound < circle.length / 2; indexInRound++) {
      pairings.push({
        round,
        indexInRound,
        playerAId: circle[indexInRound] ?? null,
        playerBId: circle[circle.length - 1 - indexInRound] ?? null,
      });
    }
    // Rotates every player but the first.
    circle.splice(1, 0, circle.pop() ?? null);
  }
  return pairings.filter(hasBothPlayers);
}
