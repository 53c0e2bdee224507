import firebaseConfig from '../firebase.json' with { type: 'json' };

export const PROJECT_ID = 'demo-jabstep';
export const SUPPORT_EMAIL = 'support@example.test';

/** Every port moves by `offset`, so that several stacks can run on one machine. */
export function getPorts(offset: number) {
  const { auth, firestore, functions, hub, logging, eventarc, tasks } = firebaseConfig.emulators;
  return {
    app: 8081 + offset,
    console: 3000 + offset,
    smtp: 2525 + offset,
    inbox: 8025 + offset,
    auth: auth.port + offset,
    firestore: firestore.port + offset,
    firestoreWebsocket: firestore.websocketPort + offset,
    functions: functions.port + offset,
    hub: hub.port + offset,
    logging: logging.port + offset,
    eventarc: eventarc.port + offset,
    tasks: tasks.port + offset,
  };
}
