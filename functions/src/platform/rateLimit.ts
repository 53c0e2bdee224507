import { deriveId, type RateLimit } from '@jabstep/shared';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, readDocument } from './firestore';

const rateCounters = getCollection<{ id: string; callCount: number; expiresAt: Date }>(
  'rateCounters',
);

/** This instance's counts, for the current window of each window length. */
const windowsByLengthMs = new Map<number, { index: number; callCountsById: Map<string, number> }>();

function incrementInstanceCount(id: string, windowMs: number, windowIndex: number): number {
  let window = windowsByLengthMs.get(windowMs);
  if (window?.index !== windowIndex) {
    window = { index: windowIndex, callCountsById: new Map() };
    windowsByLengthMs.set(windowMs, window);
  }
  const callCount = (window.callCountsById.get(id) ?? 0) + 1;
  window.callCountsById.set(id, callCount);
  return callCount;
}

/** The counter of `key` in the fixed window that contains `now`. */
export function getRateCounter(
  key: string[],
  { maxCalls, windowMs, isPerInstance }: RateLimit,
  now: Date,
) {
  const windowIndex = Math.floor(now.getTime() / windowMs);
  const reference = rateCounters.doc(deriveId(...key, String(windowIndex)));
  return {
    /** The in-memory count stops a burst whose calls are not stored yet. */
    async admitCall(): Promise<boolean> {
      if (incrementInstanceCount(reference.id, windowMs, windowIndex) > maxCalls) return false;
      if (isPerInstance) return true;
      return ((await readDocument(reference))?.callCount ?? 0) < maxCalls;
    },

    /** Shares an admitted call with other instances. It can run alongside the call's own work. */
    async storeCall(): Promise<void> {
      if (isPerInstance) return;
      const expiresAt = new Date((windowIndex + 1) * windowMs);
      await reference.set({ callCount: FieldValue.increment(1), expiresAt }, { merge: true });
    },
  };
}
