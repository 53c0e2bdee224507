import { calculateDistanceKm, KM_PER_DEGREE, snapToGrid } from '@jabstep/shared';
import { range, sortBy } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createRandom } from '../../dev/random';
import { saveCourt } from '../../functions/src/courts/store';
import { runTransaction } from '../../functions/src/platform/transaction';
import { saveLocation } from '../../functions/src/players/location';
import { buildNewPlayer, players as playerCollection } from '../../functions/src/players/store';
import { addCourt, createPlayer, getIds } from '../support/actions';
import { clearDatabase, database, overwritePlayer } from '../support/database';

const AUDIENCES = ['everyone', 'everyone', 'everyone', 'friends'];

beforeEach(clearDatabase);

function drawLocation(random, center) {
  const spanDegrees = (random.drawItem([1, 6, 28]) / KM_PER_DEGREE) * 2;
  const lng =
    center.lng +
    ((random.drawFraction() - 0.5) * spanDegrees) / Math.cos((center.lat * Math.PI) / 180);
  return {
    lat: center.lat + (random.drawFraction() - 0.5) * spanDegrees,
    lng: ((lng + 540) % 360) - 180,
  };
}

/** Writes 260 players, 110 of them in one grid cell, and 50 courts. */
async function seedArea(random, center, viewer, friendShare) {
  const crowdedLocation = drawLocation(random, center);
  const players = range(260).map((index) => ({
    ...buildNewPlayer(
      {
        id: `player-${index}`,
        displayName: `Player ${index}`,
        avatarUrl: null,
        position: 'C',
        playstyle: 'defender',
        homeCity: 'Testville',
        termsAcceptedAt: null,
      },
      new Date(),
    ),
    rating: random.drawInteger(800, 1300),
    profileVis: random.drawItem(AUDIENCES),
    locationVis: random.drawItem(AUDIENCES),
    friendIds: random.drawFraction() < friendShare ? [viewer.id] : [],
    isBlocked: random.drawFraction() < 0.1,
    location: index < 110 ? crowdedLocation : drawLocation(random, center),
  }));
  const courts = range(50).map((index) => ({
    id: `court-${index}`,
    name: 'Court',
    city: 'Testville',
    ...drawLocation(random, center),
  }));
  await runTransaction(async (transaction) => {
    for (const player of players) {
      transaction.set(playerCollection.doc(player.id), player);
      transaction.set(database.doc(`skills/${player.id}`), { value: 1000 });
      await saveLocation(transaction, player.id, player.location, new Date());
    }
    await transaction.prefetch(courts.map(({ id }) => database.doc(`courts/${id}`)));
    for (const court of courts) await saveCourt(transaction, court);
  });
  await overwritePlayer(viewer, {
    friendIds: getIds(players.filter(({ friendIds }) => friendIds.length > 0)),
  });
  await database
    .doc(`blockLists/${viewer.id}`)
    .set({ playerIds: getIds(players.filter(({ isBlocked }) => isBlocked)) });
  return { players, courts };
}

function findByBruteForce(area, input) {
  const { radiusKm, minRating = 0, maxRating = Infinity, friendsOnly } = input;
  function sortWithinRadius(items, getLocation) {
    const measuredItems = items.map((item) => ({
      id: item.id,
      distanceKm: calculateDistanceKm(snapToGrid(input), getLocation(item)),
    }));
    return sortBy(
      measuredItems.filter(({ distanceKm }) => distanceKm <= radiusKm),
      ['distanceKm'],
    );
  }
  const visiblePlayers = area.players.filter(
    ({ isBlocked, friendIds, profileVis, locationVis, rating }) => {
      const isPublic = profileVis === 'everyone' && locationVis === 'everyone';
      return (
        !isBlocked &&
        (friendIds.length > 0 || (isPublic && !friendsOnly)) &&
        rating >= minRating &&
        rating <= maxRating
      );
    },
  );
  return {
    players: sortWithinRadius(visiblePlayers, ({ location }) => snapToGrid(location)),
    courts: sortWithinRadius(area.courts, (court) => court),
  };
}

