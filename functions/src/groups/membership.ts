import { MAX_GROUP_MEMBERS, MAX_GROUPS_PER_PLAYER, type GroupRole } from '@jabstep/shared';
import { without } from 'es-toolkit';
import type { Handler } from '../api/context';
import { deleteQueryResults, readDocument } from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { lockActivePlayer, players, savePlayer } from '../players/store';
import { loadPlayerCards } from '../privacy/lookup';
import { withdrawFromRuns } from '../runs/lifecycle';
import { tournaments } from '../tournaments/store';
import { withdrawFromTournaments } from '../tournaments/withdrawal';
import { readInvitedGroupId } from './invites';
import {
  getBanReference,
  getMembers,
  getMessages,
  groupBans,
  groupInvites,
  groups,
  readRole,
  readVisibleGroup,
} from './store';
import { ensureActiveAdmin } from './succession';

export const MEMBER_PAGE_SIZE = 25;

export async function addMember(
  transaction: Transaction,
  groupId: string,
  playerId: string,
  role: GroupRole,
  now: Date,
): Promise<void> {
  const group = await transaction.getExisting(groups.doc(groupId));
  const { groupIds } = await lockActivePlayer(transaction, playerId);
  if (groupIds.includes(groupId)) return;
  if (group.memberCount >= MAX_GROUP_MEMBERS) throw new Refusal('group_full');
  if (groupIds.length >= MAX_GROUPS_PER_PLAYER) throw new Refusal('group_limit');
  transaction.set(getMembers(groupId).doc(playerId), { groupId, playerId, role, joinedAt: now });
  transaction.update(groups.doc(groupId), { memberCount: group.memberCount + 1 });
  await savePlayer(transaction, playerId, { groupIds: [...groupIds, groupId] });
}

/** Call `cleanUpAfterDeparture` once the transaction has committed. */
export async function removeMember(
  transaction: Transaction,
  groupId: string,
  playerId: string,
  now: Date,
): Promise<void> {
  const members = getMembers(groupId);
  const member = await transaction.get(members.doc(playerId));
  if (!member) return;
  const group = await transaction.getExisting(groups.doc(groupId));
  const { groupIds } = await transaction.getExisting(players.doc(playerId));
  transaction.delete(members.doc(playerId));
  await savePlayer(transaction, playerId, { groupIds: without(groupIds, groupId) });

  if (group.memberCount === 1) {
    transaction.delete(groups.doc(groupId));
    return;
  }
  transaction.update(groups.doc(groupId), { memberCount: group.memberCount - 1 });
  if (member.role === 'admin') await ensureActiveAdmin(transaction, groupId, now);
}

export async function cleanUpAfterDeparture(
  groupId: string,
  playerId: string,
  now: Date,
): Promise<void> {
  const group = await readDocument(groups.doc(groupId));
  // Anyone may attend an open group's runs, but only its admins may host them.
  await withdrawFromRuns(
    playerId,
    (run) => run.groupId === groupId && (run.hostId === playerId || group?.visibility !== 'open'),
    now,
  );
  await withdrawFromTournaments(playerId, groupId, now);
  if (group) return;
  await deleteQueryResults(getMessages(groupId));
  await deleteQueryResults(tournaments.where('groupId', '==', groupId));
  await deleteQueryResults(groupBans.where('groupId', '==', groupId));
  await deleteQueryResults(groupInvites.where('groupId', '==', groupId));
}

export async function departFromGroup(groupId: string, playerId: string, now: Date): Promise<void> {
  await runTransaction((transaction) => removeMember(transaction, groupId, playerId, now));
  await cleanUpAfterDeparture(groupId, playerId, now);
}

export const joinGroup: Handler<'joinGroup'> = ({ groupId, code }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const group = await transaction.get(groups.doc(groupId));
    if (!group) throw new Refusal('group_not_found');
    if (
      group.visibility === 'invite' &&
      (!code || (await readInvitedGroupId(code, now)) !== groupId)
    ) {
      throw new Refusal('invite_invalid', { field: 'code' });
    }
    if (await transaction.get(getBanReference(groupId, viewer.id))) throw new Refusal('banned');
    await addMember(transaction, groupId, viewer.id, 'member', now);
  });

export const leaveGroup: Handler<'leaveGroup'> = ({ groupId }, { viewer, now }) =>
  departFromGroup(groupId, viewer.id, now);

export const listGroupMembers: Handler<'listGroupMembers'> = async (
  { groupId, cursor },
  { viewer },
) => {
  const [viewerRole] = await Promise.all([
    readRole(groupId, viewer.id),
    readVisibleGroup(viewer, groupId),
  ]);
  const { items, nextCursor } = await readPage(getMembers(groupId), {
    orderBy: 'role',
    pageSize: MEMBER_PAGE_SIZE,
    cursor,
  });
  const getCard = await loadPlayerCards(
    viewer,
    items.map(({ id }) => id),
  );
  return {
    players: items
      .map(({ id, role }) => ({ ...getCard(id), role }))
      // An admin keeps the anonymous row, so that blocking the admin does not prevent a removal.
      .filter((card) => card.isAvailable || viewerRole === 'admin'),
    nextCursor,
  };
};
