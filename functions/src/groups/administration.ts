import type { Handler } from '../api/context';
import { addNotification } from '../notifications/store';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { runTransaction } from '../platform/transaction';
import { loadPlayerCards } from '../privacy/lookup';
import { cleanUpAfterDeparture, MEMBER_PAGE_SIZE, removeMember } from './membership';
import { getBanReference, getMembers, groupBans, lockGroupAsAdmin, readRole } from './store';
import { hasActiveAdmin, promoteMember } from './succession';

export const setGroupRole: Handler<'setGroupRole'> = (
  { groupId, playerId, role },
  { viewer, now },
) =>
  runTransaction(async (transaction) => {
    await lockGroupAsAdmin(transaction, groupId, viewer.id);
    const reference = getMembers(groupId).doc(playerId);
    const member = await transaction.get(reference);
    if (!member) throw new Refusal('member_not_found');
    if (member.role === role) return;
    if (role === 'admin') {
      await promoteMember(transaction, groupId, playerId, now);
      return;
    }
    if (!(await hasActiveAdmin(transaction, groupId, playerId))) throw new Refusal('last_admin');
    transaction.update(reference, { role });
  });

export const removeGroupMember: Handler<'removeGroupMember'> = async (
  { groupId, playerId, isBanned },
  { viewer, now },
) => {
  if (playerId === viewer.id) throw new Refusal('self_target');
  await runTransaction(async (transaction) => {
    await lockGroupAsAdmin(transaction, groupId, viewer.id);
    if (isBanned)
      transaction.set(getBanReference(groupId, playerId), { groupId, playerId, createdAt: now });
    if (!(await transaction.get(getMembers(groupId).doc(playerId)))) return;
    await removeMember(transaction, groupId, playerId, now);
    await addNotification(
      transaction,
      playerId,
      { kind: 'group_removed', subjectId: groupId },
      now,
    );
  });
  await cleanUpAfterDeparture(groupId, playerId, now);
};

export const listGroupBans: Handler<'listGroupBans'> = async ({ groupId, cursor }, { viewer }) => {
  if ((await readRole(groupId, viewer.id)) !== 'admin') throw new Refusal('admin_only');
  const { items, nextCursor } = await readPage(groupBans.where('groupId', '==', groupId), {
    orderBy: 'createdAt',
    direction: 'desc',
    pageSize: MEMBER_PAGE_SIZE,
    cursor,
  });
  const playerIds = items.map((ban) => ban.playerId);
  return { players: playerIds.map(await loadPlayerCards(viewer, playerIds)), nextCursor };
};

export const liftGroupBan: Handler<'liftGroupBan'> = ({ groupId, playerId }, { viewer }) =>
  runTransaction(async (transaction) => {
    await lockGroupAsAdmin(transaction, groupId, viewer.id);
    transaction.delete(getBanReference(groupId, playerId));
  });
