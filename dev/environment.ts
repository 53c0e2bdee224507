// Importing this module points firebase-admin and the functions' settings at the local stack. It
// must therefore be imported before any module under functions/.
import { getPorts, PROJECT_ID, SUPPORT_EMAIL } from './addresses';

export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = getPorts(Number(process.env.JABSTEP_PORT_OFFSET ?? 0));

export function getLocalUrl(service: keyof typeof PORTS): string {
  return `http://${LOOPBACK_HOST}:${PORTS[service]}`;
}

export const FUNCTIONS_URL = `http://${process.env.JABSTEP_HOST ?? LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;

export const FUNCTION_SETTINGS = {
  LINK_URL: `${FUNCTIONS_URL}/links`,
  AVATAR_URL: `${FUNCTIONS_URL}/avatar`,
  APP_STORE_URL: getLocalUrl('app'),
  APPLE_TEAM_ID: 'LOCAL',
  ANDROID_CERTIFICATE_SHA256: 'LOCAL',
  MAIL_FROM: 'Jabstep <mail@example.test>',
  SUPPORT_EMAIL,
};

export const FUNCTION_SECRETS = {
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  CURSOR_SECRET: 'local',
};

process.env.GCLOUD_PROJECT = process.env.JABSTEP_PROJECT_ID ?? PROJECT_ID;
Object.assign(process.env, FUNCTION_SETTINGS, FUNCTION_SECRETS, {
  METADATA_SERVER_DETECTION: 'none',
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
});
