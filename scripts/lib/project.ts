import { CommandError } from './cli';
import { loadEnvFile } from './envFile';

/**
 * Chooses the Firebase project for an operator command and returns its id. firebase-admin reads the
 * environment when it loads, so call this before dynamically importing any module under functions/.
 */
export function selectProject(): string {
  loadEnvFile();
  const projectId =
    process.env.GCLOUD_PROJECT ??
    process.env.GOOGLE_CLOUD_PROJECT ??
    process.env.FIREBASE_PROJECT_ID;
  if (!projectId)
    throw new CommandError('Missing setting FIREBASE_PROJECT_ID. See docs/operations.md.');
  process.env.GCLOUD_PROJECT = projectId;
  if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = 'none';
  return projectId;
}
