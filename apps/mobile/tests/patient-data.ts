import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Schemas } from '../lib/api/schemas';
import type { TestAccount } from './dev-server';

type Invoice = Schemas['Invoice'];
type InvoiceFields = Schemas['UpdateInvoiceRequest'];

const PHOTO_PATH = '../../../server/extractor/tests/fixtures/osteopath-120.jpg';

export async function addContract(
  { apiClient }: TestAccount,
  fields: Partial<Schemas['CreateContractRequest']> = {},
) {
  const response = await apiClient.post<Schemas['Contract']>('/contracts', {
    id: randomUUID(),
    type: 'outpatient',
    insurer_name: 'Nordlicht Kranken',
    insurer_claims_email: 'leistung@nordlicht.example',
    policy_no: 'AZ-4471902',
    start_date: '2025-03-01',
    ...fields,
  });
  return response.data;
}

/** Creates an empty draft with one page, and returns its id. */
export async function uploadInvoice({ apiClient }: TestAccount) {
  const id = randomUUID();
  // Decoders ignore bytes after a JPEG's end, and a unique file causes no duplicate warning.
  const file = Buffer.concat([readFileSync(path.resolve(__dirname, PHOTO_PATH)), Buffer.from(id)]);
  const sha256 = createHash('sha256').update(file).digest('hex');
  await apiClient.post('/invoices', { id, page_count: 1 });
  await apiClient.put(`/invoices/${id}/images/1`, file, {
    params: { upload_id: id, size_bytes: file.length, sha256 },
  });
  return id;
}

/** Creates a draft that is ready to be submitted, without running the extraction. */
export async function addInvoice(account: TestAccount, fields: InvoiceFields = {}) {
  const id = await uploadInvoice(account);
  const response = await account.apiClient.patch<Invoice>(`/invoices/${id}`, {
    amount_eur: '120.00',
    provider_name: 'Osteopathie Lindner',
    service_date: '2027-01-04',
    category: 'outpatient',
    ...fields,
  });
  return response.data;
}

/** Creates and submits an invoice, records `outcome` as the patient, and returns the id. */
export async function addSubmittedInvoice(
  account: TestAccount,
  fields: InvoiceFields = {},
  outcome?: Schemas['OutcomeRequest'],
) {
  const { id } = await addInvoice(account, fields);
  await account.apiClient.post(`/invoices/${id}/submit`, {});
  if (outcome) await account.apiClient.post(`/invoices/${id}/outcome`, outcome);
  return id;
}
