import { CRASH_REPORT_LIMITS } from '@jabstep/shared';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Backend } from './backend/types';

export interface CrashReporter {
  /** Never rejects. */
  report(error: unknown): Promise<void>;
}

export function createBackendCrashReporter(backend: Backend): CrashReporter {
  return {
    async report(error) {
      const stack = error instanceof Error ? (error.stack ?? '') : '';
      try {
        await backend.callAction('reportCrash', {
          message: String(error).slice(0, CRASH_REPORT_LIMITS.message),
          stack: stack.slice(0, CRASH_REPORT_LIMITS.stack),
          platform: `${Platform.OS} ${Platform.Version}`,
          appVersion: Constants.expoConfig?.version ?? 'unknown',
        });
      } catch {
        // Rethrowing would report the failure of the report, without end.
      }
    },
  };
}
