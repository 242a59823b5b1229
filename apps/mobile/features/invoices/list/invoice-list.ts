import type { Scan } from '@/features/upload-queue/scan';
import { createSearchMatcher, parseAmount, toCalendarDate } from '@/lib/format';
import { getInvoiceState, stateProperties, type InvoiceGroup } from '../invoice-state';
import type { InvoiceSummary } from '../queries';

export type InvoiceFilter = InvoiceGroup | 'all';

interface MonthGroup {
  /** `YYYY-MM` */
  month: string;
  invoices: InvoiceSummary[];
}

/** A new scan has its invoice's id, and its row stands in for that invoice. */
export function omitQueuedInvoices(
  invoices: InvoiceSummary[],
  scans: Pick<Scan, 'id' | 'isReplacement'>[],
): InvoiceSummary[] {
  return invoices.filter(
    (invoice) => !scans.some((scan) => !scan.isReplacement && scan.id === invoice.id),
  );
}

/** `searchText` can be an amount, or parts of the provider, the amount and the reference. */
export function filterInvoices(
  invoices: InvoiceSummary[],
  filter: InvoiceFilter,
  searchText: string,
): InvoiceSummary[] {
  const matchesSearch = createSearchMatcher(searchText);
  const searchedAmount = parseAmount(searchText);

  function matchesInvoice({ provider_name, amount_eur, reference }: InvoiceSummary): boolean {
    const text = [provider_name, amount_eur, amount_eur?.replace('.', ','), reference].join(' ');
    return matchesSearch(text) || (amount_eur !== null && amount_eur === searchedAmount);
  }

  return invoices
    .filter(
      (invoice) => filter === 'all' || stateProperties[getInvoiceState(invoice)].group === filter,
    )
    .filter(matchesInvoice);
}

/** Groups by service date, or by the day of the scan where that is missing. Newest first. */
export function groupByMonth(invoices: InvoiceSummary[]): MonthGroup[] {
  const datedInvoices = invoices
    .map((invoice) => ({
      invoice,
      date: invoice.service_date ?? toCalendarDate(new Date(invoice.created_at)),
    }))
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));

  const groups: MonthGroup[] = [];
  for (const { invoice, date } of datedInvoices) {
    const month = date.slice(0, 'YYYY-MM'.length);
    const lastGroup = groups.at(-1);
    if (lastGroup?.month === month) lastGroup.invoices.push(invoice);
    else groups.push({ month, invoices: [invoice] });
  }
  return groups;
}

/** Adds whole cents, so the sum is exact. Returns null when nothing has been paid. */
export function sumReimbursements(invoices: InvoiceSummary[]): string | null {
  const totalCents = invoices
    .filter(({ status }) => status === 'paid')
    .reduce((sum, { reimbursed_eur }) => sum + Number(reimbursed_eur?.replace('.', '') ?? 0), 0);
  return totalCents > 0 ? (totalCents / 100).toFixed(2) : null;
}
