import { addMilliseconds, HOUR_MS } from '@jabstep/shared';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { expirePendingGames } from '../../functions/src/games/expiry';
import { evaluatePlayer } from '../../functions/src/signals/evaluation';
import { firestoreSource } from '../../functions/src/signals/firestoreSource';
import { scanForSignals } from '../../functions/src/signals/functions';
import { loadSignalInputs } from '../../functions/src/signals/inputs';
import { INPUT_LIMITS } from '../../functions/src/signals/thresholds';
import { createPlayers, getIds, logGame, playConfirmedGame, runJob } from '../support/actions';
import {
  clearDatabase,
  database,
  overwritePlayer,
  readCollection,
  readGame,
  readPlayer,
} from '../support/database';

const START_TIME = new Date();

function getTimeAtHour(hour) {
  return addMilliseconds(START_TIME, hour * HOUR_MS);
}

function scanAtHour(hour) {
  return runJob(scanForSignals, getTimeAtHour(hour));
}

async function readSignals(player) {
  return (await readCollection('signals')).filter(({ playerId }) => playerId === player.id);
}

async function closeSignalAtHour(player, hour) {
  const [{ id }] = await readSignals(player);
  await database.doc(`signals/${id}`).update({ status: 'closed', resolvedAt: getTimeAtHour(hour) });
}

/** Plays one game and stores unrated copies of it, which is much faster than playing them all. */
async function addConfirmedGames([winner, loser], gameCount, hour) {
  const game = await readGame(await playConfirmedGame(winner, loser, {}, getTimeAtHour(hour)));
  const batch = database.batch();
  for (const index of range(1, gameCount)) {
    const id = `${game.id}-${index}`;
    batch.set(database.doc(`games/${id}`), { ...game, id, countsForRating: false });
  }
  await batch.commit();
}

/** Returns two players whose games at hour 0 meet the volume threshold. */
async function createBusyPair() {
  const pair = await createPlayers(2);
  await addConfirmedGames(pair, 25, 0);
  return pair;
}

beforeEach(clearDatabase);

test('flags a player who beats three fake accounts for two days', async () => {
  const [cheater, ...fakes] = await createPlayers(4);
  for (const hour of [0, 1, 2, 25, 26]) {
    for (const fake of fakes) await playConfirmedGame(cheater, fake, {}, getTimeAtHour(hour));
  }
  await scanAtHour(27);
  const netPoints = (await readPlayer(cheater)).rating - 1000;
  expect(await readCollection('signals')).toEqual([
    {
      id: expect.any(String),
      playerId: cheater.id,
      kind: 'feeders',
      evidence: expect.stringContaining(`Gained ${netPoints} net points from 3 opponents`),
      relatedPlayerIds: expect.arrayContaining(getIds(fakes)),
      status: 'open',
      createdAt: getTimeAtHour(27),
      resolvedAt: null,
    },
  ]);
});

describe('dodged losses', () => {
  /** Three claimants log a win over a player at hour 30, after `playEarlierGames` has run. */
  async function createClaims(playEarlierGames) {
    const [player, ...claimants] = await createPlayers(4);
    await playEarlierGames(player, claimants);
    for (const claimant of claimants) await logGame(claimant, player, {}, getTimeAtHour(30));
    return { player, claimants };
  }

  async function beatEachClaimant(winner, claimants) {
    for (const claimant of claimants) await playConfirmedGame(winner, claimant);
  }

  async function ignoreClaims(player) {
    await player.call('getHome', {}, getTimeAtHour(40));
    await runJob(expirePendingGames, getTimeAtHour(103));
    await scanAtHour(104);
  }

  test('flags an active player who lets losses expire', async () => {
    const { player } = await createClaims(beatEachClaimant);
    await ignoreClaims(player);
    expect(await readSignals(player)).toMatchObject([
      {
        kind: 'dodged_losses',
        evidence:
          'Kept using the app but left 3 losses to 3 opponents unanswered (3 expired, 0 cancelled by a block), 100% of their recent losses.',
      },
    ]);
  });

  test('counts one claimant per common opponent', async () => {
    const { player } = await createClaims(async (dodger, claimants) => {
      for (const commonOpponent of await createPlayers(2)) {
        await playConfirmedGame(dodger, commonOpponent);
        await beatEachClaimant(commonOpponent, claimants);
      }
    });
    await ignoreClaims(player);
    expect((await readSignals(player))[0].relatedPlayerIds).toHaveLength(2);
  });

  test('ignores throwaway accounts that have only played each other', async () => {
    const { player } = await createClaims((_victim, [first, ...others]) =>
      beatEachClaimant(first, others),
    );
    await ignoreClaims(player);
    expect(await readSignals(player)).toEqual([]);
  });

  test('flags a player who cancels losses by blocking', async () => {
    const { player, claimants } = await createClaims(beatEachClaimant);
    for (const { id } of claimants)
      await player.call('blockPlayer', { playerId: id }, getTimeAtHour(31));
    await scanAtHour(32);
    expect((await readSignals(player))[0].evidence).toContain('3 cancelled by a block');
  });

  test('ignores losses that the claimants cancelled by blocking', async () => {
    const { player, claimants } = await createClaims(beatEachClaimant);
    await player.call('getHome', {}, getTimeAtHour(31));
    for (const claimant of claimants)
      await claimant.call('blockPlayer', { playerId: player.id }, getTimeAtHour(31));
    await scanAtHour(32);
    expect(await readSignals(player)).toEqual([]);
  });
});

