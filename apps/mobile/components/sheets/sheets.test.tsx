import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Text } from '../base/text';
import { ConfirmSheet } from './confirm-sheet';
import { FormSheet } from './form-sheet';
import { MenuSheet } from './menu-sheet';
import { OptionSheet } from './option-sheet';
import { SheetCoverContext } from './overlay';

// FlatList renders further rows on a timer, which would update it outside act().
jest.useFakeTimers();

const onClose = jest.fn();
beforeEach(() => onClose.mockClear());

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

function SearchSheet({ isCovered }: { isCovered: boolean }) {
  return (
    <SheetCoverContext value={isCovered ? <Text>Locked</Text> : null}>
      <OptionSheet
        visible
        searchable
        title="Insurer"
        options={[]}
        value={null}
        onChange={jest.fn()}
        onClose={onClose}
      />
    </SheetCoverContext>
  );
}

test('a covered sheet shows the cover in place of its content', () => {
  render(<SearchSheet isCovered />);

  expect(screen.getByText('Locked')).toBeVisible();
  expect(screen.getByText('Insurer', { includeHiddenElements: true })).not.toBeVisible();
});

test('text typed in a sheet survives being covered', () => {
  render(<SearchSheet isCovered={false} />);
  fireEvent.changeText(screen.getByRole('searchbox'), 'Barmer');

  screen.rerender(<SearchSheet isCovered />);
  screen.rerender(<SearchSheet isCovered={false} />);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Barmer');
});

test('a confirm sheet cannot be closed while its action runs', async () => {
  render(
    <ConfirmSheet
      visible
      busy
      title="Delete?"
      message="This is final."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );

  await pressButton('Close');
  await pressButton('Cancel');

  expect(onClose).not.toHaveBeenCalled();
});

test('a dirty form sheet closes only after its input is discarded', async () => {
  render(<FormSheet visible dirty title="IBAN" onClose={onClose} />);

  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a menu closes before its action runs, so that the action can open another sheet', async () => {
  const calls: string[] = [];
  render(
    <MenuSheet
      visible
      title="Invoice"
      actions={[{ label: 'Delete', onPress: () => calls.push('action') }]}
      onClose={() => calls.push('close')}
    />,
  );

  await pressButton('Delete');

  expect(calls).toEqual(['close', 'action']);
});
