import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import type { AppServices } from '../../../apps/native/src/lib/services';
import { createEmulatorServices } from '../emulatorServices';
import { browserDevice } from './device';
import { loadWasmRuntimes } from './wasmRuntimes';

export async function createServices(): Promise<AppServices> {
  await loadWasmRuntimes();
  return createEmulatorServices({
    appUrl: window.location.href,

    createAuth: (firebaseApp) =>
      initializeAuth(firebaseApp, { persistence: browserLocalPersistence }),
    device: browserDevice,
  });
}
