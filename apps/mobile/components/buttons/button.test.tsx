import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

test('a press calls onPress without the touch event', async () => {
  const onPress = jest.fn();
  render(<Button label="Send" icon="send-outline" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Send" busy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
