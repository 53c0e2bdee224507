import type { ExpoConfig } from 'expo/config';
import appConfig from '../../apps/native/app.json';

const releaseConfig = appConfig.expo as ExpoConfig;

// Google Maps draws no tiles without a valid key, but it must be given some key in order to start.
const mapKeys = {
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY ?? 'unset',
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY ?? 'unset',
};

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../../apps/native/assets/favicon.png' },
  plugins: [...(releaseConfig.plugins ?? []), 'expo-dev-client', ['react-native-maps', mapKeys]],
  extra: {
    googleClientIds: {
      ios: process.env.GOOGLE_IOS_CLIENT_ID ?? '',
      android: process.env.GOOGLE_ANDROID_CLIENT_ID ?? '',
    },
  },
};

export default config;
