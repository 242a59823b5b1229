import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fillContractForm, saveNewContract } from '../contract-form';
import type { DevServer } from '../dev-server';
import { pickDate } from '../pick-date';
import { fillField, pressButton } from '../user-actions';
import { launchApp, startServer } from './support';

/** Returns the path of the link in the shared message. */
async function shareCode() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressButton('Share code');
  return share.mock.lastCall?.[0].message?.match(/\/r\/\w+/)?.[0];
}

async function signUpAndAddContract(server: DevServer, location: string | undefined) {
  const { user } = await launchApp(server, { account: await server.signUp('patient'), location });
  await fillField('First and last name', 'Lena Hoffmann');
  await pickDate('Date of birth', '1991-04-17');
  await pressButton('Continue');
  await pressButton('Statutory insurer');
  await user.press(await screen.findByRole('radio', { name: /AOK Bayern/ }));
  await pressButton('Continue');
  await user.press(await screen.findByRole('checkbox'));
  await pressButton('Get started');
  await pressButton('Add contract');
  await fillContractForm();
  await saveNewContract();
  await screen.findByRole('button', { name: /^Outpatient/ });
}

test('a midwife has one referral and €50 pending once her patient adds a contract', async () => {
  const server = await startServer();
  const midwife = await server.createAccount('midwife');
  await launchApp(server, { account: midwife, location: '/referral' });
  const linkPath = await shareCode();
  await screen.unmountAsync();

  await signUpAndAddContract(server, linkPath);
  await screen.unmountAsync();

  await launchApp(server, { account: midwife });
  expect(await screen.findByLabelText(/^Referrals: 1,/)).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Pending: €50.00, Approved: €0.00, Paid: €0.00' }),
  ).toBeOnTheScreen();
});
