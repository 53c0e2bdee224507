import type { ConfigContext, ExpoConfig } from 'expo/config';
import type { ReleaseSettings } from './src/device/releaseSettings';

const LINKED_PATH_PREFIXES = ['/player/', '/game/', '/run/', '/invite/', '/tournament/'];

function requireSetting(name: string): string {
  const environment: Record<string, string | undefined> = process.env;
  const value = environment[name]?.trim();
  if (!value) throw new Error(`Missing setting ${name}. See .env.example.`);
  return value;
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings: ReleaseSettings = {
    firebase: {
      apiKey: requireSetting('FIREBASE_API_KEY'),
      projectId: requireSetting('FIREBASE_PROJECT_ID'),
    },
    googleClientIds: {
      ios: requireSetting('GOOGLE_IOS_CLIENT_ID'),
      android: requireSetting('GOOGLE_ANDROID_CLIENT_ID'),
    },
    linkUrl: new URL(requireSetting('LINK_URL')).origin,
    supportEmail: requireSetting('SUPPORT_EMAIL'),
  };
  const { host } = new URL(settings.linkUrl);
  const mapKeys = {
    iosGoogleMapsApiKey: requireSetting('GOOGLE_MAPS_IOS_KEY'),
    androidGoogleMapsApiKey: requireSetting('GOOGLE_MAPS_ANDROID_KEY'),
  };
  return {
    ...config,
    extra: { ...config.extra, settings },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', mapKeys],
      // Prebuild applies this plugin because the workspace has it, and would add its URL scheme.
      ['expo-dev-client', { addGeneratedScheme: false }],
    ],
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
  };
}
