import { deriveId } from '@jabstep/shared';
import type { RateLimit } from '@jabstep/shared';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, readDocument } from './firestore';

const rateCounters = getCollection<{ id: string; callCount: number; expiresAt: Date }>(
  'rateCounters',
);

/**
 * Counts one call against `key` in a fixed window and returns whether it is within `limit`.
 * Incrementing before reading keeps concurrent calls from exceeding the limit, without a lock.
 */
export async function consumeRateLimit(
  key: string[],
  limit: RateLimit,
  now: Date,
): Promise<boolean> {
  const windowIndex = Math.floor(now.getTime() / limit.windowMs);
  const reference = rateCounters.doc(deriveId(...key, String(windowIndex)));
  const expiresAt = new Date((windowIndex + 1) * limit.windowMs);
  await reference.set({ callCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const counter = await readDocument(reference);
  return (counter?.callCount ?? 0) <= limit.maxCalls;
}
