import { addMilliseconds, DAY_MS, MINUTE_MS } from '@jabstep/shared';
import { chunk } from 'es-toolkit';
import { games } from '../games/store';
import { readDocument, readDocumentsById, scanQuery } from '../platform/firestore';
import { defineJob } from '../platform/schedule';
import { players } from '../players/store';
import { evaluatePlayer } from './evaluation';
import { scanCheckpoint } from './store';
import { SCAN_INTERVAL_MINUTES } from './thresholds';

const CONCURRENT_EVALUATIONS = 10;
/** A game's `resolvedAt` is the start of the call or job that resolved it, not its commit time. */
const MAX_COMMIT_DELAY_MS = 10 * MINUTE_MS;

async function evaluateActivePlayers(playerIds: string[], now: Date): Promise<void> {
  const playersById = await readDocumentsById(players, playerIds);
  const activePlayers = [...playersById.values()].filter(({ status }) => status === 'active');
  for (const batch of chunk(activePlayers, CONCURRENT_EVALUATIONS)) {
    await Promise.all(batch.map((player) => evaluatePlayer(player, now)));
  }
}

async function saveCheckpoint(scannedUntil: Date): Promise<void> {
  const resumeAt = addMilliseconds(scannedUntil, -MAX_COMMIT_DELAY_MS);
  await scanCheckpoint.set({ id: scanCheckpoint.id, resumeAt });
}

/** Evaluates each player who had a game resolved since the previous scan. */
export const scanForSignals = defineJob(
  { schedule: `every ${SCAN_INTERVAL_MINUTES} minutes` },
  async (now) => {
    const checkpoint = await readDocument(scanCheckpoint);
    const resolvedGames = games
      .where('resolvedAt', '>=', checkpoint?.resumeAt ?? addMilliseconds(now, -DAY_MS))
      .where('resolvedAt', '<=', now)
      .orderBy('resolvedAt');
    const evaluatedIds = new Set<string>();
    for await (const snapshots of scanQuery(resolvedGames)) {
      const page = snapshots.map((snapshot) => snapshot.data());
      const playerIds = page
        .flatMap((game) => game.playerIds)
        .filter((id) => !evaluatedIds.has(id));
      await evaluateActivePlayers(playerIds, now);
      for (const id of playerIds) evaluatedIds.add(id);
      // A scan that fails or times out resumes from its last complete page.
      await saveCheckpoint(page.at(-1)?.resolvedAt ?? now);
    }
    await saveCheckpoint(now);
  },
);
