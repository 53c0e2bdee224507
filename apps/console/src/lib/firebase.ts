import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

function parseAddress(url: string): [host: string, port: number] {
  const { hostname, port } = new URL(url);
  return [hostname, Number(port)];
}

function connectClients() {
  const app = initializeApp({
    projectId: process.env.NEXT_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.NEXT_PUBLIC_FIREBASE_API_KEY,
  });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);

  // Without an address setting, a client uses the project's hosted service.
  const authUrl = process.env.NEXT_PUBLIC_AUTH_URL;
  const firestoreUrl = process.env.NEXT_PUBLIC_FIRESTORE_URL;
  const functionsUrl = process.env.NEXT_PUBLIC_FUNCTIONS_URL;
  if (authUrl) connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  if (firestoreUrl) connectFirestoreEmulator(firestore, ...parseAddress(firestoreUrl));
  if (functionsUrl) connectFunctionsEmulator(functions, ...parseAddress(functionsUrl));
  return { auth, firestore, functions };
}

let clients: ReturnType<typeof connectClients> | undefined;

/** Connects on first use, because the static export also evaluates this module in Node. */
export function getFirebaseClients() {
  clients ??= connectClients();
  return clients;
}
