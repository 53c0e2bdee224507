import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './src/device/deviceServices';
import { initializePersistentAuth } from './src/device/persistentAuth';
import { getReleaseSettings } from './src/device/releaseSettings';
import { reportUncaughtErrors } from './src/device/uncaughtErrors';
import { createFirebaseBackend } from './src/lib/backend/firebaseBackend';
import { createBackendCrashReporter } from './src/lib/crashReporter';
import { createRecordNotifier } from './src/lib/notifier';
import type { AppServices } from './src/lib/services';

const settings = getReleaseSettings();
const firebaseApp = initializeApp(settings.firebase);
const backend = createFirebaseBackend({
  auth: initializePersistentAuth(firebaseApp),
  firestore: getFirestore(firebaseApp),
  functions: getFunctions(firebaseApp),
});
const services: AppServices = {
  backend,
  settings,
  notifier: createRecordNotifier(backend),
  crashReporter: createBackendCrashReporter(backend),
  device: createDeviceServices(settings.googleClientIds),
};

reportUncaughtErrors(services.crashReporter);
registerRootComponent(() => createElement(App, { services }));
