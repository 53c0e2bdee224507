import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import Toast from 'react-native-simple-toast';
import type { DeviceServices } from '../lib/services';
import { deviceLock } from './deviceLock';
import { GoogleMap } from './GoogleMap';
import { requestGoogleIdToken } from './googleSignIn';
import type { GoogleClientIds } from './releaseSettings';
import { shareSheet } from './shareSheet';
import { SystemDateTimePicker } from './SystemDateTimePicker';

export function createDeviceServices(googleClientIds: GoogleClientIds): DeviceServices {
  return {
    MapView: GoogleMap,
    DateTimePicker: SystemDateTimePicker,
    deviceLock,
    shareSheet,
    openSettings,
    showToast: (message) => Toast.show(message, Toast.SHORT),
    requestGoogleIdToken: () =>
      requestGoogleIdToken(Platform.OS === 'ios' ? googleClientIds.ios : googleClientIds.android),
  };
}
