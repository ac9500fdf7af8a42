import type { ConfigContext, ExpoConfig } from 'expo/config';

const LINKED_PATHS = ['/sign-in', '/sign-in/', '/runner', '/runner/'];

function setting(name: string): string {
  const value: unknown = process.env[name];
  if (typeof value === 'string' && value !== '') return value;
  throw new Error(`${name} must be set to build the app. See .env.example.`);
}

/** Adds what belongs to one operator's build to app.json. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const { origin, hostname: host } = new URL(setting('PUBLIC_URL'));
  const links = LINKED_PATHS.map((path) => ({ scheme: 'https', host, path }));
  return {
    ...config,
    extra: { serverUrl: origin },
    ios: {
      ...config.ios,
      bundleIdentifier: setting('IOS_BUNDLE_ID'),
      associatedDomains: [`applinks:${host}`],
    },
    android: {
      ...config.android,
      package: setting('ANDROID_PACKAGE'),
      intentFilters: [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data: links },
      ],
    },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: setting('ANDROID_MAPS_KEY') }],
    ],
  };
}
