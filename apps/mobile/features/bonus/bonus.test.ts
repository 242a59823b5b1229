import { screen } from '@testing-library/react-native';
import { buildBonusProgram } from '@/dev/fake-server/bonus';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';
import type { BonusProgram } from './queries';

async function openForm(bonusProgram: BonusProgram | null) {
  const app = await renderScreen('/bonus', { records: { bonusProgram } });
  const name = bonusProgram ? 'Edit' : 'Add bonus program';
  await pressButton(name);
  return { ...app, saveButton: await screen.findByRole('button', { name: 'Save' }) };
}

test('an active program shows its status and start bonus', async () => {
  await renderScreen('/bonus', { records: { bonusProgram: buildBonusProgram() } });

  expect(await screen.findByText('€100.00')).toBeOnTheScreen();
  expect(screen.getByText('You’re taking part')).toBeOnTheScreen();
});

test('a missing start bonus is not shown as an amount', async () => {
  const bonusProgram = buildBonusProgram({ start_bonus_eur: null });
  await renderScreen('/bonus', { records: { bonusProgram } });

  expect(await screen.findByText('Not entered yet')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  await renderScreen('/bonus', {
    prepare: ({ server }) => server.mock.onGet('/bonus-program').reply(500),
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('the tab shows an edited start bonus', async () => {
  const { user, saveButton } = await openForm(buildBonusProgram());

  await fillField('Start bonus', '14,99');
  await user.press(saveButton);

  expect(await screen.findByText('€14.99')).toBeOnTheScreen();
});

test('an insurer is required', async () => {
  const { user, saveButton } = await openForm(null);

  await user.press(saveButton);

  expect(await screen.findByText('Please choose one of the options.')).toBeOnTheScreen();
});

test('an active program requires a member number', async () => {
  const { user, saveButton } = await openForm(buildBonusProgram());

  await user.clear(screen.getByLabelText('Member number'));
  await user.press(saveButton);

  expect(await screen.findByHintText('Please fill this in.')).toHaveAccessibleName('Member number');
});

test('an unlisted insurer is saved under its typed name', async () => {
  const { user, server, saveButton } = await openForm(null);

  await pressButton('Statutory insurer');
  await user.paste(screen.getByPlaceholderText('Search'), 'Heilfürsorge');
  await user.press(screen.getByRole('radio', { name: 'Other insurer' }));
  await fillField('Name of your insurer', 'Heilfürsorge');
  await user.press(saveButton);

  await screen.findByRole('button', { name: 'Edit' });
  expect(server.records.bonusProgram).toMatchObject({
    insurer_name: 'Heilfürsorge',
    active: false,
  });
});
