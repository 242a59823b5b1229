import { randomUUID } from 'node:crypto';
import type { TestAccount } from '@/tests/dev-server';
import { addContract, addSubmittedInvoice } from '@/tests/patient-data';

export async function addChild({ apiClient }: TestAccount) {
  const id = randomUUID();
  const fields = { name: 'Mia Hoffmann', birth_date: '2024-08-02', health_data_consent: true };
  await apiClient.post('/insured-persons', { id, ...fields });
  return id;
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
    const payment = { status: 'paid', reimbursed_eur: amount_eur } as const;
    await addSubmittedInvoice(account, fields, isPaid ? payment : undefined);
  }
  return id;
}
