import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { getAuth } from 'firebase-admin/auth';
import { firebaseApp } from '../platform/firestore';

export const adminAuth: Auth = getAuth(firebaseApp);

export async function findUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await adminAuth.getUsers([identifier]);
  return users[0];
}
