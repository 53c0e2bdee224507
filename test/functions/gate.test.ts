import { ACTIONS, HOUR_MS, RATE_LIMITS } from '@jabstep/shared';
import { omitBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { executeAction } from '../../functions/src/api/gate';
import { getRateCounter } from '../../functions/src/platform/rateLimit';
import {
  createAccount,
  createPlayer,
  createPlayers,
  getRefusalReason,
  playConfirmedGame,
} from '../support/actions';
import { database, dumpDatabase, overwritePlayer } from '../support/database';

const SIGNED_OUT_CALLER = { account: null, ipAddress: '127.0.0.1' };
const ACTION_ENTRIES = Object.entries(ACTIONS);

async function dumpWithoutRateCounters() {
  return omitBy(await dumpDatabase(), (_data, path) => path.startsWith('rateCounters/'));
}

describe('every action', () => {
  const callers = {
    signedOut: {
      call: (action, input) => executeAction({ action, input }, SIGNED_OUT_CALLER, new Date()),
    },
  };
  let initialDump;

  beforeAll(async () => {
    [callers.player, callers.suspended, callers.deleted, callers.moderator] =
      await createPlayers(4);
    callers.withoutPlayer = await createAccount();
    await playConfirmedGame(callers.player, callers.moderator);
    await overwritePlayer(callers.suspended, { status: 'suspended' });
    await callers.deleted.call('deleteAccount');
    await database.doc(`moderators/${callers.moderator.id}`).set({ grantedAt: new Date() });
    initialDump = await dumpWithoutRateCounters();
  });

  test.each([
    ['signedOut', 'unauthenticated', ({ access }) => access !== 'public'],
    ['withoutPlayer', 'player_required', ({ access }) => access === 'player'],
    ['player', 'moderator_required', ({ access }) => access === 'moderator'],
    [
      'suspended',
      'suspended',
      ({ access }, name) => access !== 'public' && !['exportData', 'deleteAccount'].includes(name),
    ],
    [
      'deleted',
      'unauthenticated',
      ({ access, allowsSuspended }) => access !== 'public' && !allowsSuspended,
    ],
  ])(
    'refuses a %s caller who lacks access, with %s',
    async (callerName, expectedReason, isForbidden) => {
      for (const [name] of ACTION_ENTRIES.filter(([name, definition]) =>
        isForbidden(definition, name),
      )) {
        expect(await getRefusalReason(callers[callerName].call(name, {})), name).toBe(
          expectedReason,
        );
      }
      expect(await dumpWithoutRateCounters()).toEqual(initialDump);
    },
  );

  test('refuses malformed input without a crash or a change of data', async () => {
    const malformedValue = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom(
        '',
        ' ',
        '../players',
        'a/b',
        '__name__',
        '\ud800',
        'x'.repeat(5000),
        -1,
        0.5,
        1e308,
        { toString: 1 },
        [[]],
      ),
    );
    for (const [name, { input: schema }] of ACTION_ENTRIES) {
      const fieldArbitraries = Object.fromEntries(
        Object.keys(schema.fields).map((field) => [field, malformedValue]),
      );
      const inputs = [...fc.sample(fc.record(fieldArbitraries, { requiredKeys: [] }), 6), 'text'];
      for (const input of inputs) {
        // A generated input can be valid by chance.
        if (
          await schema.validate(input).then(
            () => true,
            () => false,
          )
        )
          continue;
        expect(
          await getRefusalReason(callers.moderator.call(name, input)),
          `${name} ${JSON.stringify(input)}`,
        ).toBe('invalid_input');
      }
    }
    expect(await dumpWithoutRateCounters()).toEqual(initialDump);
  });
});

test.each([null, 'logGame', { action: 'constructor' }, { action: ['logGame'] }])(
  'the request %j is an unknown action',
  async (request) => {
    expect(await getRefusalReason(executeAction(request, SIGNED_OUT_CALLER, new Date()))).toBe(
      'unknown_action',
    );
  },
);

test('input over the size limit is refused', async () => {
  const player = await createPlayer();
  expect(await getRefusalReason(player.call('searchPlayers', { query: 'x'.repeat(40_000) }))).toBe(
    'input_too_large',
  );
});

test('the read limit is counted per caller and per window', async () => {
  const { maxCalls, windowMs } = RATE_LIMITS.read;
  const consumeAt = (caller, timeMs) =>
    getRateCounter([caller], RATE_LIMITS.read, new Date(timeMs)).admitCall();
  for (let callIndex = 0; callIndex < maxCalls; callIndex++)
    expect(await consumeAt('first', 0)).toBe(true);
  expect([
    await consumeAt('first', 0),
    await consumeAt('second', 0),
    await consumeAt('first', windowMs),
  ]).toEqual([false, true, true]);
});

test('a burst of concurrent calls cannot exceed a limit', async () => {
  const counter = getRateCounter(['burst'], { maxCalls: 2, windowMs: HOUR_MS }, new Date());
  expect(await Promise.all([1, 2, 3].map(() => counter.admitCall()))).toEqual([true, true, false]);
});

test('calls that another instance stored count towards a limit', async () => {
  const counter = getRateCounter(['stored'], { maxCalls: 1, windowMs: HOUR_MS }, new Date());
  await counter.storeCall();
  expect(await counter.admitCall()).toBe(false);
});

test('a signed-out caller is refused past the rate limit, until the next window', async () => {
  const request = {
    action: 'reportCrash',
    input: { message: 'Crash', platform: 'ios', appVersion: '1' },
  };
  const reportAt = (timeMs) =>
    getRefusalReason(executeAction(request, SIGNED_OUT_CALLER, new Date(timeMs)));
  for (let callIndex = 0; callIndex < RATE_LIMITS.write.maxCalls; callIndex++)
    expect(await reportAt(0)).toBeNull();
  expect(await reportAt(0)).toBe('rate_limited');
  expect(await reportAt(HOUR_MS)).toBeNull();
});
