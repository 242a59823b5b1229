import { act, screen, waitFor } from '@testing-library/react-native';
import { buildInvoice, submittedFields } from '@/dev/fake-server/invoices';
import { buildProfile } from '@/dev/fake-server/profile';
import { renderScreen } from '@/tests/render-screen';
import { pressButton } from '@/tests/user-actions';

const invoice = buildInvoice(submittedFields);
const invoiceMessage = { type: 'invoice_updated', invoice_id: invoice.id };

async function findInvoiceScreen() {
  await screen.findByRole('heading', { name: 'Invoice' });
  return screen.findByText(invoice.provider_name!);
}

function launchByTap(hasPasscode: boolean) {
  return renderScreen('/', {
    records: { invoices: [invoice] },
    prepare({ services }) {
      services.localAuthentication.hasPasscode = hasPasscode;
      services.notifications.tapNotification(invoiceMessage);
    },
  });
}

test('a launch does not ask for permission', async () => {
  const { services } = await renderScreen('/settings');

  await screen.findByText('Lena Hoffmann');

  expect(services.notifications.permission).toBe('undetermined');
});

test('a launch with permission registers the device', async () => {
  const { server, services } = await renderScreen('/settings', {
    prepare: (context) => context.services.notifications.requestPermission(),
  });

  await waitFor(() => expect(server.records.pushToken).toEqual(services.notifications.pushToken));
});

test('a device that launched offline registers when it reconnects', async () => {
  const { server, services } = await renderScreen('/settings', {
    prepare(context) {
      context.services.notifications.permission = 'granted';
      context.services.network.setConnected(false);
    },
  });
  await screen.findByText('You are offline');

  services.network.setConnected(true);

  await waitFor(() => expect(server.records.pushToken).not.toBeNull());
});

test('a tap that launches the app opens the invoice', async () => {
  await launchByTap(false);

  expect(await findInvoiceScreen()).toBeOnTheScreen();
});

test('Back leads home from an invoice that a tap opened', async () => {
  await launchByTap(false);
  await findInvoiceScreen();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a tap shows the invoice only after the unlock', async () => {
  const { services } = await launchByTap(true);
  await screen.findByText('Salbei is locked');
  expect(screen.queryByText(/Osteopathie/, { includeHiddenElements: true })).toBeNull();

  await act(async () => services.localAuthentication.answerPrompt(true));

  expect(await findInvoiceScreen()).toBeOnTheScreen();
});

test('Back returns to the screen that was open before the tap', async () => {
  const { services } = await renderScreen('/home', { records: { invoices: [invoice] } });
  await pressButton('Settings');
  await act(async () => services.notifications.tapNotification(invoiceMessage));
  await findInvoiceScreen();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a sheet of the previous screen is hidden after a tap', async () => {
  const { services } = await renderScreen('/settings', { records: { invoices: [invoice] } });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await act(async () => services.notifications.tapNotification(invoiceMessage));

  await findInvoiceScreen();
  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});

test("a partner's tap above Settings returns to the tabs", async () => {
  const { services } = await renderScreen('/dashboard', {
    records: { profile: buildProfile({ role: 'midwife' }) },
  });
  await pressButton('Settings');

  await act(async () => services.notifications.tapNotification({ type: 'flyer_order_shipped' }));

  await screen.findByRole('tab', { name: 'Flyers', selected: true });
  expect(screen.queryByText('Sign out', { includeHiddenElements: true })).toBeNull();
});

test('a tap on a shipping message opens the flyers', async () => {
  const { services } = await renderScreen('/dashboard', {
    records: { profile: buildProfile({ role: 'practice' }) },
  });
  await screen.findByRole('tab', { name: 'Dashboard' });

  await act(async () => services.notifications.tapNotification({ type: 'flyer_order_shipped' }));

  expect(await screen.findByRole('tab', { name: 'Flyers', selected: true })).toBeOnTheScreen();
});
