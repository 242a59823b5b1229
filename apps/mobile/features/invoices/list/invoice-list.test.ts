import { buildInvoice } from '@/dev/fake-server/invoices';
import {
  filterInvoices,
  groupByMonth,
  omitQueuedInvoices,
  sumReimbursements,
} from './invoice-list';

const osteopath = buildInvoice({ provider_name: 'Osteopathie Müller', amount_eur: '120.00' });
const dentist = buildInvoice({
  provider_name: 'Dr. Aydin',
  amount_eur: '1885.40',
  reference: 'S-ACDEFGHJ',
});

test.each([
  [' MUELLER  osteo ', osteopath],
  ['120 €', osteopath],
  ['1885,4', dentist],
  ['1.885,40', dentist],
  ['s-acde', dentist],
])('the search for "%s" finds its invoice', (searchText, expected) => {
  expect(filterInvoices([osteopath, dentist], 'all', searchText)).toEqual([expected]);
});

test('a text search does not match an invoice without an amount', () => {
  const blank = buildInvoice({ provider_name: null, amount_eur: null });

  expect(filterInvoices([blank], 'all', 'Aydin')).toEqual([]);
});

test('an invoice that is being sent counts as pending', () => {
  const sending = buildInvoice({ latest_submission: { id: '1', outcome: 'sending' } });

  expect(filterInvoices([osteopath, sending], 'pending', '')).toEqual([sending]);
});

test('months and their invoices are ordered by service date, newest first', () => {
  const [early, january, late] = ['2026-12-01', '2027-01-04', '2026-12-31'].map((date) =>
    buildInvoice({ service_date: date }),
  );

  expect(groupByMonth([early!, january!, late!])).toEqual([
    { month: '2027-01', invoices: [january] },
    { month: '2026-12', invoices: [late, early] },
  ]);
});

test('an invoice without a service date is listed in the month of its scan', () => {
  const invoice = buildInvoice({ service_date: null, created_at: '2026-11-15T10:00:00Z' });

  expect(groupByMonth([invoice])).toEqual([{ month: '2026-11', invoices: [invoice] }]);
});

test('reimbursements add up to the cent', () => {
  const invoices = ['0.10', '0.20', '1057.70'].map((amount) =>
    buildInvoice({ status: 'paid', reimbursed_eur: amount }),
  );

  expect(sumReimbursements(invoices)).toBe('1058.00');
});

test('an approved amount is not counted as reimbursed', () => {
  expect(
    sumReimbursements([buildInvoice({ status: 'approved', reimbursed_eur: '5.00' })]),
  ).toBeNull();
});

test('an invoice is hidden behind its first scan, but not behind new pages', () => {
  const { id } = osteopath;

  expect(omitQueuedInvoices([osteopath], [{ id, isReplacement: false }])).toEqual([]);
  expect(omitQueuedInvoices([osteopath], [{ id, isReplacement: true }])).toEqual([osteopath]);
});
