import Constants from 'expo-constants';
import type { AppSettings } from '../lib/services';

export interface GoogleClientIds {
  ios: string;
  android: string;
}

export interface ReleaseSettings extends AppSettings {
  firebase: { apiKey: string; projectId: string };
  googleClientIds: GoogleClientIds;
}

/** Returns the settings that `app.config.ts` validated and embedded at build time. */
export function getReleaseSettings(): ReleaseSettings {
  return Constants.expoConfig?.extra?.settings as ReleaseSettings;
}
