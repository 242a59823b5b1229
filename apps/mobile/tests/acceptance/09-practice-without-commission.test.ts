import { screen } from '@testing-library/react-native';
import { addContract } from '../patient-data';
import { launchApp, startServer } from './support';

/** Launches as a practice whose one referred patient has a contract. */
async function launchAsPractice(location: string) {
  const server = await startServer();
  const account = await server.createAccount('practice');
  const patient = await server.createAccount('patient', {
    referred_by_code: account.profile.referral_code,
  });
  await addContract(patient);
  await launchApp(server, { account, location });
}

test('the dashboard of a practice shows statistics and no commission', async () => {
  await launchAsPractice('/');

  expect(await screen.findByLabelText(/^Referrals: 1,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Active patients: 1,/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Submitted invoices by month/ })).toBeOnTheScreen();
  expect(screen.queryByText(/€|commission/i)).toBeNull();
});

test('a link to the Referral tab leads a practice to its dashboard', async () => {
  await launchAsPractice('/referral');

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Referral' })).toBeNull();
});
