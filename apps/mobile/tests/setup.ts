import 'react-native-gesture-handler/jestSetup';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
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
// expo-router's testing library installs this mock too, but only for modules imported after it.
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// Reanimated's mock lacks these two functions.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
  useReducedMotion: () => false,
}));

// With a cold cache, a query that waits for a screen also waits for Babel to compile its modules.
configure({ asyncUtilTimeout: 30_000 });

// React captures a stack trace for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
// React calls this for each component that it renders, and the preset's jest.fn() stores each call.
performance.now = Date.now;

// The cache's throttled write leaves a timer of up to 1 s, longer than Jest waits for a worker.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// React reports act() violations and invalid props through console.error, so each call fails the test.
const consoleErrorSpy = jest.spyOn(console, 'error');

beforeEach(async () => {
  consoleErrorSpy.mockClear();
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
});

afterEach(() => expect(consoleErrorSpy).not.toHaveBeenCalled());
