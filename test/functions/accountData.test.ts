import sharp from 'sharp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { resumeAccountDeletions } from '../../functions/src/account/deletion';
import { findUser } from '../../functions/src/account/users';
import { executeAction } from '../../functions/src/api/gate';
import { sendGameReminders } from '../../functions/src/games/reminders';
import { groupAccountData } from '../../functions/src/groups/accountData';
import {
  addCourt,
  addHoursToNow,
  createFriendship,
  createGroup,
  createPlayer,
  createPlayers,
  createRun,
  getRefusalReason,
  logGame,
  playConfirmedGame,
  runJob,
} from '../support/actions';
import { createDispute, createModerator } from '../support/consoleActions';
import {
  clearDatabase,
  dumpDatabase,
  overwritePlayer,
  readDocument,
  readGame,
  readPlayer,
} from '../support/database';

beforeEach(clearDatabase);
afterEach(() => vi.restoreAllMocks());

/** Creates a player who has used every feature, and lists the strings that identify them. */
async function createActivePlayer() {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const player = await createPlayer({
    displayName: 'Zyzzyva Qux',
    homeCity: 'Xanadu',
    avatarBase64: photo.toString('base64'),
  });
  const [friend, blocker] = await createPlayers(2);
  const courtId = await addCourt(friend);
  await player.call('setLocation', { lat: 35.6812, lng: 139.7671 });
  await createFriendship(player, friend);
  await blocker.call('blockPlayer', { playerId: player.id });
  await playConfirmedGame(friend, player, { courtId, endorsements: ['handles'] });
  const pendingGameId = await logGame(player, friend, {}, addHoursToNow(-25));
  const groupId = await createGroup(player, [friend]);
  await player.call('sendMessage', { groupId, clientId: 'first', text: 'My secret spot' });
  const hostedRunId = await createRun(player, { courtId });
  const joinedRunId = await createRun(friend, { courtId });
  await player.call('joinRun', { runId: joinedRunId });
  await player.call('reportPlayer', { playerId: friend.id, reason: 'other' });
  await player.call('requestPasswordReset', { email: player.email });
  await runJob(sendGameReminders);

  const { avatarUrl, gridCellId, lastLng } = await readPlayer(player);
  const identifiers = [
    'zyzzyva',
    'xanadu',
    'secret spot',
    player.email,
    avatarUrl.split('/').at(-1),
    gridCellId,
    String(lastLng),
  ];
  return { player, friend, blocker, identifiers, pendingGameId, groupId, hostedRunId, joinedRunId };
}

async function findStoredIdentifiers(identifiers) {
  const dump = JSON.stringify(await dumpDatabase()).toLowerCase();
  return identifiers.filter((identifier) => dump.includes(identifier));
}

test('after deletion no document holds the name, e-mail, avatar, location or chat text', async () => {
  const { player, identifiers } = await createActivePlayer();
  expect(await findStoredIdentifiers(identifiers)).toEqual(identifiers);
  await player.call('deleteAccount');
  expect(await findStoredIdentifiers(identifiers)).toEqual([]);
});

test('deletion winds up what the player shared with others', async () => {
  const { player, friend, pendingGameId, groupId, hostedRunId, joinedRunId } =
    await createActivePlayer();
  await player.call('deleteAccount');
  expect((await friend.call('getProfile', { playerId: friend.id })).recentGames).toMatchObject([
    { opponentName: 'Former player' },
  ]);
  expect((await readGame(pendingGameId)).status).toBe('cancelled');
  expect((await readPlayer(friend)).friendIds).toEqual([]);
  expect(await friend.call('getGroup', { groupId })).toMatchObject({
    role: 'admin',
    memberCount: 1,
  });
  expect((await readDocument(`runs/${hostedRunId}`)).status).toBe('cancelled');
  expect((await readDocument(`runs/${joinedRunId}`)).attendeeIds).toEqual([friend.id]);
});

test.each(['before', 'after'])(
  'a dispute decided %s the deletion keeps no reason',
  async (order) => {
    const { reporter, gameId } = await createDispute();
    const moderator = await createModerator();
    const steps = [
      () => moderator.decide('resolveDispute', { gameId, outcome: 'confirmed' }),
      () => reporter.call('deleteAccount'),
    ];
    for (const performStep of order === 'before' ? steps : steps.reverse()) await performStep();
    expect((await readGame(gameId)).disputeReason).toBeNull();
  },
);

test('deletion frees the name and the e-mail address', async () => {
  const player = await createPlayer();
  await player.call('deleteAccount');
  expect(
    await getRefusalReason(createPlayer({ displayName: player.name, email: player.email })),
  ).toBeNull();
});

test('a deletion that fails half-way is finished by the scheduled job', async () => {
  const { player, identifiers } = await createActivePlayer();
  vi.spyOn(groupAccountData, 'deleteData').mockRejectedValueOnce(new Error('injected failure'));
  await expect(player.call('deleteAccount')).rejects.toThrow('injected failure');
  await runJob(resumeAccountDeletions, addHoursToNow(1));
  expect(await findStoredIdentifiers(identifiers)).toEqual([]);
  expect(await findUser({ uid: player.id })).toBeUndefined();
});

test('deletion needs a recent sign-in', async () => {
  const caller = {
    account: { uid: (await createPlayer()).id, signedInAt: addHoursToNow(-0.1) },
    ipAddress: '',
  };
  expect(
    await getRefusalReason(executeAction({ action: 'deleteAccount' }, caller, new Date())),
  ).toBe('recent_sign_in_required');
});

test.each(['exportData', 'deleteAccount'])('a suspended player can call %s', async (action) => {
  const player = await createPlayer();
  await overwritePlayer(player, { status: 'suspended' });
  expect(await getRefusalReason(player.call(action))).toBeNull();
});

test("the export holds the player's data from every feature", async () => {
  const { player } = await createActivePlayer();
  expect(await player.call('exportData')).toMatchObject({
    login: { email: player.email },
    player: { displayName: player.name, rating: 984 },
    avatarJpegBase64: expect.any(String),
    games: [{ status: 'confirmed' }, { status: 'pending' }],
    badges: [{ badgeKey: 'handles' }],
    ledger: [{ ratingDelta: -16 }],
    friendships: [{ status: 'accepted' }],
    groupMemberships: [{ role: 'admin' }],
    messages: [{ text: 'My secret spot' }],
    runs: [{}, {}],
    reportsFiled: [{ reason: 'other' }],
  });
});

test("the export reveals neither who blocked the player nor an opponent's figures", async () => {
  const { player, blocker } = await createActivePlayer();
  const json = JSON.stringify(await player.call('exportData'));
  expect(json).not.toContain(blocker.id);
  expect(json).not.toContain('"opponent":');
});
