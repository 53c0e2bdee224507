import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services';
import { useSession } from '../session';
import { useLiveDocument } from './live';

function useReadMarkPath(markId: string): string {
  return `preferences/${useSession().uid}/readMarks/${markId}`;
}

/** `markId` is `inbox` or a group id. `newestItemAt` is the server time of its newest item. */
export function useHasUnread(markId: string, newestItemAt: string | null | undefined): boolean {
  const { data: readMark } = useLiveDocument<{ readAt: Date }>(
    useReadMarkPath(markId),
    Boolean(newestItemAt),
  );
  if (!newestItemAt || readMark === undefined) return false;
  return readMark === null || readMark.readAt < newestItemAt;
}

/** Stores the item's server time rather than the phone's clock, which may be wrong. */
export function useMarkAsRead(markId: string, newestItemAt: string | undefined): void {
  const { backend } = useServices();
  const path = useReadMarkPath(markId);
  const isFocused = useIsFocused();
  const hasUnread = useHasUnread(markId, newestItemAt);
  useEffect(() => {
    if (!isFocused || !hasUnread || !newestItemAt) return;
    // A failure only leaves the unread dot showing.
    backend.writeDocument(path, { readAt: new Date(newestItemAt) }).catch(() => undefined);
  }, [backend, path, isFocused, hasUnread, newestItemAt]);
}
