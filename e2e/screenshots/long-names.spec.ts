import { randomUUID } from 'node:crypto';
import { addContract, addInvoice, addSubmittedInvoice } from '@/tests/patient-data';
import { test } from './fixtures';

const PERSON_NAME = 'Maximiliane-Friederike Freifrau von Hohenlohe-Schillingsfürst';
const INSURER_NAME = 'Süddeutsche Krankenzusatzversicherungsgesellschaft auf Gegenseitigkeit';
const PRACTICE_NAME = 'Berufsausübungsgemeinschaft Dr. Müller-Lüdenscheidt & Kolleginnen';

test('patient', async ({ app, page, server, texts }) => {
  const account = await server.createAccount('patient', { name: PERSON_NAME });
  const contractFields = {
    insurer_name: INSURER_NAME,
    insurer_claims_email: 'leistungsabrechnung.zusatzversicherung@sueddeutsche-kranken.example',
    policy_no: 'KV-2019-000-4471-9020-33',
    budget_cap_eur: '100000.00',
  };
  const contract = await addContract(account, {
    ...contractFields,
    sub_limits: [{ name: 'Naturheilverfahren und Heilpraktikerleistungen', cap_eur: '25000.00' }],
  });
  const invoiceFields = { provider_name: PRACTICE_NAME, amount_eur: '9999.99' };
  const payment = { status: 'paid', reimbursed_eur: '8888.88' } as const;
  const paidInvoiceId = await addSubmittedInvoice(account, invoiceFields, payment);
  await addContract(account, { ...contractFields, policy_no: 'KV-2021-000-5582-0131-44' });
  const draft = await addInvoice(account, { ...invoiceFields, amount_eur: '10000.00' });

  for (const [name, location] of Object.entries({
    home: '/home',
    contract: `/contract/${contract.id}`,
    invoice: `/invoice/${paidInvoiceId}`,
    settings: '/settings',
    review: `/invoice/${draft.id}/review`,
  })) {
    await app.open(location, { account });
    await app.capture(name, { fullHeight: true });
  }

  await page.getByRole('button', { name: texts.review.submit }).click();
  await page.getByRole('radio', { name: INSURER_NAME }).first().click();
  await app.capture('contract-picker');
});

test('midwife', async ({ app, server }) => {
  const account = await server.createAccount('midwife', { practice_name: PRACTICE_NAME });
  await account.apiClient.post('/flyer-orders', {
    id: randomUUID(),
    quantity: 200,
    street: 'Bischöflich-Geistlicher-Rat-Josef-Zinnbauer-Straße 112',
    postcode: '25764',
    city: 'Hellschen-Heringsand-Unterschaar',
  });

  for (const screen of ['dashboard', 'flyers']) {
    await app.open(`/${screen}`, { account });
    await app.capture(screen, { fullHeight: true });
  }
});
