import { NOTIFICATION_CATEGORY_LABELS } from '@jabstep/shared';
import { beforeAll, describe, expect, test } from 'vitest';
import { createGroup, createPlayer, createPlayers, createRun, logGame } from '../support/actions';
import { overwritePlayer } from '../support/database';
import { isAllowed, setUpRules } from '../support/rules';

const connectAs = setUpRules();
let owner, opponent, stranger;

beforeAll(async () => {
  [owner, opponent, stranger] = await createPlayers(3);
  await logGame(owner, opponent);
});

test.each([
  { rating: 3000 },
  { credibility: 100 },
  { role: 'moderator' },
  { plan: 'pro' },
  { groupIds: ['any'] },
])('an owner cannot write %o to their player', async (fields) => {
  expect(await isAllowed(connectAs(owner).doc(`players/${owner.id}`).update(fields))).toBe(false);
});

describe('games', () => {
  test.each([
    ['playerIds', 'array-contains'],
    ['opponentId', '=='],
    ['reporterId', '=='],
  ])("a query on %s is allowed only for one's own id", async (field, operator) => {
    const queryAs = (actor) =>
      isAllowed(connectAs(actor).collection('games').where(field, operator, owner.id).get());
    expect([await queryAs(owner), await queryAs(stranger), await queryAs(null)]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('a signed-in user can wait for a game that has not arrived', async () => {
    const readAs = (actor) => isAllowed(connectAs(actor).doc('games/queued').get());
    expect([await readAs(stranger), await readAs(null)]).toEqual([true, false]);
  });
});

describe('preferences', () => {
  test.each([
    ['', { mutedCategories: Object.keys(NOTIFICATION_CATEGORY_LABELS) }],
    ['/readMarks/inbox', { readAt: new Date() }],
  ])('only the owner can write preferences/{uid}%s', async (pathSuffix, fields) => {
    const writeAs = (actor) =>
      isAllowed(connectAs(actor).doc(`preferences/${owner.id}${pathSuffix}`).set(fields));
    expect([await writeAs(owner), await writeAs(stranger), await writeAs(null)]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test.each([
    ['', { mutedCategories: [], plan: 'pro' }],
    ['', { mutedCategories: ['unknown'] }],
    ['', { mutedCategories: 'games' }],
    ['', { mutedCategories: Array(9).fill('games') }],
    ['/readMarks/inbox', { readAt: 'yesterday' }],
    ['/readMarks/inbox', { readAt: new Date(0), role: 'admin' }],
    ['/readMarks/foreign-group', { readAt: new Date(0) }],
  ])('the owner cannot write preferences/{uid}%s as %j', async (pathSuffix, fields) => {
    expect(
      await isAllowed(connectAs(owner).doc(`preferences/${owner.id}${pathSuffix}`).set(fields)),
    ).toBe(false);
  });
});

describe('groups', () => {
  const canReadChat = (actor, groupId) =>
    isAllowed(connectAs(actor).collection(`groups/${groupId}/messages`).get());

  test('only members read the chat, even in an open group', async () => {
    const groupId = await createGroup(owner);
    expect([
      await canReadChat(owner, groupId),
      await canReadChat(stranger, groupId),
      await canReadChat(null, groupId),
    ]).toEqual([true, false, false]);
  });

  test('a removed member loses the chat', async () => {
    const groupId = await createGroup(owner, [opponent]);
    await owner.call('removeGroupMember', { groupId, playerId: opponent.id });
    expect(await canReadChat(opponent, groupId)).toBe(false);
  });

  test('a suspended member loses the chat', async () => {
    const member = await createPlayer();
    const groupId = await createGroup(owner, [member]);
    await overwritePlayer(member, { status: 'suspended' });
    expect(await canReadChat(member, groupId)).toBe(false);
  });

  test.each([
    ['open', true],
    ['invite', false],
  ])("an outsider reads the headcount of an %s group's run: %s", async (visibility, expected) => {
    const runId = await createRun(owner, { groupId: await createGroup(owner, [], { visibility }) });
    const readAs = (actor) => isAllowed(connectAs(actor).doc(`runHeadcounts/${runId}`).get());
    expect([await readAs(owner), await readAs(stranger)]).toEqual([true, expected]);
  });
});
