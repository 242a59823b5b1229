import { randomUUID } from 'node:crypto';
import { staffLogin } from '@/tests/dev-server';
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
    'invoices-empty': 'invoices?search=nobody@example.org',
    invoice: `invoices/${invoiceId}`,
    'invoice-missing': `invoices/${randomUUID()}`,
    commissions: 'commissions',
    'flyer-orders': 'flyer-orders',
    flyer: `flyers/${midwife.profile.id}`,
    'advisor-requests': 'advisor-requests',
    'account-search': 'accounts',
    account: `accounts?email=${patient.profile.email}`,
    'audit-log': 'audit-log',
  })) {
    await page.goto(`${server.url}/back-office/${path}`);
    await app.capture(name, { fullHeight: true });
  }
});

test('sign-in', async ({ app, page, server }) => {
  async function submitPassword(password: string): Promise<void> {
    await page.getByLabel('E-Mail').fill(staffLogin.email);
    await page.getByLabel('Passwort').fill(password);
    await page.getByRole('button', { name: 'Weiter' }).click();
  }

  await page.goto(`${server.url}/back-office`);
  await app.capture('sign-in');

  await submitPassword('a wrong password');
  await page.getByRole('alert').waitFor();
  await app.capture('wrong-password');

  await submitPassword(staffLogin.password);
  await page.waitForURL('**/code');
  await app.capture('code');
});
