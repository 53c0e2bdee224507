import { formatCount } from '@jabstep/shared';
import { uniq } from 'es-toolkit';
import { readDocumentsById } from '../../functions/src/platform/firestore';
import { players } from '../../functions/src/players/store';
import { checkEntries, checkGameCoverage } from './entryChecks';
import { compareDocument, type Mismatch } from './mismatch';
import { replayPlayer, type GameSide } from './replay';
import { checkSettlement } from './settlementChecks';
import { scanPlayerSnapshots } from './snapshots';
import { checkTotals } from './totalChecks';

export interface Verification {
  playerCount: number;
  confirmedGameCount: number;
  entryCount: number;
  mismatches: Mismatch[];
}

/**
 * A side stays unpaired if its game was settled during the scan, if the other entry is missing,
 * which `checkGameCoverage` reports, or if the other player's document is missing.
 */
async function checkPlayersExist(unpairedSides: GameSide[]): Promise<Mismatch[]> {
  const playerIds = uniq(unpairedSides.flatMap(({ game }) => game.playerIds));
  const playersById = await readDocumentsById(players, playerIds);
  return playerIds.flatMap((id) => compareDocument(players.doc(id), playersById.get(id), {}));
}

/** Recomputes every player's figures from the games and the ledger. Writes nothing. */
export async function verifyLedger(): Promise<Verification> {
  const counts = { playerCount: 0, confirmedGameCount: 0, entryCount: 0 };
  const mismatches: Mismatch[] = [];
  const unpairedSidesByGameId = new Map<string, GameSide>();

  for await (const snapshot of scanPlayerSnapshots()) {
    const replay = replayPlayer(snapshot);
    counts.playerCount++;
    counts.entryCount += snapshot.entries.length;
    mismatches.push(
      ...checkGameCoverage(snapshot),
      ...checkEntries(snapshot),
      ...checkTotals(snapshot, replay),
    );
    for (const side of replay.sides) {
      const otherSide = unpairedSidesByGameId.get(side.game.id);
      if (otherSide && otherSide.entry.playerId !== side.entry.playerId) {
        unpairedSidesByGameId.delete(side.game.id);
        counts.confirmedGameCount++;
        mismatches.push(...checkSettlement(side, otherSide));
      } else {
        unpairedSidesByGameId.set(side.game.id, side);
      }
    }
  }
  mismatches.push(...(await checkPlayersExist([...unpairedSidesByGameId.values()])));
  return { ...counts, mismatches };
}

export function formatVerification(verification: Verification): string {
  return [
    formatCount(verification.playerCount, 'player'),
    formatCount(verification.confirmedGameCount, 'confirmed game'),
    formatCount(verification.entryCount, 'ledger entry', 'ledger entries'),
    formatCount(verification.mismatches.length, 'mismatch', 'mismatches'),
  ].join(', ');
}
