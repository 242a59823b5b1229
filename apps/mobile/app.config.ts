import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'de.salbei.app';

export default function createConfig(): ExpoConfig {
  return {
    name: 'Salbei',
    slug: 'salbei',
    scheme: 'salbei',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: BUNDLE_ID, usesAppleSignIn: true },
    android: { package: BUNDLE_ID, allowBackup: false },
    plugins: ['expo-router', 'expo-secure-store', ['expo-sqlite', { useSQLCipher: true }]],
    experiments: { typedRoutes: true },
  };
}
