import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Schemas } from '@/lib/api/schemas';
import type { TestAccount } from '@/tests/dev-server';

const INVOICE_PATH = '../../server/extractor/tests/fixtures/osteopath-120.pdf';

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

export async function addChild({ apiClient }: TestAccount) {
  const id = randomUUID();
  const fields = { name: 'Mia Hoffmann', birth_date: '2024-08-02', health_data_consent: true };
  await apiClient.post('/insured-persons', { id, ...fields });
  return id;
}

async function submitInvoice({ apiClient }: TestAccount, fields: object, reimbursement?: string) {
  const id = randomUUID();
  const file = readFileSync(path.resolve(__dirname, INVOICE_PATH));
  const sha256 = createHash('sha256').update(file).digest('hex');
  await apiClient.post('/invoices', { id, page_count: 1 });
  await apiClient.put(`/invoices/${id}/images/1`, file, {
    params: { upload_id: id, size_bytes: file.length, sha256 },
  });
  await apiClient.patch(`/invoices/${id}`, { category: 'outpatient', ...fields });
  await apiClient.post(`/invoices/${id}/submit`, {});
  if (reimbursement) {
    await apiClient.post(`/invoices/${id}/outcome`, {
      status: 'paid',
      reimbursed_eur: reimbursement,
    });
  }
}

/** Adds a contract in its second window, with four sub-limits and paid and pending invoices. */
export async function addUsedContract(account: TestAccount) {
  const { id, sub_limits } = await addContract(account, {
    start_date: '2023-03-01',
    sub_limits: [
      { name: 'Naturheilkunde', cap_eur: '1000.00' },
      { name: 'Vorsorge', cap_eur: '500.00' },
      { name: 'Sehhilfen', cap_eur: '500.00' },
      { name: 'Hilfsmittel', cap_eur: '1000.00' },
    ],
  });
  const invoices = [
    ['Hautarztpraxis Dr. Weiß', '2026-10-12', '200.00', sub_limits[1]!.id, true],
    ['Naturheilpraxis Sommer', '2026-12-02', '660.00', sub_limits[0]!.id, true],
    ['Osteopathie Lindner', '2027-01-04', '310.00', sub_limits[0]!.id, false],
  ] as const;
  for (const [provider_name, service_date, amount_eur, sub_limit_id, isPaid] of invoices) {
    const fields = { provider_name, service_date, amount_eur, sub_limit_id };
    await submitInvoice(account, fields, isPaid ? amount_eur : undefined);
  }
  return id;
}
