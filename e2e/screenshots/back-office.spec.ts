import { randomUUID } from 'node:crypto';
import { addContract, addSubmittedInvoice } from '@/tests/patient-data';
import { signInStaff } from '../fixtures';
import { test } from './fixtures';

test('pages', async ({ app, page, server }) => {
  const midwife = await server.createAccount('midwife');
  const address = { street: 'Musterweg 12', postcode: '20095', city: 'Hamburg' };
  await midwife.apiClient.post('/flyer-orders', { id: randomUUID(), quantity: 100, ...address });
  const patient = await server.createAccount('patient', {
    referred_by_code: midwife.profile.referral_code,
  });
  await patient.apiClient.post('/advisor-requests', {
    id: randomUUID(),
    message: 'Welcher Tarif zahlt Osteopathie?',
  });
  await addContract(patient);
  const invoiceId = await addSubmittedInvoice(patient);
  await signInStaff(page, server);

  for (const [name, path] of Object.entries({
    invoices: 'invoices',
    invoice: `invoices/${invoiceId}`,
    commissions: 'commissions',
    'flyer-orders': 'flyer-orders',
    flyer: `flyers/${midwife.profile.id}`,
    'advisor-requests': 'advisor-requests',
    account: `accounts?email=${patient.profile.email}`,
    'audit-log': 'audit-log',
    'sign-in': 'sign-in',
  })) {
    await page.goto(`${server.url}/back-office/${path}`);
    await app.capture(name);
  }
});
