import type {
  ChatMessage,
  GroupRole,
  GroupSummary,
  GroupType,
  GroupVisibility,
} from '@jabstep/shared';
import { pick } from 'es-toolkit';
import { getCollection, readDocument } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../privacy/viewer';

export interface Group {
  id: string;
  name: string;
  type: GroupType;
  visibility: GroupVisibility;
  createdBy: string;
  memberCount: number;
  lastMessage: { authorId: string; createdAt: Date } | null;
  searchPrefixes: string[];
  createdAt: Date;
}

/** The `groups/{groupId}/members/{playerId}` document. `Player.groupIds` mirrors it. */
export interface GroupMember {
  id: string;
  groupId: string;
  playerId: string;
  role: GroupRole;
  joinedAt: Date;
}

export const groups = getCollection<Group>('groups');
export const groupBans = getCollection<{
  id: string;
  groupId: string;
  playerId: string;
  createdAt: Date;
}>('groupBans');
/** Keyed by invite code. */
export const groupInvites = getCollection<{ id: string; groupId: string; expiresAt: Date }>(
  'groupInvites',
);

export function getMembers(groupId: string) {
  return getCollection<GroupMember>(`groups/${groupId}/members`);
}

export function getMessages(groupId: string) {
  return getCollection<ChatMessage>(`groups/${groupId}/messages`);
}

export function getBanReference(groupId: string, playerId: string) {
  return groupBans.doc(`${groupId}:${playerId}`);
}

export function canSeeGroup(viewer: Viewer, group: Group): boolean {
  return group.visibility === 'open' || viewer.groupIds.includes(group.id);
}

export async function readVisibleGroup(viewer: Viewer, groupId: string): Promise<Group> {
  const group = await readDocument(groups.doc(groupId));
  if (!group || !canSeeGroup(viewer, group)) throw new Refusal('group_not_found');
  return group;
}

export function assertMember(viewer: Viewer, groupId: string): void {
  if (!viewer.groupIds.includes(groupId)) throw new Refusal('member_only');
}

export async function readRole(groupId: string, playerId: string): Promise<GroupRole | null> {
  return (await readDocument(getMembers(groupId).doc(playerId)))?.role ?? null;
}

export async function lockGroupAsAdmin(
  transaction: Transaction,
  groupId: string,
  playerId: string,
): Promise<Group> {
  const memberReference = getMembers(groupId).doc(playerId);
  await transaction.prefetch([groups.doc(groupId), memberReference]);
  if ((await transaction.get(memberReference))?.role !== 'admin') throw new Refusal('admin_only');
  return transaction.getExisting(groups.doc(groupId));
}

export function summarizeGroup(viewer: Viewer, group: Group): GroupSummary {
  const { lastMessage } = group;
  const isMessageRelevant =
    lastMessage &&
    viewer.groupIds.includes(group.id) &&
    lastMessage.authorId !== viewer.id &&
    !viewer.blockedIds.has(lastMessage.authorId);
  return {
    ...pick(group, ['id', 'name', 'type', 'visibility', 'memberCount']),
    lastMessageAt: isMessageRelevant ? lastMessage.createdAt.toISOString() : null,
  };
}
