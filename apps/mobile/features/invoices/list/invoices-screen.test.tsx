import { screen } from '@testing-library/react-native';
import { buildInsuredPerson } from '@/dev/fake-server/contracts';
import { buildInvoice } from '@/dev/fake-server/invoices';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { UPLOAD_URL_PATTERN } from '@/dev/fake-server/uploads';
import { renderScreen } from '@/tests/render-screen';
import { scanPages } from '@/tests/scan-actions';
import { pressButton } from '@/tests/user-actions';

function renderList() {
  const paid = buildInvoice({
    id: 'paid',
    provider_name: 'Naturheilpraxis Sommer',
    service_date: '2026-12-02',
    status: 'paid',
    reimbursed_eur: '108.00',
  });
  return renderScreen('/invoices', { records: { invoices: [buildInvoice(), paid] } });
}

test('invoices are listed by month with their status', async () => {
  await renderList();

  const name = 'Naturheilpraxis Sommer, 2 Dec · Outpatient, €120.00, Paid';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('the status filter hides other invoices', async () => {
  const { user } = await renderList();

  await user.press(await screen.findByRole('radio', { name: 'Reimbursed' }));

  expect(screen.getByText('Naturheilpraxis Sommer')).toBeOnTheScreen();
  expect(screen.queryByText('Osteopathie Lindner')).toBeNull();
});

test('a search without results offers to show all invoices', async () => {
  const { user } = await renderList();
  await user.paste(await screen.findByRole('searchbox'), 'Optik');

  await user.press(screen.getByRole('button', { name: 'Show all invoices' }));

  expect(await screen.findByText('Osteopathie Lindner')).toBeOnTheScreen();
});

test('a fresh scan opens Review', async () => {
  const { user } = await renderList();

  await user.press(await screen.findByRole('button', { name: /Lindner/ }));

  expect(await screen.findByRole('heading', { name: 'Review invoice' })).toBeOnTheScreen();
});

test('a row names the treated family member', async () => {
  const child = buildInsuredPerson();
  const invoices = [buildInvoice({ insured_person_id: child.id })];
  await renderScreen('/invoices', { records: { invoices, insuredPersons: [child] } });

  expect(await screen.findByText('4 Jan · Outpatient · Mia Hoffmann')).toBeOnTheScreen();
});

test('a long list renders only its first rows', async () => {
  const invoices = Array.from({ length: 1000 }, (_, index) => buildInvoice({ id: `${index}` }));
  await renderScreen('/invoices', { records: { invoices } });

  expect((await screen.findAllByText('Osteopathie Lindner')).length).toBeLessThan(50);
});

test('without invoices, the tab offers the first scan', async () => {
  await renderScreen('/invoices');

  expect(await screen.findByRole('button', { name: 'Scan your first invoice' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { user, server } = await renderScreen('/invoices', {
    prepare: ({ server }) =>
      server.mock.onGet('/invoices').reply(...buildProblemReply(503, 'service_unavailable')),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.mock.onGet('/invoices').reply(200, [buildInvoice()]);

  await user.press(retryButton);

  expect(await screen.findByText('Osteopathie Lindner')).toBeOnTheScreen();
});

test('the tab opens offline after only Home was visited', async () => {
  const { user, services } = await renderScreen('/home', {
    records: { invoices: [buildInvoice()] },
  });
  await screen.findByText('Osteopathie Lindner');
  services.network.setConnected(false);

  await user.press(screen.getByRole('button', { name: 'All invoices' }));

  expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a queued scan is listed above the invoices', async () => {
  const { server, restartApp } = await renderList();
  server.mock.onPut(UPLOAD_URL_PATTERN).reply(...buildProblemReply(503, 'service_unavailable'));
  await pressButton('Scan invoice');
  await scanPages(1);

  await restartApp('/invoices');

  await screen.findByText('New scan');
  const rows = screen.getAllByRole('button', { name: /^(New scan|Osteopathie Lindner)/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/New scan/);
});
