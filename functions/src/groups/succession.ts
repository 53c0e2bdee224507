import type { Query } from 'firebase-admin/firestore';
import { addNotification } from '../notifications/store';
import type { Transaction } from '../platform/transaction';
import { players } from '../players/store';
import { getMembers, type GroupMember } from './store';

const MAX_CANDIDATES = 25;

/** The transaction must have read the member's document. */
export async function promoteMember(
  transaction: Transaction,
  groupId: string,
  playerId: string,
  now: Date,
): Promise<void> {
  transaction.update(getMembers(groupId).doc(playerId), { role: 'admin' });
  await addNotification(transaction, playerId, { kind: 'group_promoted', subjectId: groupId }, now);
}

async function findActiveMember(
  transaction: Transaction,
  query: Query<GroupMember>,
  excludedId?: string,
): Promise<GroupMember | undefined> {
  for (const member of await transaction.query(query.limit(MAX_CANDIDATES))) {
    const { status } = await transaction.getExisting(players.doc(member.id));
    if (status === 'active' && member.id !== excludedId) return member;
  }
  return undefined;
}

/** A suspended admin does not count, because they can do nothing for the group. */
export async function hasActiveAdmin(
  transaction: Transaction,
  groupId: string,
  excludedId?: string,
): Promise<boolean> {
  return (
    (await findActiveMember(
      transaction,
      getMembers(groupId).where('role', '==', 'admin'),
      excludedId,
    )) !== undefined
  );
}

/** Promotes the longest-standing active member if the group has no active admin. */
export async function ensureActiveAdmin(
  transaction: Transaction,
  groupId: string,
  now: Date,
): Promise<void> {
  if (await hasActiveAdmin(transaction, groupId)) return;
  const successor = await findActiveMember(transaction, getMembers(groupId).orderBy('joinedAt'));
  if (successor) await promoteMember(transaction, groupId, successor.id, now);
}
