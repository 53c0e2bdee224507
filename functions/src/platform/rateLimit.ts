import { deriveId, type RateLimit } from '@jabstep/shared';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, readDocument } from './firestore';

const rateCounters = getCollection<{ id: string; callCount: number; expiresAt: Date }>(
  'rateCounters',
);

let instanceWindow = { index: 0, callCountsById: new Map<string, number>() };

function incrementInstanceCounter(id: string, windowIndex: number): number {
  if (instanceWindow.index !== windowIndex)
    instanceWindow = { index: windowIndex, callCountsById: new Map() };
  const callCount = (instanceWindow.callCountsById.get(id) ?? 0) + 1;
  instanceWindow.callCountsById.set(id, callCount);
  return callCount;
}

/** Incrementing before reading keeps concurrent calls from exceeding a limit, without a lock. */
async function incrementSharedCounter(id: string, expiresAt: Date): Promise<number> {
  await rateCounters
    .doc(id)
    .set({ callCount: FieldValue.increment(1), expiresAt }, { merge: true });
  return (await readDocument(rateCounters.doc(id)))?.callCount ?? 0;
}

/** Counts one call against `key` in a fixed window and returns whether it is within `limit`. */
export async function consumeRateLimit(
  key: string[],
  limit: RateLimit,
  now: Date,
): Promise<boolean> {
  const windowIndex = Math.floor(now.getTime() / limit.windowMs);
  const id = deriveId(...key, String(windowIndex));
  const callCount = limit.isPerInstance
    ? incrementInstanceCounter(id, windowIndex)
    : await incrementSharedCounter(id, new Date((windowIndex + 1) * limit.windowMs));
  return callCount <= limit.maxCalls;
}
