import type { NotificationRecord, Serialized } from '@jabstep/shared';
import { subscribeWithRetry } from './backend/resubscribe';
import type { Backend, QuerySpec, Unsubscribe } from './backend/types';

export type NotificationMessage = Serialized<NotificationRecord>;
export type NotificationHandler = (message: NotificationMessage) => void;

export interface Notifier {
  /** Starts delivering the notifications of `playerId` until the returned function is called. */
  register(playerId: string): Unsubscribe;
  onMessage(handler: NotificationHandler): Unsubscribe;
}

export function createNotificationsQuery(playerId: string, limit: number): QuerySpec {
  return { path: `players/${playerId}/notifications`, orderBy: 'createdAt', limit };
}

/** Delivers the newest notification record each time that one arrives while the app is open. */
export function createRecordNotifier(backend: Backend): Notifier {
  const handlers = new Set<NotificationHandler>();
  return {
    register(playerId) {
      // `undefined` until the first snapshot, which holds only records from before registration.
      let newestId: string | null | undefined;
      return subscribeWithRetry<NotificationMessage[]>(
        (observer) =>
          backend.watchQuery<NotificationRecord>(createNotificationsQuery(playerId, 1), observer),
        {
          onData([newest]) {
            if (newest && newestId !== undefined && newest.id !== newestId)
              handlers.forEach((handler) => handler(newest));
            newestId = newest?.id ?? null;
          },
        },
      );
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
