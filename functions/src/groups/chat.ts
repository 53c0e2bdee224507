import { deriveId } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { database, readDocument } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { assertNoSlurs } from '../platform/slurFilter';
import { assertMember, getMessages, groups, readRole } from './store';

export const sendMessage: Handler<'sendMessage'> = async (
  { groupId, clientId, text },
  { viewer, now },
) => {
  assertMember(viewer, groupId);
  await assertNoSlurs('text', text);
  // A derived id makes a retry find the first delivery.
  const id = deriveId('message', viewer.id, clientId);
  const reference = getMessages(groupId).doc(id);
  if (await readDocument(reference)) return { id };
  // A batch instead of a transaction, so that simultaneous senders do not lock the group.
  await database
    .batch()
    .set(reference, { id, groupId, clientId, authorId: viewer.id, text, createdAt: now })
    .update(groups.doc(groupId), { lastMessage: { authorId: viewer.id, createdAt: now } })
    .commit();
  return { id };
};

export const deleteMessage: Handler<'deleteMessage'> = async (
  { groupId, messageId },
  { viewer },
) => {
  assertMember(viewer, groupId);
  const reference = getMessages(groupId).doc(messageId);
  const message = await readDocument(reference);
  if (!message) throw new Refusal('message_not_found');
  if (message.authorId !== viewer.id && (await readRole(groupId, viewer.id)) !== 'admin')
    throw new Refusal('admin_only');
  await reference.update({ text: null });
};
