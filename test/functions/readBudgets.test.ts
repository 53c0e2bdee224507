import { beforeAll, expect, test } from 'vitest';
import { SAMPLE_CITY } from '../../dev/sampleCity/setting';
import { createGroup, createPlayer, createRun, logGame } from '../support/actions';
import { seedBulkCity } from '../support/bulkCity';
import { countReads } from '../support/readCounter';

// Every collection is larger than the budgets, so an unbounded query would exceed them.
const CITY_SIZE = {
  seed: 1,
  playerCount: 600,
  courtCount: 210,
  gameCount: 42,
  friendCount: 50,
  memberCount: 110,
  messageCount: 0,
};

let subject, residents, groupId;

beforeAll(async () => {
  subject = await createPlayer({ homeCity: SAMPLE_CITY.name });
  groupId = await createGroup(subject);
  residents = await seedBulkCity(subject, groupId, CITY_SIZE);
  for (const [index, host] of residents.slice(0, 5).entries()) {
    await subject.call('joinRun', { runId: await createRun(host, { courtId: `court-${index}` }) });
  }
});

async function expectWithinBudget(budget, callAction) {
  const { readCount } = await countReads(callAction);
  expect(readCount).toBeLessThanOrEqual(budget);
}

test('the gate reads only the player and their block list', async () => {
  expect((await countReads(() => subject.call('lookUpNames'))).readCount).toBe(2);
});

test.each([
  ['getHome', {}, 20],
  ['searchPlayers', { query: 'res' }, 60],
  ['getRankings', { scope: 'city' }, 100],
  ['discover', { ...SAMPLE_CITY.center, radiusKm: 25 }, 200],
  ['discover', { ...SAMPLE_CITY.center, radiusKm: 25, friendsOnly: true }, 200],
  ['discoverHomeCity', {}, 200],
  ['listFriends', {}, 60],
])('%s %j reads at most %i documents', (action, input, budget) =>
  expectWithinBudget(budget, () => subject.call(action, input)),
);

test('the tiles of a polar Discover page leave room for 120 results', () =>
  expectWithinBudget(80, () => subject.call('discover', { lat: 85, lng: 0, radiusKm: 25 })));

test('a page of members reads at most 60 documents', () =>
  expectWithinBudget(60, () => subject.call('listGroupMembers', { groupId })));

test('a profile reads at most 40 documents', () =>
  expectWithinBudget(40, () => residents[0].call('getProfile', { playerId: subject.id })));

test('a confirmation with four endorsements reads at most 25 documents', async () => {
  const endorsements = ['handles', 'lockdown'];
  const gameId = await logGame(residents[0], subject, { endorsements, courtId: 'court-0' });
  await expectWithinBudget(25, () => subject.call('confirmGame', { gameId, endorsements }));
});
