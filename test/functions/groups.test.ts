import { describe, expect, test } from 'vitest';
import {
  addHoursToNow,
  createGroup,
  createPlayers,
  createRun,
  getIds,
  getRefusalReason,
} from '../support/actions';
import { createModerator } from '../support/consoleActions';
import { readCollection, readDocument } from '../support/database';

async function createInviteGroup() {
  const [admin, member, outsider] = await createPlayers(3);
  const groupId = await createGroup(admin, [member], { visibility: 'invite' });
  const { code } = await admin.call('getGroupInvite', { groupId });
  return { admin, member, outsider, groupId, code };
}

describe('invites', () => {
  test('a code works in lower case, with a dash and spaces', async () => {
    const { outsider, groupId, code } = await createInviteGroup();
    await outsider.call('joinGroup', {
      groupId,
      code: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
    });
    expect(await outsider.call('getGroup', { groupId })).toMatchObject({
      role: 'member',
      memberCount: 3,
    });
  });

  test('an expired code is refused', async () => {
    const { outsider, groupId, code } = await createInviteGroup();
    expect(
      await getRefusalReason(outsider.call('joinGroup', { groupId, code }, addHoursToNow(7 * 24))),
    ).toBe('invite_invalid');
  });

  test('a revoked code is refused', async () => {
    const { admin, outsider, groupId, code } = await createInviteGroup();
    await admin.call('revokeGroupInvites', { groupId });
    expect(await getRefusalReason(outsider.call('joinGroup', { groupId, code }))).toBe(
      'invite_invalid',
    );
  });

  test("another group's code is refused", async () => {
    const { outsider, groupId } = await createInviteGroup();
    const { code } = await outsider.call('getGroupInvite', {
      groupId: await createGroup(outsider),
    });
    expect(await getRefusalReason(outsider.call('joinGroup', { groupId, code }))).toBe(
      'invite_invalid',
    );
  });
});

describe('access', () => {
  test('an outsider can neither see nor write to an invite group', async () => {
    const { outsider, groupId } = await createInviteGroup();
    const input = { groupId, scope: 'group', scopeId: groupId, clientId: 'first', text: 'Hello' };
    for (const action of [
      'getGroup',
      'listGroupMembers',
      'listRuns',
      'getRankings',
      'getGroupInvite',
      'sendMessage',
      'joinGroup',
    ]) {
      expect(await getRefusalReason(outsider.call(action, input)), action).toMatch(
        /group_not_found|member_only|invite_invalid/,
      );
    }
  });

  test('a member cannot use admin actions, such as promoting themselves', async () => {
    const { admin, member, groupId } = await createInviteGroup();
    const input = {
      groupId,
      playerId: member.id,
      role: 'admin',
      name: 'Taken Over',
      type: 'gym',
      visibility: 'open',
    };
    for (const action of [
      'setGroupRole',
      'updateGroup',
      'getGroupInvite',
      'revokeGroupInvites',
      'listGroupBans',
      'liftGroupBan',
    ]) {
      expect(await getRefusalReason(member.call(action, input)), action).toBe('admin_only');
    }
    expect(
      await getRefusalReason(member.call('removeGroupMember', { groupId, playerId: admin.id })),
    ).toBe('admin_only');
  });

  test('search finds open groups only', async () => {
    const [player] = await createPlayers(1);
    const openGroupId = await createGroup(player, [], { name: 'Zürich Open' });
    await createGroup(player, [], { name: 'Zürich Closed', visibility: 'invite' });
    expect(getIds((await player.call('searchGroups', { query: 'zur' })).groups)).toEqual([
      openGroupId,
    ]);
  });

  test('closing a group takes non-members off its runs', async () => {
    const [admin, outsider] = await createPlayers(2);
    const groupId = await createGroup(admin);
    const runId = await createRun(admin, { groupId });
    await outsider.call('joinRun', { runId });
    await admin.call('updateGroup', {
      groupId,
      name: 'Closed',
      type: 'crew',
      visibility: 'invite',
    });
    expect((await admin.call('getRun', { runId })).headcount).toBe(1);
  });
});

describe('membership', () => {
  test('a banned player cannot rejoin until the ban is lifted', async () => {
    const { admin, member, groupId, code } = await createInviteGroup();
    await admin.call('removeGroupMember', { groupId, playerId: member.id, isBanned: true });
    expect(await getRefusalReason(member.call('joinGroup', { groupId, code }))).toBe('banned');
    await admin.call('liftGroupBan', { groupId, playerId: member.id });
    expect(await getRefusalReason(member.call('joinGroup', { groupId, code }))).toBeNull();
  });

  test('the longest-standing member succeeds the last admin', async () => {
    const [admin, earlierMember, laterMember] = await createPlayers(3);
    const groupId = await createGroup(admin, [earlierMember, laterMember]);
    await admin.call('leaveGroup', { groupId });
    expect((await laterMember.call('listGroupMembers', { groupId })).players).toMatchObject([
      { id: earlierMember.id, role: 'admin' },
      { id: laterMember.id, role: 'member' },
    ]);
  });

  test('suspending the only admin promotes the longest-standing active member', async () => {
    const [admin, suspendedMember, activeMember] = await createPlayers(3);
    const groupId = await createGroup(admin, [suspendedMember, activeMember]);
    const moderator = await createModerator();
    for (const { id } of [suspendedMember, admin])
      await moderator.decide('suspendPlayer', { playerId: id });
    expect((await activeMember.call('getGroup', { groupId })).role).toBe('admin');
  });

  test('a member who blocks the admin stays on the admin’s list, without a name', async () => {
    const { admin, member, groupId } = await createInviteGroup();
    await member.call('blockPlayer', { playerId: admin.id });
    expect((await admin.call('listGroupMembers', { groupId })).players[1]).toMatchObject({
      id: member.id,
      displayName: 'Unavailable player',
    });
  });

  test('the last admin cannot demote themselves', async () => {
    const { admin, groupId } = await createInviteGroup();
    expect(
      await getRefusalReason(
        admin.call('setGroupRole', { groupId, playerId: admin.id, role: 'member' }),
      ),
    ).toBe('last_admin');
  });

  test('a group and its chat are deleted with its last member', async () => {
    const [admin] = await createPlayers(1);
    const groupId = await createGroup(admin);
    await admin.call('sendMessage', { groupId, clientId: 'first', text: 'Hello' });
    await admin.call('leaveGroup', { groupId });
    expect([
      await readDocument(`groups/${groupId}`),
      await readCollection(`groups/${groupId}/messages`),
    ]).toEqual([undefined, []]);
  });
});

describe('chat', () => {
  test('a retried message is stored once', async () => {
    const { member, groupId } = await createInviteGroup();
    await member.call('sendMessage', { groupId, clientId: 'same', text: 'Hello' });
    await member.call('sendMessage', { groupId, clientId: 'same', text: 'Hello' });
    expect(await readCollection(`groups/${groupId}/messages`)).toHaveLength(1);
  });

  test.each([
    ['member', 'member', null],
    ['member', 'admin', null],
    ['admin', 'member', 'admin_only'],
  ])("deleting the %s's message as the %s gives %s", async (authorRole, callerRole, expected) => {
    const group = await createInviteGroup();
    const { groupId } = group;
    const { id: messageId } = await group[authorRole].call('sendMessage', {
      groupId,
      clientId: 'first',
      text: 'Hello',
    });
    expect(
      await getRefusalReason(group[callerRole].call('deleteMessage', { groupId, messageId })),
    ).toBe(expected);
  });
});
