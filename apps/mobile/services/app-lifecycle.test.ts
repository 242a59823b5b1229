import { AppState } from 'react-native';
import { deviceAppLifecycle } from './app-lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
] as const)('the native state %s is reported as %s', (status, expected) => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);

  AppState.currentState = status;
  addEventListener.mock.lastCall![1](status);

  expect(listener).toHaveBeenCalledWith(expected);
  expect(deviceAppLifecycle.getState()).toBe(expected);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = deviceAppLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
