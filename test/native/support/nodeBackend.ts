import '../../support/testPorts';
import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { PROJECT_ID } from '../../../dev/addresses';
import { connectEmulatorBackend } from '../../../dev/app/emulatorBackend';
import { LOOPBACK_HOST, PORTS } from '../../../dev/environment';

/** The app's own backend module, on the Node build of the Firebase SDK. */
export function connectBackend(appName) {
  const firebaseApp = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' }, appName);
  const backend = connectEmulatorBackend(getAuth(firebaseApp), LOOPBACK_HOST, PORTS);
  return {
    // Firestore rejects arrays that were created inside Jest's sandbox, so queries are cloned.
    backend: {
      ...backend,
      watchQuery: (spec, observer) => backend.watchQuery(structuredClone(spec), observer),
      readQuery: (spec) => backend.readQuery(structuredClone(spec)),
    },
    disconnect: () => deleteApp(firebaseApp),
  };
}
