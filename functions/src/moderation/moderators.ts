import { getCollection } from '../platform/firestore';
import { runTransaction } from '../platform/transaction';
import { recordDecision } from './store';

/** A user is a moderator exactly while `moderators/{uid}` exists. */
export const moderators = getCollection<{ id: string; grantedAt: Date }>('moderators');

/** For operator commands only: no action calls it. Returns whether the role changed. */
export function setModeratorRole(uid: string, isModerator: boolean, now: Date): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const reference = moderators.doc(uid);
    const wasModerator = (await transaction.get(reference)) !== undefined;
    if (wasModerator === isModerator) return false;
    if (isModerator) transaction.set(reference, { grantedAt: now });
    else transaction.delete(reference);
    const action = isModerator ? 'moderator_granted' : 'moderator_revoked';
    recordDecision(
      transaction,
      { action, subjectId: uid, playerIds: [], note: null },
      { moderatorId: null, now },
    );
    return true;
  });
}
