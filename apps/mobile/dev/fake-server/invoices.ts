import type { Schemas } from '@/lib/api/schemas';
import type { FakeServer } from '.';
import { addCollectionRoutes } from './collection';
import { buildContract } from './contracts';
import type { FakeRecords } from './records';
import { buildProblemReply } from './replies';

type Invoice = Schemas['Invoice'];

const TIMESTAMP = '2027-01-09T10:00:00Z';

export const submittedFields = {
  status: 'submitted',
  editable: false,
  accepts_outcome: true,
  reject_reason: null,
  latest_submission: { id: '00000000-0000-4000-8000-0000000000b1', outcome: 'accepted' },
  timeline: [
    { id: 1, status: 'submitted', actor: 'system', reimbursed_eur: null, occurred_at: TIMESTAMP },
  ],
  submitted_at: TIMESTAMP,
} satisfies Partial<Invoice>;

/** An invoice in review that was read with high confidence and matches the default contract. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  const contractId = buildContract().id;
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    reference: 'S-7K4M9Q4D',
    status: 'review',
    editable: true,
    accepts_outcome: false,
    page_count: 1,
    images: [
      {
        page: 1,
        upload_id: '00000000-0000-4000-8000-0000000000d1',
        content_type: 'image/jpeg',
        size_bytes: 3,
        preview_count: 1,
      },
    ],
    amount_eur: '120.00',
    provider_name: 'Osteopathie Lindner',
    service_date: '2027-01-04',
    category: 'outpatient',
    confidence: { amount: 0.95, provider: 0.9, date: 0.9 },
    insured_person_id: null,
    contract_id: contractId,
    matching_contract_ids: [contractId],
    sub_limit_id: null,
    expected_reimbursement_eur: '108.00',
    reimbursed_eur: null,
    own_share_eur: null,
    reject_reason: null,
    duplicate_of: null,
    latest_submission: null,
    timeline: [],
    created_at: TIMESTAMP,
    submitted_at: null,
    paid_at: null,
    images_deleted_at: null,
    ...overrides,
  };
}

/** Returns the invoice that a URL below `/invoices/{id}` names. */
export function findInvoice(records: FakeRecords, url: string | undefined): Invoice | undefined {
  return records.invoices.find(({ id }) => id === url?.split('/')[2]);
}

export function addInvoiceRoutes({ mock, records }: FakeServer): void {
  function replyWithInvoice(url: string | undefined, changes?: Partial<Invoice>): [number, object] {
    const invoice = findInvoice(records, url);
    return invoice ? [200, Object.assign(invoice, changes)] : buildProblemReply(404, 'not_found');
  }

  addCollectionRoutes(
    mock,
    '/invoices',
    () => records.invoices,
    (fields) => buildInvoice({ status: 'draft', images: [], ...fields }),
  );
  mock.onGet(/^\/invoices\/[^/]+$/).reply(({ url }) => replyWithInvoice(url));
  mock.onPost(/\/submit$/).reply(({ url }) => replyWithInvoice(url, submittedFields));
  mock.onPost(/\/outcome$/).reply(({ url, data }) => replyWithInvoice(url, JSON.parse(data)));
}
