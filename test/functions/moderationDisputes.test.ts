import { beforeAll, describe, expect, test } from 'vitest';
import {
  addHoursToNow,
  createPlayers,
  getRefusalReason,
  logGame,
  playConfirmedGame,
} from '../support/actions';
import { createDispute, createModerator, NOTE, readAuditEntries } from '../support/consoleActions';
import {
  overwritePlayer,
  readDocument,
  readGame,
  readNotificationKinds,
  readPlayer,
} from '../support/database';

let moderator;
beforeAll(async () => {
  moderator = await createModerator();
});

describe('a confirmed dispute', () => {
  let reporter, opponent, gameId;
  beforeAll(async () => {
    ({ reporter, opponent, gameId } = await createDispute());
    await moderator.decide('resolveDispute', { gameId, outcome: 'confirmed' });
  });

  test('is rated on the credibility before the penalty', async () => {
    expect(await readGame(gameId)).toMatchObject({ status: 'confirmed', ratingDeltaWinner: 16 });
    expect(await readPlayer(reporter)).toMatchObject({ rating: 1016, credibility: 51 });
  });

  test('costs the disputer 5 credibility after the +1 of the game', async () => {
    expect(await readPlayer(opponent)).toMatchObject({ rating: 984, credibility: 46 });
    expect(await readDocument(`ledger/${gameId}:${opponent.id}:penalty`)).toMatchObject({
      sequence: 1,
      credibilityBefore: 51,
      credibilityDelta: -5,
    });
  });

  test('is logged with who, what and why', async () => {
    expect(await readAuditEntries(gameId)).toMatchObject([
      { moderatorId: moderator.id, action: 'dispute_confirmed', note: NOTE },
    ]);
  });

  test('notifies both players', async () => {
    expect(await readNotificationKinds(reporter)).toContain('dispute_confirmed');
    expect(await readNotificationKinds(opponent)).toContain('dispute_confirmed');
  });

  test('shows the disputer the note and the penalty', async () => {
    expect((await opponent.call('listOwnRulings')).rulings).toMatchObject([
      { gameId, note: NOTE, credibilityDelta: -5, otherPlayer: { displayName: reporter.name } },
    ]);
  });
});

describe('resolveDispute', () => {
  test('costs the reporter 5 credibility if the game is cancelled', async () => {
    const { reporter, opponent, gameId } = await createDispute();
    await moderator.decide('resolveDispute', { gameId, outcome: 'cancelled' });
    expect(await readGame(gameId)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'moderator',
    });
    expect(await readPlayer(reporter)).toMatchObject({ rating: 1000, credibility: 45 });
    expect(await readPlayer(opponent)).toMatchObject({ rating: 1000, credibility: 50 });
  });

  test('costs the reporter nothing if the cancellation is no-fault', async () => {
    const { reporter, gameId } = await createDispute();
    await moderator.decide('resolveDispute', { gameId, outcome: 'cancelled', isNoFault: true });
    expect((await readGame(gameId)).status).toBe('cancelled');
    expect((await readPlayer(reporter)).credibility).toBe(50);
  });

  test.each([
    [100, 95],
    [2, 0],
  ])('takes a disputer from %i to %i credibility', async (credibility, expected) => {
    const { opponent, gameId } = await createDispute();
    await overwritePlayer(opponent, { credibility });
    await moderator.decide('resolveDispute', { gameId, outcome: 'confirmed' });
    expect((await readPlayer(opponent)).credibility).toBe(expected);
  });

  test('decides a dispute that is older than 72 hours', async () => {
    const { gameId } = await createDispute();
    const input = { gameId, outcome: 'confirmed', note: NOTE };
    await moderator.call('resolveDispute', input, addHoursToNow(100));
    expect((await readGame(gameId)).status).toBe('confirmed');
  });

  test('applies one of two concurrent rulings', async () => {
    const { reporter, opponent, gameId } = await createDispute();
    const otherModerator = await createModerator();
    const reasons = await Promise.all([
      getRefusalReason(moderator.decide('resolveDispute', { gameId, outcome: 'confirmed' })),
      getRefusalReason(otherModerator.decide('resolveDispute', { gameId, outcome: 'cancelled' })),
    ]);
    expect(new Set(reasons)).toEqual(new Set([null, 'case_closed']));
    expect(await readAuditEntries(gameId)).toHaveLength(1);
    const credibilities = [
      (await readPlayer(reporter)).credibility,
      (await readPlayer(opponent)).credibility,
    ];
    expect(credibilities).toEqual(reasons[0] === null ? [51, 46] : [45, 50]);
  });

  test('refuses a game that nobody disputed', async () => {
    const gameId = await logGame(...(await createPlayers(2)));
    const ruling = moderator.decide('resolveDispute', { gameId, outcome: 'confirmed' });
    expect(await getRefusalReason(ruling)).toBe('case_not_found');
  });

  test('refuses a blank note', async () => {
    const input = { gameId: 'any', outcome: 'confirmed', note: ' ' };
    await expect(moderator.call('resolveDispute', input)).rejects.toThrow('Write a note');
  });
});

