import {
  addMilliseconds,
  DAY_MS,
  NOTIFICATION_TEMPLATES,
  type NotificationCategory,
  type NotificationKind,
  type NotificationRecord,
  type Preferences,
} from '@jabstep/shared';
import { getCollection } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';

const NOTIFICATION_RETENTION_MS = 60 * DAY_MS;

export const preferences = getCollection<Preferences>('preferences');

export function getNotifications(playerId: string) {
  return getCollection<NotificationRecord>(`players/${playerId}/notifications`);
}

export async function isMuted(
  transaction: Transaction,
  playerId: string,
  category: NotificationCategory,
): Promise<boolean> {
  const playerPreferences = await transaction.get(preferences.doc(playerId));
  return playerPreferences?.mutedCategories.includes(category) ?? false;
}

interface NotificationContent {
  kind: NotificationKind;
  subjectId: string;
  actorId?: string;
}

/** Writes a notification record unless `recipientId` has muted its category. */
export async function addNotification(
  transaction: Transaction,
  recipientId: string,
  { kind, subjectId, actorId }: NotificationContent,
  now: Date,
): Promise<void> {
  const { category } = NOTIFICATION_TEMPLATES[kind];
  if (category && (await isMuted(transaction, recipientId, category))) return;
  transaction.set(getNotifications(recipientId).doc(), {
    kind,
    subjectId,
    actorId: actorId ?? null,
    createdAt: now,
    expiresAt: addMilliseconds(now, NOTIFICATION_RETENTION_MS),
  });
}

export async function addNotifications(
  transaction: Transaction,
  recipientIds: string[],
  content: NotificationContent,
  now: Date,
): Promise<void> {
  await transaction.prefetch(recipientIds.map((id) => preferences.doc(id)));
  for (const recipientId of recipientIds)
    await addNotification(transaction, recipientId, content, now);
}
