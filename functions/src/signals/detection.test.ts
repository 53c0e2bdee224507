import { addMilliseconds, HOUR_MS } from '@jabstep/shared';
import { range, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { detectSignalKinds, findUnreviewedEvidence } from './detection';

const NOW = new Date('2027-03-01T12:00:00Z');

function subtractHours(hours) {
  return addMilliseconds(NOW, -hours * HOUR_MS);
}

function createWin(opponentId, hoursAgo, fields = {}) {
  const time = subtractHours(hoursAgo);
  return {
    opponentId,
    isReporter: true,
    isWinner: true,
    ratingDelta: 1,
    createdAt: time,
    resolvedAt: time,
    ...fields,
  };
}

function createInputs(fields) {
  return {
    lastActiveAt: NOW,
    confirmedGames: [],
    expiredLosses: [],
    blockedLosses: [],
    feederCandidates: [],
    claimants: [],
    ...fields,
  };
}

describe('feeders', () => {
  function createFeederInputs({
    accountCount = 2,
    wins = 3,
    losses = 0,
    otherGameCount = 0,
    ratingDelta = 25,
  } = {}) {
    const ids = range(accountCount).map((index) => `feeder-${index}`);
    const totalGameCount = wins + losses + otherGameCount;
    return createInputs({
      confirmedGames: range(wins).flatMap((dayIndex) =>
        ids.map((id) => createWin(id, 24 * dayIndex, { ratingDelta })),
      ),
      feederCandidates: ids.map((id) => ({ id, wins, losses, totalGameCount })),
    });
  }

  test('states the evidence in one sentence', () => {
    expect(findUnreviewedEvidence('feeders', createFeederInputs(), null)).toEqual({
      evidence:
        'Gained 150 net points from 2 opponents who played 100% of their games against this player and lost 6 of those 6.',
      relatedPlayerIds: ['feeder-0', 'feeder-1'],
    });
  });

  test.each([
    ['slowly used accounts', { wins: 6, ratingDelta: 7 }],
    ['many briefly used accounts', { accountCount: 5, wins: 1, ratingDelta: 20 }],
    ['accounts that play each other', { accountCount: 3, wins: 4, losses: 1, otherGameCount: 10 }],
    ['a single heavily used account', { accountCount: 1, wins: 40, ratingDelta: 3 }],
  ])('flags %s', (_name, options) => {
    expect(detectSignalKinds(createFeederInputs(options))).toEqual(['feeders']);
  });

  test.each([
    ['a gain below the threshold', { ratingDelta: 24 }],
    ['one weaker friend', { accountCount: 1, wins: 45, losses: 5 }],
    ['opponents who win a third', { accountCount: 3, wins: 6, losses: 3 }],
    ['the best of a crew of five', { accountCount: 4, wins: 10, otherGameCount: 30 }],
  ])('does not flag %s', (_name, options) => {
    expect(detectSignalKinds(createFeederInputs(options))).toEqual([]);
  });
});

describe('game frequency', () => {
  test.each([
    ['21 rated games in 7 days', 21, 8, 1, ['maxed_pair']],
    ['20 rated games in 7 days', 20, 8, 1, []],
    ['21 rated games in over 7 days', 21, 9, 1, []],
    ['21 unrated games in 7 days', 21, 8, null, []],
    ['25 unrated games in a day', 25, 0.5, null, ['volume']],
    ['24 games in a day', 24, 0.5, null, []],
    ['25 games in over a day', 25, 1, null, []],
  ])('%s', (_name, gameCount, intervalHours, ratingDelta, expectedKinds) => {
    const confirmedGames = range(gameCount).map((index) =>
      createWin('friend', index * intervalHours, { ratingDelta }),
    );
    expect(detectSignalKinds(createInputs({ confirmedGames }))).toEqual(expectedKinds);
  });

  test('finds a busy day that is followed by later games', () => {
    const busyDay = range(25).map((index) => createWin(`opponent-${index % 5}`, 100));
    const inputs = createInputs({ confirmedGames: [createWin('friend', 0), ...busyDay] });
    expect(findUnreviewedEvidence('volume', inputs, null).evidence).toBe(
      'Had 25 games confirmed in 24 hours, against 5 opponents.',
    );
  });
});

describe('dodged losses', () => {
  /** Each loss was logged 72 hours ago. Every claimant is a past opponent unless overridden. */
  function createDodgerInputs(claimantIds, { confirmedLossCount = 0, ...fields } = {}) {
    const lossFields = { isReporter: false, isWinner: false, ratingDelta: null };
    return createInputs({
      lastActiveAt: subtractHours(1),
      confirmedGames: range(confirmedLossCount).map(() => createWin('friend', 200, lossFields)),
      expiredLosses: claimantIds.map((id) => createWin(id, 72, { ...lossFields, resolvedAt: NOW })),
      claimants: uniq(claimantIds).map((id) => ({ id, contactIds: [id] })),
      ...fields,
    });
  }

  test.each([
    ['3 opponents and 3 of 7 losses', ['a', 'b', 'c'], 4, ['dodged_losses']],
    ['3 opponents and 3 of 8 losses', ['a', 'b', 'c'], 5, []],
    ['2 opponents and every loss', ['a', 'b'], 0, ['dodged_losses']],
    ['2 opponents and one confirmed loss', ['a', 'b'], 1, []],
    ['1 opponent and every loss', ['a', 'a', 'a'], 0, []],
    ['one opponent who logs 20 of the losses', ['a', 'b', ...Array(20).fill('c')], 8, []],
  ])('%s', (_name, claimantIds, confirmedLossCount, expectedKinds) => {
    expect(detectSignalKinds(createDodgerInputs(claimantIds, { confirmedLossCount }))).toEqual(
      expectedKinds,
    );
  });

  test('does not flag a player who stopped opening the app', () => {
    const inputs = createDodgerInputs(['a', 'b', 'c'], { lastActiveAt: subtractHours(73) });
    expect(detectSignalKinds(inputs)).toEqual([]);
  });

  test("does not count an opponent's confirmation as activity", () => {
    const inputs = createDodgerInputs(['a', 'b', 'c'], {
      confirmedGames: [createWin('friend', 73, { resolvedAt: subtractHours(10) })],
      lastActiveAt: subtractHours(10),
    });
    expect(detectSignalKinds(inputs)).toEqual([]);
  });

  test.each([
    ['no contact', [[], [], []], []],
    ['the same contact', [['x'], ['x'], ['x']], []],
    ['different contacts', [['x', 'y'], ['x'], ['z']], ['dodged_losses']],
  ])('claimants with %s', (_name, contactIdLists, expectedKinds) => {
    const ids = ['a', 'b', 'c'];
    const claimants = ids.map((id, index) => ({ id, contactIds: contactIdLists[index] }));
    const inputs = createDodgerInputs(ids, { claimants, confirmedLossCount: 1 });
    expect(detectSignalKinds(inputs)).toEqual(expectedKinds);
  });

  test('ignores losses that a moderator has reviewed', () => {
    expect(
      findUnreviewedEvidence('dodged_losses', createDodgerInputs(['a', 'b', 'c']), NOW),
    ).toBeNull();
  });
});
