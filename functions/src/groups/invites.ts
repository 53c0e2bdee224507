import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, INVITE_CODE_LENGTH, WEEK_MS } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { deleteQueryResults, readDocument, readQuery } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import {
  assertMember,
  groupInvites,
  groups,
  readRole,
  readVisibleGroup,
  summarizeGroup,
} from './store';

// Leaves out 0, 1, I, L and O, which are easy to misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_LIFETIME_MS = WEEK_MS;
const MIN_REMAINING_LIFETIME_MS = DAY_MS;

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** Returns `null` if `code` is unknown, revoked or expired. */
export async function readInvitedGroupId(code: string, now: Date): Promise<string | null> {
  const invite = await readDocument(groupInvites.doc(code));
  return invite && invite.expiresAt > now ? invite.groupId : null;
}

export const getGroupInvite: Handler<'getGroupInvite'> = async ({ groupId }, { viewer, now }) => {
  assertMember(viewer, groupId);
  const group = await readVisibleGroup(viewer, groupId);
  if (group.visibility === 'invite' && (await readRole(groupId, viewer.id)) !== 'admin')
    throw new Refusal('admin_only');

  const invites = await readQuery(groupInvites.where('groupId', '==', groupId));
  let invite = invites.find(
    ({ expiresAt }) => expiresAt > addMilliseconds(now, MIN_REMAINING_LIFETIME_MS),
  );
  if (!invite) {
    invite = {
      id: generateInviteCode(),
      groupId,
      expiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
    };
    await groupInvites.doc(invite.id).create(invite);
  }
  return { code: invite.id, expiresAt: invite.expiresAt.toISOString() };
};

export const revokeGroupInvites: Handler<'revokeGroupInvites'> = async (
  { groupId },
  { viewer },
) => {
  if ((await readRole(groupId, viewer.id)) !== 'admin') throw new Refusal('admin_only');
  await deleteQueryResults(groupInvites.where('groupId', '==', groupId));
};

export const previewGroupInvite: Handler<'previewGroupInvite'> = async (
  { code },
  { viewer, now },
) => {
  const groupId = await readInvitedGroupId(code, now);
  const group = groupId ? await readDocument(groups.doc(groupId)) : undefined;
  if (!group) throw new Refusal('invite_invalid', { field: 'code' });
  return summarizeGroup(viewer, group);
};
