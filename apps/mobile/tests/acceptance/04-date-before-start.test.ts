import { screen } from '@testing-library/react-native';
import { addContract, addInvoice } from '../patient-data';
import { pickDate } from '../pick-date';
import { pressButton } from '../user-actions';
import { launchApp, startServer } from './support';

test('an invoice dated before the only contract starts cannot be submitted', async () => {
  const server = await startServer();
  const account = await server.createAccount();
  const contract = await addContract(account, { start_date: '2025-03-01' });
  const { id } = await addInvoice(account);
  await launchApp(server, { account, location: `/invoice/${id}/review` });
  await screen.findByText(contract.insurer_name);

  await pickDate('Service date', '2025-02-20');
  await pressButton('Submit to insurer');

  const name = 'No contract covers this date';
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(await server.listMails(contract.insurer_claims_email)).toEqual([]);
});