describe('scanForSignals', () => {
  test('refreshes the open signal instead of opening another', async () => {
    const pair = await createBusyPair();
    await scanAtHour(1);
    await addConfirmedGames(pair, 2, 2);
    await scanAtHour(3);
    expect(await readSignals(pair[0])).toMatchObject([
      { evidence: expect.stringContaining('27 games'), createdAt: getTimeAtHour(1) },
    ]);
  });

  test('opens one signal when two scans overlap', async () => {
    const [player] = await createBusyPair();
    await Promise.all([scanAtHour(1), scanAtHour(2)]);
    expect(await readSignals(player)).toHaveLength(1);
  });

  test.each([
    [24, ['closed']],
    [25, ['closed', 'open']],
  ])('%i games after a closed volume signal leave %j', async (gameCount, expectedStatuses) => {
    const pair = await createBusyPair();
    await scanAtHour(1);
    await closeSignalAtHour(pair[0], 2);
    await addConfirmedGames(pair, gameCount, 3);
    await scanAtHour(4);
    expect((await readSignals(pair[0])).map(({ status }) => status).sort()).toEqual(
      expectedStatuses,
    );
  });

  test('skips games from before the previous scan', async () => {
    await scanAtHour(1);
    const [player] = await createBusyPair();
    await scanAtHour(2);
    expect(await readSignals(player)).toEqual([]);
  });

  test('includes games that committed just after the previous scan', async () => {
    await scanAtHour(0.1);
    const [player] = await createBusyPair();
    await scanAtHour(1);
    expect(await readSignals(player)).toHaveLength(1);
  });

  test('catches up after missed scans', async () => {
    await scanAtHour(-1);
    const [player] = await createBusyPair();
    await scanAtHour(100);
    expect(await readSignals(player)).toHaveLength(1);
  });

  test('skips a suspended player', async () => {
    const [player] = await createBusyPair();
    await overwritePlayer(player, { status: 'suspended' });
    await scanAtHour(1);
    expect(await readSignals(player)).toEqual([]);
  });

  test('reads a bounded number of confirmed games', async () => {
    const pair = await createPlayers(2);
    await addConfirmedGames(pair, INPUT_LIMITS.confirmedGames + 10, 0);
    const inputs = await loadSignalInputs(
      firestoreSource,
      await readPlayer(pair[0]),
      getTimeAtHour(1),
    );
    expect(inputs.confirmedGames).toHaveLength(INPUT_LIMITS.confirmedGames);
  });
});

describe('account data', () => {
  test('an open signal leaves the export unchanged', async () => {
    const [player] = await createBusyPair();
    const earlierExport = await player.call('exportData', {}, getTimeAtHour(2));
    await scanAtHour(1);
    expect(await player.call('exportData', {}, getTimeAtHour(2))).toEqual(earlierExport);
  });

  test('the export lists a closed signal without its evidence', async () => {
    const [player] = await createBusyPair();
    await scanAtHour(1);
    await closeSignalAtHour(player, 2);
    expect((await player.call('exportData')).closedSignals).toEqual([
      {
        kind: 'volume',
        createdAt: getTimeAtHour(1).toISOString(),
        resolvedAt: getTimeAtHour(2).toISOString(),
      },
    ]);
  });

  test("deletion removes the player's signals and keeps their opponent's", async () => {
    const [player, opponent] = await createBusyPair();
    await scanAtHour(1);
    await player.call('deleteAccount');
    expect(await readCollection('signals')).toMatchObject([{ playerId: opponent.id }]);
  });

  test('an evaluation that overlaps a deletion leaves no signal', async () => {
    const [player] = await createBusyPair();
    const stalePlayer = await readPlayer(player);
    await player.call('deleteAccount');
    await evaluatePlayer(stalePlayer, getTimeAtHour(1));
    expect(await readSignals(player)).toEqual([]);
  });
});
