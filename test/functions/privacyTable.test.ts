import { beforeAll, describe, expect, test } from 'vitest';
import {
  addCourt,
  addHoursToNow,
  createFriendship,
  createGroup,
  createPlayer,
  createPlayers,
  createRun,
  getRefusalReason,
  playConfirmedGame,
} from '../support/actions';
import { isAllowed, setUpRules } from '../support/rules';

const LOCATION = { lat: 52.52, lng: 13.4 };
const OPEN_SETTINGS = { profileVis: 'everyone', locationVis: 'everyone', historyVis: 'everyone' };
const ROLES_BY_AUDIENCE = {
  everyone: ['self', 'friend', 'stranger'],
  friends: ['self', 'friend'],
  only_me: ['self'],
};

const connectAs = setUpRules();
const viewers = {};
const gameIdsByViewer = new Map();
let target, courtId, groupId, runId, tournamentId, thirdPartyGameId;

beforeAll(async () => {
  target = viewers.self = await createPlayer();
  for (const role of ['friend', 'stranger', 'blocker', 'blocked']) {
    viewers[role] = await createPlayer();
    gameIdsByViewer.set(viewers[role], await playConfirmedGame(viewers[role], target));
  }
  const host = await createPlayer();
  await host.call('setPrivacy', OPEN_SETTINGS);
  courtId = await addCourt(host, LOCATION);
  thirdPartyGameId = await playConfirmedGame(target, host, { courtId });
  groupId = await createGroup(host, Object.values(viewers));
  runId = await createRun(host, { courtId });
  await target.call('joinRun', { runId });
  for (const viewer of Object.values(viewers)) await viewer.call('setLocation', LOCATION);
  const schedule = {
    courtId,
    groupId,
    startsAt: addHoursToNow(2).toISOString(),
    startsOn: addHoursToNow(48).toISOString().slice(0, 10),
    timeZone: 'UTC',
  };
  tournamentId = (
    await host.call('createTournament', { ...schedule, name: 'League', format: 'round_robin' })
  ).id;
  for (const viewer of Object.values(viewers))
    await viewer.call('enterTournament', { tournamentId });
  await host.call('startTournament', { tournamentId });
  for (const viewer of gameIdsByViewer.keys())
    await viewer.call('createChallenge', { ...schedule, playerId: target.id });
  await createFriendship(target, viewers.friend);
  await viewers.blocker.call('blockPlayer', { playerId: target.id });
  await target.call('blockPlayer', { playerId: viewers.blocked.id });
});

async function findTarget(call, listName = 'players') {
  return (await call)[listName].find(({ id }) => id === target.id);
}

function containsTargetProfile(value) {
  if (typeof value !== 'object' || value === null) return false;
  return (
    (value.id === target.id && Boolean(value.profile)) ||
    Object.values(value).some(containsTargetProfile)
  );
}

async function readProfile(viewer) {
  const call = viewer.call('getProfile', { playerId: target.id });
  return (await getRefusalReason(call)) === 'player_unavailable' ? {} : call;
}

/**
 * Each probe returns a truthy value if it reveals the target's data. `settings` lists the settings
 * that must all admit the viewer. `isAboutOthers` marks reads that never include the viewer.
 */
const PROBES = [
  {
    name: 'tournament',
    settings: ['profileVis'],
    probe: async (viewer) =>
      containsTargetProfile(await viewer.call('getTournament', { tournamentId })),
  },
  {
    name: 'home',
    settings: ['profileVis'],
    isAboutOthers: true,
    probe: async (viewer) => containsTargetProfile(await viewer.call('getHome')),
  },
  {
    name: 'challenge',
    settings: ['profileVis'],
    isAboutOthers: true,
    probe: async (viewer) =>
      containsTargetProfile(await viewer.call('listRuns', { scope: 'mine' })),
  },
  {
    name: 'profile',
    settings: ['profileVis'],
    probe: async (viewer) => (await readProfile(viewer)).profile,
  },
  {
    name: 'badges',
    settings: ['profileVis'],
    probe: async (viewer) => (await readProfile(viewer)).badges,
  },
  {
    name: 'look-up',
    settings: ['profileVis'],
    probe: async (viewer) =>
      (await findTarget(viewer.call('lookUpNames', { playerIds: [target.id] }))).profile,
  },
  {
    name: 'search',
    settings: ['profileVis'],
    isAboutOthers: true,
    probe: async (viewer) =>
      (await findTarget(viewer.call('searchPlayers', { query: target.name })))?.profile,
  },
  {
    name: 'members',
    settings: ['profileVis'],
    probe: async (viewer) =>
      (await findTarget(viewer.call('listGroupMembers', { groupId })))?.profile,
  },
  {
    name: 'win chance',
    settings: ['profileVis'],
    probe: async (viewer) =>
      (await viewer.call('previewGame', { opponentId: target.id })).winChance,
  },
  {
    name: 'game explanation',
    settings: ['profileVis'],
    isAboutOthers: true,
    probe: async (viewer) =>
      (await viewer.call('explainGame', { gameId: gameIdsByViewer.get(viewer) })).opponentFigures,
  },
  {
    name: 'group ranking',
    settings: ['profileVis'],
    probe: (viewer) => findTarget(viewer.call('getRankings', { scope: 'group', scopeId: groupId })),
  },
  {
    name: 'record',
    settings: ['profileVis', 'historyVis'],
    probe: async (viewer) => (await readProfile(viewer)).record,
  },
  {
    name: 'recent games',
    settings: ['profileVis', 'historyVis'],
    probe: async (viewer) => (await readProfile(viewer)).recentGames,
  },
  {
    name: 'discover',
    settings: ['profileVis', 'locationVis'],
    isAboutOthers: true,
    probe: (viewer) => findTarget(viewer.call('discover', { ...LOCATION, radiusKm: 1 })),
  },
  {
    name: 'matchup distance',
    settings: ['profileVis', 'locationVis'],
    isAboutOthers: true,
    probe: async (viewer) => (await findTarget(viewer.call('listMatchups')))?.distanceKm === 0,
  },
  {
    name: 'run attendees',
    settings: ['profileVis', 'locationVis'],
    probe: (viewer) => findTarget(viewer.call('getRun', { runId }), 'attendees'),
  },
  {
    name: 'court ranking',
    settings: ['profileVis', 'locationVis'],
    probe: (viewer) => findTarget(viewer.call('getRankings', { scope: 'court', scopeId: courtId })),
  },
  {
    name: 'court in history',
    settings: ['profileVis', 'locationVis', 'historyVis'],
    probe: async (viewer) =>
      (await readProfile(viewer)).recentGames?.find(({ id }) => id === thirdPartyGameId).courtName,
  },
];