describe('reversed games', () => {
  let winner, loser, gameIds, gameBefore, entryBefore;
  beforeAll(async () => {
    [winner, loser] = await createPlayers(2);
    gameIds = [await playConfirmedGame(winner, loser), await playConfirmedGame(winner, loser)];
    gameBefore = await readGame(gameIds[0]);
    entryBefore = await readDocument(`ledger/${gameIds[0]}:${winner.id}:game`);
    await moderator.decide('reverseGames', { gameIds: [...gameIds, gameIds[0]] });
  });

  test('restore both ratings and keep the record and credibility', async () => {
    expect(await readPlayer(winner)).toMatchObject({ rating: 1000, wins: 2, credibility: 52 });
    expect(await readPlayer(loser)).toMatchObject({ rating: 1000, losses: 2, credibility: 52 });
  });

  test('restore both hidden skills', async () => {
    expect((await readDocument(`skills/${winner.id}`)).value).toBeCloseTo(1000);
    expect((await readDocument(`skills/${loser.id}`)).value).toBeCloseTo(1000);
  });

  test('keep the game and its ledger entry unchanged', async () => {
    expect(await readGame(gameIds[0])).toEqual(gameBefore);
    expect(await readDocument(`ledger/${entryBefore.id}`)).toEqual(entryBefore);
  });

  test('notify both players', async () => {
    expect(await readNotificationKinds(winner)).toContain('rating_reversed');
    expect(await readNotificationKinds(loser)).toContain('rating_reversed');
  });

  test('read as reversed to players and moderators', async () => {
    expect((await loser.call('explainGame', { gameId: gameIds[0] })).isReversed).toBe(true);
    const { games } = await moderator.call('listGamesForReview', { playerId: winner.id });
    expect(games).toMatchObject([{ isReversed: true }, { isReversed: true }]);
  });
});

describe('reverseGames', () => {
  test('reverses nothing if one of the games is already reversed', async () => {
    const [winner, loser] = await createPlayers(2);
    const reversedId = await playConfirmedGame(winner, loser);
    await moderator.decide('reverseGames', { gameIds: [reversedId] });
    const gameIds = [await playConfirmedGame(winner, loser), reversedId];
    expect(await getRefusalReason(moderator.decide('reverseGames', { gameIds }))).toBe(
      'case_closed',
    );
    expect((await readPlayer(winner)).rating).toBe(1016);
  });

  test('stores 0 instead of −0 for a win that gained nothing', async () => {
    const [winner, loser] = await createPlayers(2);
    await overwritePlayer(winner, { rating: 1700, ratedGameCount: 20 });
    const gameId = await playConfirmedGame(winner, loser);
    await moderator.decide('reverseGames', { gameIds: [gameId] });
    expect((await readDocument(`ledger/${gameId}:${winner.id}:reversal`)).ratingDelta).toBe(0);
  });

  test('refuses a pending game', async () => {
    const gameIds = [await logGame(...(await createPlayers(2)))];
    expect(await getRefusalReason(moderator.decide('reverseGames', { gameIds }))).toBe(
      'game_not_reversible',
    );
  });

  test('refuses an unrated game', async () => {
    const pair = await createPlayers(2);
    for (let index = 0; index < 3; index++) await playConfirmedGame(...pair);
    const gameIds = [await playConfirmedGame(...pair)];
    expect(await getRefusalReason(moderator.decide('reverseGames', { gameIds }))).toBe(
      'game_not_reversible',
    );
  });
});
