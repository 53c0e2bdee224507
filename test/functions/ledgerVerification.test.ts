import { execa } from 'execa';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { detectPlantedErrors, PLANTED_ERRORS } from '../../bench/faults/plantedErrors';
import { formatMismatch } from '../../scripts/verifyLedger/mismatch';
import { verifyLedger } from '../../scripts/verifyLedger/verifyLedger';
import { createPlayers, logGame, playConfirmedGame } from '../support/actions';
import { createModerator, disputeNewGame, upholdNewReport } from '../support/consoleActions';
import { database, readDocument } from '../support/database';

let winner, loser, gameIds, reportId;

/** Four games in a day, one of them reversed, a dispute of each outcome and an upheld report. */
beforeAll(async () => {
  [winner, loser] = await createPlayers(2);
  const moderator = await createModerator();
  gameIds = [];
  while (gameIds.length < 4) {
    gameIds.push(await playConfirmedGame(winner, loser, { endorsements: ['handles'] }));
  }
  await moderator.decide('reverseGames', { gameIds: [gameIds[1]] });
  for (const outcome of ['confirmed', 'cancelled']) {
    const gameId = await disputeNewGame(loser, winner);
    await moderator.decide('resolveDispute', { gameId, outcome });
  }
  reportId = await upholdNewReport(moderator, loser, winner);
});

/** Overwrites `fields` until the current test ends. */
async function corruptDocument(path, fields) {
  const original = await readDocument(path);
  onTestFinished(() => database.doc(path).set(original));
  await database.doc(path).update(fields);
}

async function listMismatches() {
  return (await verifyLedger()).mismatches.map(formatMismatch);
}

describe('the command', () => {
  const runCommand = () => execa({ reject: false })`npm run --silent ledger:verify`;

  test('succeeds on a consistent database', async () => {
    expect(await runCommand()).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining(
        '2 players, 5 confirmed games, 15 ledger entries, 0 mismatches',
      ),
    });
  });

  test('names a mismatch and fails', async () => {
    await corruptDocument(`players/${winner.id}`, { wins: 9 });
    expect(await runCommand()).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining(`players/${winner.id}: wins is 9, expected 4`),
    });
  });
});

test.each(PLANTED_ERRORS)('finds a planted error in $target: $field', async (plantedError) => {
  expect(await detectPlantedErrors([plantedError])).toMatchObject([{ field: plantedError.field }]);
});

test('finds a game that was rated past the pair limit', async () => {
  await corruptDocument(`games/${gameIds[3]}`, { countsForRating: true });
  expect(await listMismatches()).toEqual([
    `games/${gameIds[3]}: countsForRating is true, expected false`,
  ]);
});

test('finds a winner who has the lower score', async () => {
  await corruptDocument(`games/${gameIds[3]}`, { reporterScore: 3 });
  expect(await listMismatches()).toEqual([
    `games/${gameIds[3]}: winnerId is "${winner.id}", expected "${loser.id}"`,
  ]);
});

test('finds a ledger entry for a game that is not confirmed', async () => {
  await corruptDocument(`games/${gameIds[0]}`, { status: 'cancelled' });
  expect(await listMismatches()).toContain(
    `ledger/${gameIds[0]}:${winner.id}:game: no game or ruling accounts for this document`,
  );
});

test('finds a penalty for a dismissed report', async () => {
  await corruptDocument(`reports/${reportId}`, { status: 'dismissed' });
  expect(await listMismatches()).toEqual([
    `ledger/${reportId}:${winner.id}:penalty: no game or ruling accounts for this document`,
  ]);
});

test('finds an entry that does not continue the previous one', async () => {
  const path = `ledger/${gameIds[1]}:${winner.id}:game`;
  await corruptDocument(path, { ratingBefore: 1017 });
  expect(await listMismatches()).toContain(`${path}: ratingBefore is 1017, expected 1016`);
});

test('finds nothing while games are being confirmed', async () => {
  const players = await createPlayers(2);
  for (let round = 0; round < 5; round++) {
    const gameId = await logGame(...players);
    const confirmation = players[1].call('confirmGame', { gameId });
    expect(await listMismatches()).toEqual([]);
    await confirmation;
  }
});
