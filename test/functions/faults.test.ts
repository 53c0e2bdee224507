import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { countExpiryEffects, createBacklog } from '../../bench/faults/expiryBacklog';
import { playWithFaults } from '../../bench/faults/faultRun';
import { FunctionsProcess, PROCESS_KILLED_FAILURE } from '../../bench/faults/functionsProcess';
import { reconcileGames } from '../../bench/faults/reconciliation';
import { CRASH_SCENARIOS } from '../../bench/faults/scenarios';
import { expirePendingGames } from '../../functions/src/games/expiry';
import { verifyLedger } from '../../scripts/verifyLedger/verifyLedger';
import { createPlayers, logGame, runJob } from '../support/actions';
import { clearDatabase } from '../support/database';

describe('a short fault run', () => {
  let result;
  beforeAll(async () => {
    result = await playWithFaults({ seed: 1, gameCount: 40, playerCount: 36, killCount: 0 });
  });

  test('loses replies and kills the functions process', () => {
    expect(result.lostReplyCount).toBeGreaterThan(0);
    expect(result.countsByFailure[PROCESS_KILLED_FAILURE]).toBe(CRASH_SCENARIOS.length);
  });

  test('stores every game once, in the status that its players were told', () => {
    expect(result).toMatchObject({ storedGameCount: 40, mismatches: [] });
  });

  test('settles every confirmed game once', async () => {
    expect(await verifyLedger()).toMatchObject({
      confirmedGameCount: result.countsByStatus.confirmed,
      mismatches: [],
    });
  });
});

test('reconciliation reports a lost game, a wrong status and a surplus game', async () => {
  await clearDatabase();
  const players = await createPlayers(2);
  const pendingId = await logGame(...players);
  const surplusId = await logGame(...players);
  const { mismatches } = await reconcileGames([
    { gameId: 'lost', status: 'confirmed' },
    { gameId: pendingId, status: 'confirmed' },
  ]);
  expect(mismatches).toMatchObject([
    { path: 'games/lost', stored: false },
    { path: `games/${pendingId}`, stored: 'pending' },
    { path: `games/${surplusId}`, expected: false },
  ]);
});

describe('an expiry backlog of several pages', () => {
  const CLEARED_BACKLOG = { expiredCount: 450, notificationCount: 450 };
  let backlog;
  beforeEach(async () => {
    await clearDatabase();
    backlog = await createBacklog(450);
  });

  test('is cleared by one sweep', async () => {
    await runJob(expirePendingGames, backlog.overdueAt);
    expect(await countExpiryEffects(backlog)).toEqual(CLEARED_BACKLOG);
  });

  test('is cleared by the next sweep if the process is killed after the first page', async () => {
    const functionsProcess = new FunctionsProcess();
    onTestFinished(() => functionsProcess.killChild());
    await functionsProcess.sendCommand({ kind: 'crashAfterNextCommit' });
    await functionsProcess.sendCommand({ kind: 'expirySweep', now: backlog.overdueAt });
    expect((await countExpiryEffects(backlog)).expiredCount).toBe(200);

    await runJob(expirePendingGames, backlog.overdueAt);
    expect(await countExpiryEffects(backlog)).toEqual(CLEARED_BACKLOG);
  });
});
