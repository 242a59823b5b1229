import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fillContractForm, saveNewContract } from '../contract-form';
import type { DevServer } from '../dev-server';
import { addContract } from '../patient-data';
import { pickDate } from '../pick-date';
import { fillField, pressButton } from '../user-actions';
import { launchApp, startServer, stopServers } from './support';

afterEach(stopServers);

describe('check 8: midwife commission', () => {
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
});

describe('check 9: practice without commission', () => {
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
});
