import { execFileSync } from 'node:child_process';
import path from 'node:path';
import germanTexts from '@/assets/locales/de.json';
import englishTexts from '@/assets/locales/en.json';

/** Runs the config plugins as a native build would, without writing a native project. */
function introspectConfig(apiUrl: string) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.resolve(__dirname, '..'),
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig('https://api.example.com');
const { manifest } = android.manifest;
const [application] = manifest.application;

test('an API URL without https is refused', () => {
  expect(() => introspectConfig('http://api.example.com')).toThrow('must use https');
});

describe('iOS', () => {
  test.each([
    ['release', '..'],
    ['dev', '../dev'],
  ])('the %s build links the module that excludes databases from backups', (_name, directory) => {
    const output = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'],
      { cwd: path.resolve(__dirname, directory), encoding: 'utf8' },
    );

    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({ swiftModuleNames: ['BackupExclusion'] }),
    );
  });

  test('every permission text is the English localization', () => {
    // expo-dev-client removes its local network text from release builds.
    const permissionTexts = Object.entries(ios.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(permissionTexts)).toEqual(englishTexts.ios);
  });

  test('every permission text has a German localization', () => {
    expect(Object.keys(germanTexts.ios)).toEqual(Object.keys(englishTexts.ios));
  });

  test('App Transport Security has no exception', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test("the API's host is the universal link domain", () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:api.example.com',
    ]);
  });

  test('the reversed Google client id is a URL scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ['com.googleusercontent.apps.123-abc'],
    });
  });
});

describe('Android', () => {
  test("the app's manifest requests only permissions that are in use", () => {
    const entries: { $: Record<string, string> }[] = manifest['uses-permission'];
    const permissions = entries
      .filter((entry) => entry.$['tools:node'] !== 'remove')
      .map((entry) => entry.$['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('backups are off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('cleartext traffic is off', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test.each(['/auth/magic', '/r/'])("%s on the API's host is a verified app link", (pathPrefix) => {
    const expectedData = {
      'android:scheme': 'https',
      'android:host': 'api.example.com',
      'android:pathPrefix': pathPrefix,
    };

    expect(application.activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ 'android:autoVerify': 'true' }),
        data: expect.arrayContaining([{ $: expectedData }]),
      }),
    );
  });
});
