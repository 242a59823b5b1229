import { screen } from '@testing-library/react-native';
import { submittedFields } from '@/dev/fake-server/invoices';
import { renderInvoice } from '@/tests/render-invoice';
import { pressButton } from '@/tests/user-actions';
import type { Invoice } from '../queries';

const occurred_at = '2026-12-15T10:00:00Z';
const paidFields: Partial<Invoice> = {
  ...submittedFields,
  status: 'paid',
  reimbursed_eur: '100.00',
  own_share_eur: '20.00',
  timeline: [
    { id: 1, status: 'submitted', actor: 'system', reimbursed_eur: null, occurred_at },
    { id: 2, status: 'paid', actor: 'patient', reimbursed_eur: '100.00', occurred_at },
  ],
};

test('a paid invoice shows the reimbursement and the own share', async () => {
  await renderInvoice('', paidFields);

  expect(await screen.findByText('€100.00 paid')).toBeOnTheScreen();
  expect(screen.getByText('€20.00')).toBeOnTheScreen();
});

test("the timeline marks only the patient's own entries", async () => {
  await renderInvoice('', paidFields);

  expect(
    await screen.findByLabelText('Submitted, 15 Dec · to Nordlicht Kranken'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid, 15 Dec · €100.00 · your entry')).toBeOnTheScreen();
});

test('a note replaces deleted pages', async () => {
  await renderInvoice('', { ...paidFields, images: [], images_deleted_at: occurred_at });

  expect(await screen.findByText(/deleted after reimbursement/)).toBeOnTheScreen();
});

test('a rejected invoice shows its reason', async () => {
  await renderInvoice('', { status: 'rejected', reject_reason: 'The prescription is missing.' });

  expect(await screen.findByText('The prescription is missing.')).toBeOnTheScreen();
});

test('a rejected invoice leads to Review', async () => {
  await renderInvoice('', { status: 'rejected' });

  await pressButton('Edit and resubmit');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('120.00');
});

test('a draft is deleted after a confirmation', async () => {
  const { server } = await renderInvoice('', { status: 'draft' });

  await pressButton('More actions');
  await pressButton('Delete invoice');
  await pressButton('Delete');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  expect(server.records.invoices).toEqual([]);
});

test('a submitted invoice cannot be deleted', async () => {
  await renderInvoice('', submittedFields);

  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: 'View contract' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete invoice' })).toBeNull();
});

test('a link to a deleted invoice says that it is gone', async () => {
  await renderInvoice('', {}, { invoices: [] });

  expect(await screen.findByText('Invoice not found')).toBeOnTheScreen();
});
