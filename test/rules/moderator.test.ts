import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';
import { setModeratorRole } from '../../functions/src/moderation/moderators';
import { createPlayer } from '../support/actions';
import { createDispute, createModerator, fileReport, postMessage } from '../support/consoleActions';
import { isAllowed, setUpRules } from '../support/rules';

const connectAs = setUpRules();

let moderator, playingModerator, suspendedModerator, player, gameId, reportId;
beforeAll(async () => {
  const dispute = await createDispute();
  ({ reporter: player, gameId } = dispute);
  reportId = await fileReport(dispute.opponent, player);
  moderator = await createModerator();
  playingModerator = await createModerator(await createPlayer());
  suspendedModerator = await createModerator(await createPlayer());
  await moderator.decide('suspendPlayer', { playerId: suspendedModerator.id });
});

function canList(actor, path, constraints = []) {
  return isAllowed(getDocs(query(collection(connectAs(actor), path), ...constraints)));
}

function canGet(actor, path) {
  return isAllowed(getDoc(doc(connectAs(actor), path)));
}

describe.each([
  ['games', [where('status', '==', 'disputed')]],
  ['holdReviews', []],
  ['signals', []],
])('the queue in %s', (path, constraints) => {
  test('is readable by a moderator, with or without a player', async () => {
    expect(await canList(moderator, path, constraints)).toBe(true);
    expect(await canList(playingModerator, path, constraints)).toBe(true);
  });

  test('is closed to a visitor, a player and a suspended moderator', async () => {
    for (const actor of [null, player, suspendedModerator])
      expect(await canList(actor, path, constraints)).toBe(false);
  });
});

test('a revocation applies to a token that was issued earlier', async () => {
  const formerModerator = await createModerator();
  expect(await canList(formerModerator, 'signals')).toBe(true);
  await setModeratorRole(formerModerator.id, false, new Date());
  expect(await canList(formerModerator, 'signals')).toBe(false);
});

test('a suspension applies to a token that was issued earlier', async () => {
  const member = await createPlayer();
  const { groupId } = await postMessage(member, [], 'Hello.');
  expect(await canList(member, `groups/${groupId}/messages`)).toBe(true);
  await moderator.decide('suspendPlayer', { playerId: member.id });
  expect(await canList(member, `groups/${groupId}/messages`)).toBe(false);
});

test('an account reads only its own role', async () => {
  expect(await canGet(player, `moderators/${player.id}`)).toBe(true);
  expect(await canGet(player, `moderators/${moderator.id}`)).toBe(false);
});

test('a player cannot read a report about them', async () => {
  expect(await canGet(player, `reports/${reportId}`)).toBe(false);
});

test.each(['games', 'players', 'moderators', 'auditLog', 'rulings', 'ledger', 'crashReports'])(
  'neither a player nor a moderator can list all of %s',
  async (path) => {
    expect(await canList(player, path)).toBe(false);
    expect(await canList(moderator, path)).toBe(false);
  },
);

test.each([
  ['player', () => player],
  ['moderator', () => moderator],
])('a %s cannot write roles, cases or records', async (_role, getActor) => {
  const paths = [
    `moderators/${player.id}`,
    `players/${player.id}`,
    `holdReviews/${player.id}`,
    `games/${gameId}`,
    `reports/${reportId}`,
    'signals/new',
    'auditLog/new',
    'rulings/new',
  ];
  for (const path of paths) {
    const reference = doc(connectAs(getActor()), path);
    expect(await isAllowed(setDoc(reference, { status: 'open' }, { merge: true })), path).toBe(
      false,
    );
    expect(await isAllowed(deleteDoc(reference)), path).toBe(false);
  }
});

test('only a moderator lists reports, and only those about other players', async () => {
  const listAs = (actor) => canList(actor, 'reports', [where('targetPlayerId', '!=', actor.id)]);
  expect([await listAs(moderator), await listAs(player), await listAs(suspendedModerator)]).toEqual(
    [true, false, false],
  );
});

test('a moderator cannot read a report about themselves', async () => {
  const path = `reports/${await fileReport(player, playingModerator)}`;
  expect([await canGet(moderator, path), await canGet(playingModerator, path)]).toEqual([
    true,
    false,
  ]);
});
