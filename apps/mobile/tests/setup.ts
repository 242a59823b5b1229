import 'react-native-gesture-handler/jestSetup';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { i18n } from '@/lib/i18n';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The Android build of this package requires its native module at import time.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// jest-expo's mock of this module returns no values.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  ...jest.requireActual('./node-crypto').nodeCrypto,
}));
// The app loads its fonts before it renders. An icon without its font updates outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
// expo-router's testing library replaces Reanimated with this mock, which lacks these two.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
  useReducedMotion: () => false,
}));

configure({ asyncUtilTimeout: 10_000 });

// React reports act() violations and invalid props through console.error, so each call fails the test.
const consoleErrorSpy = jest.spyOn(console, 'error');

beforeEach(async () => {
  consoleErrorSpy.mockClear();
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
});

afterEach(() => expect(consoleErrorSpy).not.toHaveBeenCalled());
