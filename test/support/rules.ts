import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { saveRuleCoverage } from './ruleCoverage';

/** Loads the rules into this worker's project and returns a factory for client connections. */
export function setUpRules() {
  let environment;
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: process.env.GCLOUD_PROJECT,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(async () => {
    await saveRuleCoverage(environment.projectId);
    await environment.cleanup();
  });

  const clientsByActor = new Map();
  /** `actor` is `null` for a signed-out visitor. */
  return function connectAs(actor) {
    if (!clientsByActor.has(actor)) {
      clientsByActor.set(
        actor,
        (actor
          ? environment.authenticatedContext(actor.id)
          : environment.unauthenticatedContext()
        ).firestore(),
      );
    }
    return clientsByActor.get(actor);
  };
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
