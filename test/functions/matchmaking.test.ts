import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../functions/src/platform/transaction';
import { savePlayer } from '../../functions/src/players/store';
import {
  addHoursToNow,
  createFriendship,
  createPlayer,
  createPlayers,
  getIds,
  playConfirmedGame,
} from '../support/actions';
import { clearDatabase, database, readPlayer } from '../support/database';

beforeEach(clearDatabase);

async function createRatedPlayer(rating, ratedGameCount = 5) {
  const player = await createPlayer();
  await runTransaction((transaction) =>
    savePlayer(transaction, player.id, { rating, ratedGameCount }),
  );
  return player;
}

async function createSkilledPlayer(value, options = {}) {
  const player = await createPlayer(options);
  await database.doc(`skills/${player.id}`).update({ value });
  return player;
}

describe('rankings', () => {
  test('five rated games earn a place', async () => {
    const unranked = await createRatedPlayer(1500, 4);
    const ranked = await createRatedPlayer(1000);
    expect(await unranked.call('getRankings', { scope: 'city' })).toMatchObject({
      players: [{ id: ranked.id, rank: 1 }],
      ownPosition: null,
    });
  });

  test('a blocked player leaves a gap in the city ranking', async () => {
    const [blocked, viewer] = [await createRatedPlayer(1100), await createRatedPlayer(1000)];
    await viewer.call('blockPlayer', { playerId: blocked.id });
    expect(await viewer.call('getRankings', { scope: 'city' })).toMatchObject({
      players: [{ id: viewer.id, rank: 2 }],
      ownPosition: { rank: 2 },
    });
  });

  test('tied players share a rank across page boundaries', async () => {
    const viewer = await createRatedPlayer(1);
    const template = await readPlayer(viewer);
    const ratings = [...range(119).map((index) => 2000 - Math.floor(index / 7)), 1];
    await Promise.all(
      ratings
        .slice(0, -1)
        .map((rating, index) =>
          database.doc(`players/ranked-${index}`).set({ ...template, rating }),
        ),
    );

    const pages = [await viewer.call('getRankings', { scope: 'city' })];
    while (pages.at(-1).nextCursor)
      pages.push(
        await viewer.call('getRankings', { scope: 'city', cursor: pages.at(-1).nextCursor }),
      );
    expect(pages.flatMap((page) => page.players).map(({ rank }) => rank)).toEqual(
      ratings.map((rating) => ratings.indexOf(rating) + 1),
    );
  });

  test('the friends ranking gives the points to the next place', async () => {
    const [viewer, friend] = [await createRatedPlayer(1000), await createRatedPlayer(1030)];
    await createRatedPlayer(1010);
    await createFriendship(viewer, friend);
    expect((await viewer.call('getRankings', { scope: 'friends' })).ownPosition).toEqual({
      rank: 2,
      pointsToNextRank: 30,
    });
  });
});

describe('matchups', () => {
  test('are ordered by closeness of hidden skill', async () => {
    const viewer = await createPlayer();
    const [distant, closest, close] = [
      await createSkilledPlayer(1300),
      await createSkilledPlayer(990),
      await createSkilledPlayer(1060),
    ];
    expect(getIds((await viewer.call('listMatchups')).players)).toEqual([
      closest.id,
      close.id,
      distant.id,
    ]);
  });

  test('never send the hidden skill', async () => {
    const viewer = await createPlayer();
    await createSkilledPlayer(1190.848);
    const { players } = await viewer.call('listMatchups');
    expect(players[0].winChance % 5).toBe(0);
    expect(JSON.stringify(players)).not.toContain('1190.8');
  });

  test('leave out players who have been inactive for five weeks', async () => {
    await createPlayer({}, addHoursToNow(-35 * 24));
    expect((await (await createPlayer()).call('listMatchups')).players).toEqual([]);
  });

  test('include a player of another city only once they are visibly nearby', async () => {
    const [viewer, neighbor] = [
      await createPlayer(),
      await createPlayer({ homeCity: 'Elsewhere' }),
    ];
    for (const player of [viewer, neighbor])
      await player.call('setLocation', { lat: 52.52, lng: 13.4 });
    expect((await viewer.call('listMatchups')).players).toEqual([]);
    await neighbor.call('setPrivacy', { locationVis: 'everyone' });
    expect(getIds((await viewer.call('listMatchups')).players)).toEqual([neighbor.id]);
  });

  test('wins raise the win chance', async () => {
    const [winner, loser] = await createPlayers(2);
    for (let gameIndex = 0; gameIndex < 3; gameIndex++) await playConfirmedGame(winner, loser);
    expect((await winner.call('previewGame', { opponentId: loser.id })).winChance).toBeGreaterThan(
      50,
    );
  });
});
