import type { UserRecord } from 'firebase-admin/auth';
import { findUser } from '../account/users';

/** Resolves the account argument of an operator command. */
export function findUserByEmailOrUid(emailOrUid: string): Promise<UserRecord | undefined> {
  return findUser(emailOrUid.includes('@') ? { email: emailOrUid } : { uid: emailOrUid });
}
