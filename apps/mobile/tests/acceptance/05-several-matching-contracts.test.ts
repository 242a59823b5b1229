import { screen } from '@testing-library/react-native';
import { addContract, addInvoice } from '../patient-data';
import { pressButton } from '../user-actions';
import { launchApp, startServer } from './support';

test('with two matching contracts, a picker decides which insurer gets the invoice', async () => {
  const server = await startServer();
  const account = await server.createAccount();
  const contracts = [
    await addContract(account),
    await addContract(account, {
      insurer_name: 'Elbtal',
      insurer_claims_email: 'leistung@elbtal.example',
    }),
  ];
  const listClaims = () =>
    Promise.all(contracts.map((contract) => server.listMails(contract.insurer_claims_email)));
  const { id } = await addInvoice(account);
  const { user } = await launchApp(server, { account, location: `/invoice/${id}/review` });

  await pressButton('Submit to insurer');

  expect(await screen.findByRole('heading', { name: 'Which contract?' })).toBeOnTheScreen();
  expect(await listClaims()).toEqual([[], []]);

  await user.press(await screen.findByRole('radio', { name: /^Elbtal/ }));
  await pressButton('Send to Elbtal');

  expect(await screen.findByText('Your invoice is on its way to Elbtal.')).toBeOnTheScreen();
  expect(await listClaims()).toEqual([[], [expect.anything()]]);
});
