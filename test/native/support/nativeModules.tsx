import { configure } from '@testing-library/react-native';

import { NativeModules } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-simple-toast', () => ({ show: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, Circle: View };
});

for (const moduleName of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock('expo-camera', () => {
  const permissionState = [{ status: 'denied', granted: false }, jest.fn(), jest.fn()];
  return { ...jest.requireActual('expo-camera'), useCameraPermissions: () => permissionState };
});

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
