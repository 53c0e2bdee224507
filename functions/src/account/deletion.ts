import { addMilliseconds, isWithinWindow, MINUTE_MS } from '@jabstep/shared';
import * as logger from 'firebase-functions/logger';
import type { Handler } from '../api/context';
import { getCollection, readQuery } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { defineJob } from '../platform/schedule';
import { ACCOUNT_DATA_PROVIDERS } from './providers';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;
const STALLED_DELETION_MS = 5 * MINUTE_MS;

/** A document exists from the start of a deletion until its last step succeeds. */
const accountDeletions = getCollection<{ id: string; requestedAt: Date }>('accountDeletions');

export async function eraseAccount(uid: string, now: Date): Promise<void> {
  await accountDeletions.doc(uid).set({ id: uid, requestedAt: now });
  for (const provider of ACCOUNT_DATA_PROVIDERS) await provider.deleteData(uid, now);
  await accountDeletions.doc(uid).delete();
}

export const deleteAccount: Handler<'deleteAccount'> = async (_input, { account, now }) => {
  if (!isWithinWindow(account.signedInAt, RECENT_SIGN_IN_MS, now))
    throw new Refusal('recent_sign_in_required');
  await eraseAccount(account.uid, now);
};

export const resumeAccountDeletions = defineJob({ schedule: 'every 15 minutes' }, async (now) => {
  const stalledDeletions = await readQuery(
    accountDeletions.where('requestedAt', '<=', addMilliseconds(now, -STALLED_DELETION_MS)),
  );
  for (const { id } of stalledDeletions) {
    await eraseAccount(id, now).catch((error: unknown) =>
      logger.error(`Account deletion failed for uid=${id}`, error),
    );
  }
});
