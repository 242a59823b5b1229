import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from './toast-provider';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderToasts() {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  const showToast: typeof result.current = (options) => act(() => result.current(options));
  return showToast;
}

test('a toast disappears after four seconds', () => {
  renderToasts()({ message: 'Saved' });
  expect(screen.getByRole('alert', { name: 'Saved' })).toBeVisible();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a second toast gets its own full duration', () => {
  const showToast = renderToasts();
  showToast({ message: 'First' });
  act(() => jest.advanceTimersByTime(3000));

  showToast({ message: 'Second' });
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('pressing the action runs it and dismisses the toast', () => {
  const onPress = jest.fn();
  renderToasts()({ message: 'Scan is ready', action: { label: 'Review', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Review' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