async function readAllPages(viewer, input) {
  const pages = [await viewer.call('discover', input)];
  while (pages.at(-1).nextCursor)
    pages.push(await viewer.call('discover', { ...input, cursor: pages.at(-1).nextCursor }));
  return {
    players: pages.flatMap((page) => page.players),
    courts: pages.flatMap((page) => page.courts),
  };
}

test.each([
  { region: 'a mid latitude', seed: 1, center: { lat: 40.7, lng: -74 }, friendShare: 0.1 },
  {
    region: 'the corner of four geohash quadrants',
    seed: 2,
    center: { lat: 0, lng: 0 },
    friendShare: 0.4,
  },
  { region: 'a high latitude', seed: 3, center: { lat: 82.5, lng: -62.3 }, friendShare: 0.1 },
  { region: 'the antimeridian', seed: 4, center: { lat: -16.8, lng: 179.99 }, friendShare: 0.4 },
])('all pages match a brute-force search at $region', async ({ seed, center, friendShare }) => {
  const random = createRandom(seed);
  const viewer = await createPlayer();
  const area = await seedArea(random, center, viewer, friendShare);
  const inputs = [
    { ...center, radiusKm: 1 },
    { ...center, radiusKm: 5, minRating: 950, maxRating: 1150 },
    { ...center, radiusKm: 10, friendsOnly: true },
    { ...drawLocation(random, center), radiusKm: 25 },
  ];
  for (const input of inputs) {
    const actual = await readAllPages(viewer, input);
    const expected = findByBruteForce(area, input);
    for (const list of ['players', 'courts']) {
      expect(expected[list].length).toBeGreaterThan(0);
      expect(actual[list].map(({ distanceKm }) => distanceKm)).toEqual(
        expected[list].map(({ distanceKm }) => distanceKm),
      );
      expect(getIds(actual[list]).sort()).toEqual(getIds(expected[list]).sort());
    }
  }
});

test('a player who moves is found only at the new position', async () => {
  const [viewer, player] = [await createPlayer(), await createPlayer()];
  const [oldLocation, newLocation] = [
    { lat: 52.5, lng: 13.4 },
    { lat: 48.1, lng: 11.6 },
  ];
  await player.call('setPrivacy', { locationVis: 'everyone' });
  await player.call('setLocation', oldLocation);
  await player.call('setLocation', newLocation);
  expect((await viewer.call('discover', { ...oldLocation, radiusKm: 25 })).players).toEqual([]);
  expect(getIds((await viewer.call('discover', { ...newLocation, radiusKm: 1 })).players)).toEqual([
    player.id,
  ]);
});

test('a cursor does not reveal the player on whom the page ended', async () => {
  const viewer = await createPlayer();
  await seedArea(createRandom(5), { lat: 40.7, lng: -74 }, viewer, 0);
  const { nextCursor } = await viewer.call('discoverHomeCity');
  expect(Buffer.from(nextCursor, 'base64url').toString()).not.toContain('player-');
});

test('a page says when only courts remain', async () => {
  const player = await createPlayer();
  const location = { lat: 52.52, lng: 13.4 };
  for (let index = 0; index < 21; index++) await addCourt(player, location);
  expect((await player.call('discover', { ...location, radiusKm: 1 })).hasMore).toEqual({
    players: false,
    courts: true,
  });
});

test('court search lists matches in the home city first', async () => {
  const player = await createPlayer();
  const distantId = await addCourt(player, { name: 'A Cage', city: 'Elsewhere' });
  const localId = await addCourt(player, { name: 'The Cage' });
  expect(getIds((await player.call('findCourts', { query: 'cage' })).courts)).toEqual([
    localId,
    distantId,
  ]);
});
