import { screen } from '@testing-library/react-native';
import { pickDate } from '../pick-date';
import { fillField, pressButton } from '../user-actions';
import { launchApp, startServer } from './support';

const email = 'lena@example.org';

test('a new patient signs up by email, finishes onboarding and is asked for a contract', async () => {
  const server = await startServer();
  const { user } = await launchApp(server);

  await pressButton(/^Patient/);
  await user.press(await screen.findByRole('radio', { name: 'Create account' }));
  await fillField('Email', email);
  await fillField('Password', 'a long password');
  await pressButton('Create account');
  const codeField = await screen.findByLabelText('Six-digit code');
  await user.paste(codeField, await server.getLatestCode(email));

  await fillField('First and last name', 'Lena Hoffmann');
  await pickDate('Date of birth', '1991-04-17');
  await pressButton('Continue');

  await fillField('Your IBAN', 'de89 3704 0044 0532 0130 00');
  await pressButton('Statutory insurer');
  await user.paste(screen.getByPlaceholderText('Search'), 'techniker');
  await user.press(screen.getByRole('radio', { name: /Techniker Krankenkasse/ }));
  await user.press(screen.getByRole('switch', { name: /Bonus program/ }));
  await fillField('Member number', 'a123456780');
  await pressButton('Continue');

  await user.press(await screen.findByRole('checkbox'));
  await pressButton('Get started');

  expect(await screen.findByText('Add your first contract')).toBeOnTheScreen();
});
