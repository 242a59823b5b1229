import { screen } from '@testing-library/react-native';
import { getProblem } from '@/lib/api/problem';
import { addContract, addInvoice, addSubmittedInvoice } from '../patient-data';
import { pressButton } from '../user-actions';
import { launchApp, startServer } from './support';

test('"Delete my data" removes the images at once, marks the account and signs out', async () => {
  const server = await startServer();
  const account = await server.createAccount('patient');
  await addContract(account);
  await addSubmittedInvoice(account);
  await addInvoice(account);
  expect(server.countStoredFiles()).toBe(2);
  await launchApp(server, { account });

  await pressButton('Settings');
  await pressButton(/^Delete my data, /);
  await pressButton('Delete my data');
  await pressButton('Delete for good');

  await screen.findByText('Your account is closed and your data is being deleted.');
  expect(await screen.findByRole('button', { name: /Midwife/ })).toBeOnTheScreen();
  expect(server.countStoredFiles()).toBe(0);
  // The server answers with this code once deletion_requested_at is set.
  expect(await account.apiClient.get('/me').catch(getProblem)).toMatchObject({
    code: 'account_deleted',
  });
});
