import { act, screen } from '@testing-library/react-native';
import { getProblem } from '@/lib/api/problem';
import { fillContractForm, saveNewContract } from '../contract-form';
import { addContract, addInvoice, addSubmittedInvoice } from '../patient-data';
import { pickDate } from '../pick-date';
import { fillField, pressButton } from '../user-actions';
import { launchApp, startServer, stopServers } from './support';

afterEach(stopServers);

describe('check 1: new patient', () => {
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
});

describe('check 2: dental contract', () => {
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
});

describe('check 10: biometric lock', () => {
  test('after two minutes in the background, the lock prompt appears before any data', async () => {
    const server = await startServer();
    const { services } = await launchApp(server, {
      account: await server.createAccount('patient', { name: 'Lena Hoffmann' }),
      prepare: ({ localAuthentication }) => (localAuthentication.hasPasscode = true),
    });
    const { appLifecycle, clock, localAuthentication } = services;
    await screen.findByText('Salbei is locked');
    localAuthentication.answerPrompt(true);
    await screen.findByText(/Lena/);

    await act(async () => appLifecycle.setState('background'));
    clock.advanceTime(120_000);
    await act(async () => appLifecycle.setState('active'));

    expect(localAuthentication.promptCount).toBe(2);
    expect(screen.getByText('Salbei is locked')).toBeOnTheScreen();
    expect(screen.queryByText(/Lena/)).not.toBeOnTheScreen();
  });
});

describe('check 11: data deletion', () => {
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
});
