import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceLock } from '../lib/services';

export const deviceLock: DeviceLock = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // The prompt falls back to the device passcode unless `disableDeviceFallback` is set.
  authenticate: async () => (await authenticateAsync({ promptMessage: 'Unlock Jabstep' })).success,
};
