import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The React Native build of firebase/auth exports this function, but its typings describe only the
// web build. Remove this declaration once the package types its `react-native` condition.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function initializePersistentAuth(firebaseApp: FirebaseApp): Auth {
  return initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) });
}
