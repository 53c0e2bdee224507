import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  signInWithCredential,
  signOut,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import type { AuthClient, Credentials, Session } from './types';

function createCredential(credentials: Credentials): AuthCredential {
  return 'googleIdToken' in credentials
    ? GoogleAuthProvider.credential(credentials.googleIdToken)
    : EmailAuthProvider.credential(credentials.email, credentials.password);
}

function createSession(user: User): Session {
  return {
    uid: user.uid,
    email: user.email ?? '',
    isEmailVerified: user.emailVerified,
    hasPassword: user.providerData.some(
      ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
    ),
  };
}

export function createFirebaseAuthClient(auth: Auth): AuthClient {
  async function getCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Error('auth.currentUser is null');
    return auth.currentUser;
  }

  return {
    watchSession: (listener) =>
      onIdTokenChanged(auth, (user) => listener(user && createSession(user))),
    async signUp(email, password) {
      await createUserWithEmailAndPassword(auth, email, password);
    },
    async signIn(credentials) {
      await signInWithCredential(auth, createCredential(credentials));
    },
    async reauthenticate(credentials) {
      await reauthenticateWithCredential(await getCurrentUser(), createCredential(credentials));
    },
    refreshSession: async () => (await getCurrentUser()).reload(),
    signOut: () => signOut(auth),
  };
}
