import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** Paths on the server's host that open the app: magic links and referral codes. */
const LINK_PATH_PREFIXES = ['/auth/magic', '/r/'];

function withLinkDomain(config: ExpoConfig, apiUrl: string): ExpoConfig {
  const { protocol, hostname } = new URL(apiUrl);
  if (protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must use https, but is ${apiUrl}`);
  }

  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

// The plugin also adds pods that the iOS build needs, so it runs even without a client id.
function withGoogleSignIn(config: ExpoConfig, iosClientId: string | undefined): ExpoConfig {
  const iosUrlScheme = iosClientId
    ? iosClientId.split('.').reverse().join('.')
    : 'com.googleusercontent.apps.unconfigured';
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-nitro-google-signin', { iosUrlScheme }]],
  };
}

// Expo's template lets iOS use http on the local network, and Android allows it before version 9.
function withoutCleartextTraffic(config: ExpoConfig): ExpoConfig {
  const infoPlist = {
    ...config.ios?.infoPlist,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  };
  return withAndroidManifest({ ...config, ios: { ...config.ios, infoPlist } }, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return manifestConfig;
  });
}

/** Adds the release settings that .env.example lists to the static ones in app.json. */
export default function createConfig(context: ConfigContext): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const googleServicesFile = process.env.GOOGLE_SERVICES_FILE;

  let config = withoutCleartextTraffic(context.config as ExpoConfig);
  config = withGoogleSignIn(config, googleIosClientId);
  if (apiUrl) {
    config = withLinkDomain(config, apiUrl);
  }
  if (googleServicesFile) {
    config = { ...config, android: { ...config.android, googleServicesFile } };
  }
  return config;
}
