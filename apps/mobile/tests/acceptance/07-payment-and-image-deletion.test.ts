import { screen, waitFor } from '@testing-library/react-native';
import { addContract, addSubmittedInvoice } from '../patient-data';
import { launchApp, startServer } from './support';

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
