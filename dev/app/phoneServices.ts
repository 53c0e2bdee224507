import Constants from 'expo-constants';
import { createDeviceServices } from '../../apps/native/src/device/deviceServices';
import { initializePersistentAuth } from '../../apps/native/src/device/persistentAuth';
import type { GoogleClientIds } from '../../apps/native/src/device/releaseSettings';
import type { AppServices } from '../../apps/native/src/lib/services';
import { createEmulatorServices } from './emulatorServices';

export function createServices(): AppServices {
  return createEmulatorServices({
    appUrl: `http://${Constants.expoConfig?.hostUri}`,
    createAuth: initializePersistentAuth,
    device: createDeviceServices(Constants.expoConfig?.extra?.googleClientIds as GoogleClientIds),
  });
}
