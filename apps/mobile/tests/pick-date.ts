import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FAKE_DATE_INPUT_LABEL } from '@/dev/services/fake-date-picker';

/** Sets the date field named `label` to `date` (`YYYY-MM-DD`) through `FakeDatePicker`. */
export async function pickDate(label: string, date: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: label }));
  const input = screen.getByLabelText(FAKE_DATE_INPUT_LABEL);
  fireEvent.changeText(input, date);
  fireEvent(input, 'submitEditing');
  await waitFor(() => expect(screen.queryByLabelText(FAKE_DATE_INPUT_LABEL)).toBeNull());
}
