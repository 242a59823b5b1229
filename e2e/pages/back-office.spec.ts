import { expect } from '@playwright/test';
import { addContract, addSubmittedInvoice } from '@/tests/patient-data';
import { signInStaff, test } from '../fixtures';

test('a staff user marks an invoice as paid', async ({ page, server }) => {
  const patient = await server.createAccount('patient');
  await addContract(patient);
  const invoiceId = await addSubmittedInvoice(patient);
  await signInStaff(page, server);

  await page.getByRole('searchbox').fill(patient.profile.email);
  await page.getByRole('button', { name: 'Suchen' }).click();
  await page.getByRole('link', { name: /^S-/ }).click();
  await page.getByRole('radio', { name: 'Ausgezahlt' }).check();
  await page.getByLabel('Erstattung').fill('100,00');
  await page.getByRole('button', { name: 'Speichern' }).click();

  await expect(page.getByRole('status')).toHaveText('Gespeichert.');
  const { data: invoice } = await patient.apiClient.get(`/invoices/${invoiceId}`);
  expect(invoice).toMatchObject({ status: 'paid', reimbursed_eur: '100.00' });
});
