import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { GameQueue, isStalled } from './gameQueue';

const NETWORK_ERROR = new Error('internal [0]');
const SERVER_CRASH = new Error('INTERNAL [500]');
const LONGEST_BACKOFF_MS = 40_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createRefusal(reason) {
  return Object.assign(new Error(reason), { details: { reason } });
}

function createStorage(valuesByKey = new Map()) {
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}

async function startQueue(sendGame, storage = createStorage(), playerId = 'owner') {
  const queue = new GameQueue({ playerId, storage, sendGame });
  await queue.start();
  return queue;
}

async function enqueueGames(queue, ...clientIds) {
  for (const clientId of clientIds)
    await queue.enqueue({ clientId, reporterScore: 21, opponentScore: 15 }, 'Opponent');
  await vi.advanceTimersByTimeAsync(0);
}

function getSentIds(sendGame) {
  return sendGame.mock.calls.map(([input]) => input.clientId);
}

test('enqueue resolves while the send hangs', async () => {
  const queue = await startQueue(() => new Promise(() => {}));
  await enqueueGames(queue, 'first');
  expect(queue.store.getState()).toHaveLength(1);
});

test('a game that cannot be written to disk is not sent', async () => {
  const sendGame = vi.fn();
  const queue = await startQueue(sendGame, {
    ...createStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  });
  await expect(enqueueGames(queue, 'first')).rejects.toThrow('disk full');
  expect(sendGame).not.toHaveBeenCalled();
});

test('a queue stored in format version 1 is sent', async () => {
  const json =
    '{"version":1,"items":[{"input":{"clientId":"stored","opponentId":"b","reporterScore":21,"opponentScore":15,"endorsements":[]},"opponentName":"B","serverCrashCount":0,"refusalMessage":null}]}';
  const sendGame = vi.fn();
  await startQueue(sendGame, createStorage(new Map([['jabstep/gameQueue/owner', json]])));
  expect(getSentIds(sendGame)).toEqual(['stored']);
});

test("one account does not send another account's games", async () => {
  const storage = createStorage();
  await enqueueGames(await startQueue(vi.fn().mockRejectedValue(NETWORK_ERROR), storage), 'first');
  const sendGame = vi.fn();
  await startQueue(sendGame, storage, 'other');
  expect(sendGame).not.toHaveBeenCalled();
});

test('a refusal leaves a note with the reason and lets the next game through', async () => {
  const queue = await startQueue(
    vi.fn().mockRejectedValueOnce(createRefusal('player_unavailable')),
  );
  await enqueueGames(queue, 'refused', 'accepted');
  expect(queue.store.getState()).toMatchObject([
    {
      input: { clientId: 'refused', reporterScore: 21 },
      refusalMessage: 'That player is not available.',
    },
  ]);
});

test.each([NETWORK_ERROR, createRefusal('rate_limited'), createRefusal('unauthenticated')])(
  '%s holds back later games and is retried',
  async (error) => {
    const sendGame = vi.fn().mockRejectedValue(error);
    const queue = await startQueue(sendGame);
    await enqueueGames(queue, 'first', 'second');
    await vi.advanceTimersByTimeAsync(10 * LONGEST_BACKOFF_MS);
    expect(getSentIds(sendGame)).not.toContain('second');

    sendGame.mockReset();
    await vi.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);
    expect(getSentIds(sendGame)).toEqual(['first', 'second']);
  },
);

test('a game that crashes the server three times stalls and lets later games pass', async () => {
  const sendGame = vi.fn(({ clientId }) =>
    clientId === 'crashing' ? Promise.reject(SERVER_CRASH) : Promise.resolve(),
  );
  const queue = await startQueue(sendGame);
  await enqueueGames(queue, 'crashing', 'later');
  await vi.advanceTimersByTimeAsync(10 * LONGEST_BACKOFF_MS);
  expect(getSentIds(sendGame)).toEqual(['crashing', 'crashing', 'crashing', 'later']);
  expect(queue.store.getState().map(isStalled)).toEqual([true]);
});

test('twenty games arrive in order through lost requests, lost replies and restarts', async () => {
  const clientIds = Array.from({ length: 20 }, (_, index) => `game-${index}`);
  const faultsArbitrary = fc.array(fc.constantFrom('none', 'requestLost', 'replyLost'), {
    minLength: 20,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(faultsArbitrary, async (faults) => {
      const storage = createStorage();
      const remainingFaults = [...faults];
      const receivedIds = new Set();
      async function sendGame({ clientId }) {
        const fault = remainingFaults.shift() ?? 'none';
        if (fault !== 'requestLost') receivedIds.add(clientId);
        if (fault !== 'none') throw NETWORK_ERROR;
      }

      let queue = await startQueue(() => Promise.reject(NETWORK_ERROR), storage);
      await enqueueGames(queue, ...clientIds);
      while (queue.store.getState().length > 0) {
        queue.stop();
        queue = await startQueue(sendGame, storage);
      }
      expect([...receivedIds]).toEqual(clientIds);
    }),
  );
});
