import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pinTimeZone } from '@/tests/time-zone';

import { deviceDatePicker, type DateDialogProps } from './date-picker';

// On iOS the picker is a view in our sheet; on Android it is a dialog with buttons of its own.
const isIos = Platform.OS === 'ios';

function renderDialog(props: Partial<DateDialogProps> = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <deviceDatePicker.Dialog
      title="Date"
      initialDate="2025-03-01"
      startWithYear={false}
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

function getNativeProps() {
  return isIos
    ? screen.getByLabelText('Date').props
    : (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

function confirmDate(date: Date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function cancelDialog() {
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else getNativeProps().onDismiss();
}

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  pinTimeZone(timeZone);

  test('confirming the initial date returns it unchanged', () => {
    const { onConfirm } = renderDialog();

    confirmDate(getNativeProps().value);

    expect(onConfirm).toHaveBeenCalledWith('2025-03-01');
  });

  test.each([0, 23])('a date picked with the hour %i is returned as its local day', (hour) => {
    const { onConfirm } = renderDialog();

    confirmDate(new Date(2026, 11, 31, hour));

    expect(onConfirm).toHaveBeenCalledWith('2026-12-31');
  });
});

test('cancelling returns no date', () => {
  const { onConfirm, onCancel } = renderDialog();

  cancelDialog();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a birth date starts with the year selectable', () => {
  renderDialog({ startWithYear: true });

  expect(getNativeProps()).toMatchObject(
    isIos ? { display: 'spinner' } : { startOnYearSelection: true },
  );
});

test('dates before 1970 stay selectable when only a maximum is set', () => {
  renderDialog({ maximumDate: '2027-01-09' });

  expect(getNativeProps().minimumDate.getFullYear()).toBe(1900);
});
