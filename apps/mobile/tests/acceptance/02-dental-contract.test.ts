import { screen } from '@testing-library/react-native';
import { fillContractForm, saveNewContract } from '../contract-form';
import { pressButton } from '../user-actions';
import { launchApp, startServer } from './support';

test('a dental contract from 2025-03-01 shows €3,000 remaining until 2027-02-28', async () => {
  const server = await startServer();
  const { user } = await launchApp(server, { account: await server.createAccount() });

  await pressButton('Add contract');
  await user.press(await screen.findByRole('radio', { name: 'Dental' }));
  await fillContractForm();
  await saveNewContract();

  expect(await screen.findByRole('button', { name: /^Dental/ })).toHaveTextContent(
    /€3,000\.00remaining until 28 Feb 2027/,
  );
});
