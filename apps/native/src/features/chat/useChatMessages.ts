import type { ChatMessage, Serialized } from '@jabstep/shared';
import { useState } from 'react';
import { useTask } from '../../lib/data/actions';
import { useLiveQuery } from '../../lib/data/live';
import { useServices } from '../../lib/services';
import { mergeLiveWindow } from './mergeLiveWindow';

const PAGE_SIZE = 30;

export type StoredMessage = Serialized<ChatMessage>;

/** The newest page comes from a listener. Older pages are read once, on demand. Newest first. */
export function useChatMessages(groupId: string) {
  const { backend } = useServices();
  const spec = { path: `groups/${groupId}/messages`, orderBy: 'createdAt', limit: PAGE_SIZE };
  const query = useLiveQuery<ChatMessage>(spec);
  const [mergedWindow, setMergedWindow] = useState<StoredMessage[]>();
  const [messages, setMessages] = useState<StoredMessage[]>([]);
  const [firstMessageId, setFirstMessageId] = useState<string>();

  if (query.data && query.data !== mergedWindow) {
    setMergedWindow(query.data);
    setMessages(mergeLiveWindow(messages, query.data));
  }

  const olderPage = useTask(async (oldest: StoredMessage) => {
    const page = await backend.readQuery<ChatMessage>({
      ...spec,
      startAfter: { time: oldest.createdAt, id: oldest.id },
    });
    if (page.length < PAGE_SIZE) setFirstMessageId((page.at(-1) ?? oldest).id);
    setMessages((current) => (current.at(-1)?.id === oldest.id ? [...current, ...page] : current));
  });

  const { mutate: deleteMessage } = useTask(async (messageId: string) => {
    await backend.callAction('deleteMessage', { groupId, messageId });
    // The listener does not cover older pages.
    setMessages((current) =>
      current.map((message) => (message.id === messageId ? { ...message, text: null } : message)),
    );
  });

  function loadOlderMessages() {
    const oldest = messages.at(-1);
    if (
      oldest &&
      messages.length >= PAGE_SIZE &&
      oldest.id !== firstMessageId &&
      !olderPage.isPending
    )
      olderPage.mutate(oldest);
  }

  return { query, messages, deleteMessage, loadOlderMessages, isLoadingOlder: olderPage.isPending };
}
