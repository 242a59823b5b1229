import { screen } from '@testing-library/react-native';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

async function editField(label: string, text: string) {
  const app = await renderScreen('/settings/profile');
  await fillField(label, text);
  return { ...app, saveButton: screen.getByRole('button', { name: 'Save' }) };
}

test.each([
  ['at61 1904 3002 3457 3201', 'AT611904300234573201'],
  ['', null],
])('the IBAN input "%s" is saved as %s', async (text, expectedIban) => {
  const { user, server, saveButton } = await editField('Your IBAN', text);

  await user.press(saveButton);

  await screen.findByText('Profile saved');
  expect(server.records.profile.iban).toBe(expectedIban);
});

test('a field error of the server stands beside its field', async () => {
  const { user, server, saveButton } = await editField('First and last name', 'Lena Sommer');
  server.mock
    .onPatch('/me')
    .reply(...buildProblemReply(422, 'validation_failed', [{ field: 'name', code: 'too_long' }]));

  await user.press(saveButton);

  expect(await screen.findByHintText(/too long/)).toHaveAccessibleName('First and last name');
});

test('a failed save is shown and keeps the input', async () => {
  const { user, server, saveButton } = await editField('First and last name', 'Lena Sommer');
  server.mock.onPatch('/me').networkError();

  await user.press(saveButton);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First and last name')).toHaveDisplayValue('Lena Sommer');
});

test('leaving with unsaved changes asks first', async () => {
  await editField('First and last name', 'Lena Sommer');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a practice has a practice name and no IBAN', async () => {
  const profile = buildProfile({ role: 'practice' });
  await renderScreen('/settings/profile', { records: { profile } });

  expect(await screen.findByLabelText('Practice name')).toHaveDisplayValue('Praxis Morgenrot');
  expect(screen.queryByLabelText('Your IBAN')).not.toBeOnTheScreen();
});
