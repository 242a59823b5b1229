import { render, screen, userEvent } from '@testing-library/react-native';

import { ListRow } from './list-row';
import { SwitchRow } from './switch-row';

test('a pressable row is one button named by all of its texts', () => {
  render(
    <ListRow
      title="Optik Brandt"
      subtitle="1 Dec"
      value="€240.00"
      status={{ label: 'Rejected', tone: 'danger' }}
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByRole('button')).toHaveAccessibleName('Optik Brandt, 1 Dec, €240.00, Rejected');
});

test('pressing a switch row reports the opposite value', async () => {
  const onChange = jest.fn();
  render(<SwitchRow title="App lock" value onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
