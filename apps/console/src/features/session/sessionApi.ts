import { signInWithEmailAndPassword } from 'firebase/auth';
import { getFirebaseClients } from '../../lib/firebase';

export function signIn({ email, password }: { email: string; password: string }) {
  return signInWithEmailAndPassword(getFirebaseClients().auth, email, password);
}

export function signOut(): void {
  void getFirebaseClients().auth.signOut();
}

export function getSignedInEmail(): string {
  return getFirebaseClients().auth.currentUser?.email ?? '';
}
