import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, readQuery } from '../platform/firestore';
import { preferences } from './store';

export const reminderStates = getCollection<{
  id: string;
  lastSentAt: Date;
  unsubscribeToken: string;
}>('reminderStates');

/** Mutes reminder mail for the owner of `unsubscribeToken`. Returns `false` for an unknown token. */
export async function unsubscribeFromReminders(unsubscribeToken: string): Promise<boolean> {
  const [state] = await readQuery(
    reminderStates.where('unsubscribeToken', '==', unsubscribeToken).limit(1),
  );
  if (!state) return false;
  await preferences
    .doc(state.id)
    .set({ mutedCategories: FieldValue.arrayUnion('reminder_mail') }, { merge: true });
  return true;
}
