import { screen } from '@testing-library/react-native';
import { addContract } from '../patient-data';
import { findReviewScreen, scanPages, setSampleInvoicePhoto } from '../scan-actions';
import { pressButton } from '../user-actions';
import { launchApp, startServer } from './support';

test('a scanned osteopath invoice opens Review pre-filled, with the outpatient contract', async () => {
  const server = await startServer();
  const account = await server.createAccount();
  await addContract(account, { type: 'outpatient', insurer_name: 'Nordlicht Kranken' });
  await launchApp(server, { account, prepare: setSampleInvoicePhoto });

  await pressButton('Scan invoice');
  await scanPages(1);

  await findReviewScreen();
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('120.00');
  expect(screen.getByLabelText('Provider')).toHaveDisplayValue(/Tiefenthal/i);
  expect(screen.getByRole('button', { name: 'Service date' })).toHaveTextContent(/4 Feb 2026/);
  expect(await screen.findByText('Nordlicht Kranken')).toBeOnTheScreen();
});