describe.each(Object.keys(OPEN_SETTINGS))('%s', (setting) => {
  describe.each(Object.keys(ROLES_BY_AUDIENCE))('set to %s', (audience) => {
    beforeAll(async () => {
      await target.call('setPrivacy', OPEN_SETTINGS);
      await target.call('setLocation', LOCATION);
      await target.call('setPrivacy', { [setting]: audience });
    });

    test.each(['self', 'friend', 'stranger', 'blocker', 'blocked'])(
      'actions reveal to %s exactly what the setting admits',
      async (role) => {
        const probes = PROBES.filter(({ isAboutOthers }) => !isAboutOthers || role !== 'self');
        const results = await Promise.all(probes.map(({ probe }) => probe(viewers[role])));
        const revealingProbes = probes.filter((_, index) => results[index]);
        const expectedProbes = probes.filter(({ settings }) =>
          ROLES_BY_AUDIENCE[settings.includes(setting) ? audience : 'everyone'].includes(role),
        );
        expect(revealingProbes.map(({ name }) => name)).toEqual(
          expectedProbes.map(({ name }) => name),
        );
      },
    );

    test('the rules admit only the player to their own document and games', async () => {
      for (const [role, viewer] of Object.entries(viewers)) {
        for (const path of [`players/${target.id}`, `games/${thirdPartyGameId}`]) {
          expect(await isAllowed(connectAs(viewer).doc(path).get()), `${role} reads ${path}`).toBe(
            role === 'self',
          );
        }
      }
    });
  });
});

test.each([
  ['discoverHomeCity', {}, { locationVis: 'friends' }, true],
  ['discoverHomeCity', {}, { locationVis: 'only_me' }, false],
  ['discoverHomeCity', { minRating: 0 }, { profileVis: 'friends' }, false],
  ['listMatchups', {}, { locationVis: 'friends' }, true],
  ['listMatchups', {}, { locationVis: 'only_me' }, false],
  ['listMatchups', {}, { profileVis: 'friends' }, false],
  ['getRankings', { scope: 'city' }, {}, true],
  ['getRankings', { scope: 'city' }, { profileVis: 'friends' }, false],
])('%s %o lists a stranger with %o: %s', async (action, input, settings, expected) => {
  await target.call('setPrivacy', { ...OPEN_SETTINGS, ...settings });
  expect(Boolean(await findTarget(viewers.stranger.call(action, input)))).toBe(expected);
});

test.each([
  ['friends', true],
  ['only_me', false],
])("a friend's list and ranking show a profile set to %s: %s", async (profileVis, expected) => {
  await target.call('setPrivacy', { profileVis });
  for (const action of ['listFriends', 'getRankings']) {
    expect(
      containsTargetProfile(await viewers.friend.call(action, { scope: 'friends' })),
      action,
    ).toBe(expected);
  }
});

test('a hidden profile keeps its name in search', async () => {
  await target.call('setPrivacy', { profileVis: 'only_me' });
  expect(await findTarget(viewers.stranger.call('searchPlayers', { query: target.name }))).toEqual({
    id: target.id,
    displayName: target.name,
    avatarUrl: null,
    isAvailable: true,
    profile: null,
  });
});

test("an opponent with a hidden history is anonymous in a third person's view", async () => {
  const [player, opponent, viewer] = await createPlayers(3);
  await playConfirmedGame(player, opponent);
  await opponent.call('setPrivacy', { historyVis: 'only_me' });
  const { recentGames } = await viewer.call('getProfile', { playerId: player.id });
  expect(recentGames).toMatchObject([{ opponentId: null, opponentName: 'Private player' }]);
});
