import { initializeApp, type FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { createBackendCrashReporter } from '../../apps/native/src/lib/crashReporter';
import { createRecordNotifier } from '../../apps/native/src/lib/notifier';
import type { AppServices, DeviceServices } from '../../apps/native/src/lib/services';
import { getPorts, PROJECT_ID, SUPPORT_EMAIL } from '../addresses';
import { connectEmulatorBackend } from './emulatorBackend';

interface EmulatorServiceOptions {
  /** Where the app is served. The emulators are on the same host, with the same port offset. */
  appUrl: string;
  createAuth: (firebaseApp: FirebaseApp) => Auth;
  device: DeviceServices;
}

export function createEmulatorServices({
  appUrl,
  createAuth,
  device,
}: EmulatorServiceOptions): AppServices {
  const { hostname, port, origin } = new URL(appUrl);
  const ports = getPorts(Number(port) - getPorts(0).app);
  const firebaseApp = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' });
  const backend = connectEmulatorBackend(createAuth(firebaseApp), hostname, ports);
  const backendCrashReporter = createBackendCrashReporter(backend);
  return {
    backend,
    device,
    notifier: createRecordNotifier(backend),
    settings: { linkUrl: origin, supportEmail: SUPPORT_EMAIL },
    crashReporter: {
      report(error) {
        console.error(error);
        return backendCrashReporter.report(error);
      },
    },
  };
}
