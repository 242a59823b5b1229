import { screen, waitFor } from '@testing-library/react-native';
import { getAdapter } from 'axios';
import type { FakeServices } from '@/dev/fake-services';
import { getProblem } from '@/lib/api/problem';
import { addContract, addInvoice, addSubmittedInvoice } from '../patient-data';
import { pickDate } from '../pick-date';
import { findReviewScreen, scanPages, setSampleInvoicePhoto } from '../scan-actions';
import { dropRequest } from '../upload-queue-harness';
import { pressButton } from '../user-actions';
import { launchApp, startServer, stopServers } from './support';

afterEach(stopServers);

describe('check 3: scan and extract', () => {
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
});

describe('check 4: date before start', () => {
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
});

describe('check 5: several matching contracts', () => {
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
});

describe('check 6: offline scan', () => {
  function prepareDevice(services: FakeServices) {
    setSampleInvoicePhoto(services);
    // In airplane mode no request leaves the device, whatever the app believes about its state.
    services.httpClient.defaults.adapter = async (request) =>
      (await services.network.isConnected()) ? getAdapter('http')(request) : dropRequest(request);
  }

  test('a scan in airplane mode is waiting to upload, and reaches Review once online', async () => {
    const server = await startServer();
    const account = await server.createAccount();
    const { services } = await launchApp(server, {
      account,
      location: '/scan',
      prepare: prepareDevice,
    });
    services.network.setConnected(false);

    await scanPages(1);
    expect(await screen.findByText(/waiting to upload/)).toBeOnTheScreen();
    services.network.setConnected(true);

    await findReviewScreen();
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('120.00');
  });
});

describe('check 7: payment and image deletion', () => {
  const DAY_IN_SECONDS = 24 * 60 * 60;

  test('a payment is pushed, lowers the budget and deletes the images after 24 hours', async () => {
    const server = await startServer();
    const account = await server.createAccount();
    await addContract(account);
    const id = await addSubmittedInvoice(account);
    const { services } = await launchApp(server, {
      account,
      async prepare({ notifications }) {
        await notifications.requestPermission();
        await account.apiClient.put('/push-token', notifications.pushToken);
      },
    });
    const budgetCard = await screen.findByRole('button', { name: /^Outpatient/ });
    expect(budgetCard).toHaveTextContent(/€3,000\.00remaining/);

    const { data: invoice } = await account.apiClient.get(`/invoices/${id}`);
    await server.recordStaffOutcome(invoice, { status: 'paid', reimbursed_eur: '100' });

    await waitFor(() => expect(budgetCard).toHaveTextContent(/€2,900\.00remaining/));
    await server.advanceClock(0);
    const pushes = await server.listPushes();
    expect(pushes).toHaveLength(1);

    services.notifications.tapNotification(pushes[0]!.message.data);

    expect(await screen.findByText('€100.00 paid')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /page 1/ })).toBeOnTheScreen();

    await server.advanceClock(DAY_IN_SECONDS);

    expect(await screen.findByText(/deleted after reimbursement/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /page 1/ })).toBeNull();
  });
});

describe('scanning an invoice again with two pages', () => {
  async function scanAgain(prepare: (services: FakeServices) => void) {
    const server = await startServer();
    const account = await server.createAccount();
    await addContract(account);
    const { id } = await addInvoice(account);
    await launchApp(server, { account, location: `/scan?invoiceId=${id}`, prepare });
    await scanPages(2);
    return { submitInvoice: () => account.apiClient.post(`/invoices/${id}/submit`, {}) };
  }

  test('Review shows the new pages', async () => {
    await scanAgain(setSampleInvoicePhoto);

    await findReviewScreen();
    expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
  });

  test('the invoice cannot be submitted after a discard between the pages', async () => {
    const dropSecondPage = jest.fn(dropRequest);
    const { submitInvoice } = await scanAgain((services) => {
      setSampleInvoicePhoto(services);
      services.httpClient.defaults.adapter = (request) =>
        request.url?.endsWith('/images/2') ? dropSecondPage(request) : getAdapter('http')(request);
    });
    await waitFor(() => expect(dropSecondPage).toHaveBeenCalled());

    await pressButton('Discard scan');
    await pressButton('Discard');

    expect(await submitInvoice().catch(getProblem)).toMatchObject({ code: 'pages_missing' });
  });
});
