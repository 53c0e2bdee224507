import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createFirebaseBackend } from '../../apps/native/src/lib/backend/firebaseBackend';
import type { Backend } from '../../apps/native/src/lib/backend/types';
import type { getPorts } from '../addresses';

export function connectEmulatorBackend(
  auth: Auth,
  host: string,
  ports: ReturnType<typeof getPorts>,
): Backend {
  const firestore = getFirestore(auth.app);
  const functions = getFunctions(auth.app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return createFirebaseBackend({ auth, firestore, functions });
}
