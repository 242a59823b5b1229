import { addContract, addInvoice, addSubmittedInvoice } from '@/tests/patient-data';
import { test } from './fixtures';
import { overrideInvoice } from './requests';

test('list and details', async ({ app, context, page, server, texts }) => {
  const account = await server.createAccount();
  await app.open('/invoices', { account });
  await app.capture('empty');

  await addContract(account, { reimbursement_percent: 90 });
  await addContract(account, { type: 'dental', policy_no: 'ZZ-1180' });
  await addSubmittedInvoice(
    account,
    { provider_name: 'Optik Brandt', amount_eur: '240.00', service_date: '2026-12-01' },
    { status: 'rejected', reject_reason: 'Die ärztliche Verordnung fehlt.' },
  );
  await addSubmittedInvoice(
    account,
    { provider_name: 'Naturheilpraxis Sommer', amount_eur: '186.50', service_date: '2026-12-02' },
    { status: 'paid', reimbursed_eur: '167.85' },
  );
  await addSubmittedInvoice(
    account,
    { provider_name: 'Zahnarztpraxis Dr. Aydin', category: 'dental', service_date: '2026-12-14' },
    { status: 'approved', reimbursed_eur: '98.40' },
  );
  await addSubmittedInvoice(account, { provider_name: 'Osteopathie Lindner' });
  await addInvoice(account, { provider_name: 'Physio am Markt', amount_eur: null });
  await server.advanceClock(24 * 60 * 60);
  await page.getByText('Physio am Markt').waitFor();
  await app.capture('list');

  const providersByStatus = {
    paid: /Sommer/,
    approved: /Aydin/,
    rejected: /Optik/,
    draft: /Physio/,
  };
  for (const [status, name] of Object.entries(providersByStatus)) {
    await page.getByRole('button', { name }).click();
    await page.getByText(texts.invoices.facts.contract, { exact: true }).waitFor();
    await app.capture(`detail-${status}`, { fullHeight: true });
    await page.getByRole('button', { name: texts.common.back }).click();
  }

  await page.getByRole('button', { name: /Lindner/ }).click();
  const { more, recordOutcome } = texts.invoices.detail.actions;
  await page.getByRole('button', { name: recordOutcome }).waitFor();
  await app.capture('detail-submitted', { fullHeight: true });
  await page.getByRole('button', { name: more }).click();
  await app.capture('menu');
  await page.getByRole('button', { name: recordOutcome }).last().click();
  await app.capture('outcome', { fullHeight: true });
  await page.getByRole('radio', { name: texts.invoices.outcome.options.rejected.title }).click();
  await app.capture('outcome-rejected', { fullHeight: true });

  await app.open('/invoices');
  await page.getByRole('searchbox').fill('Akupunktur');
  await context.setOffline(true);
  await app.capture('offline-no-results');
});

test('details after a send with an unknown outcome', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addContract(account);
  const { id } = await addInvoice(account);
  await overrideInvoice(page, id, { latest_submission: { id, outcome: 'unknown' } });
  await app.open(`/invoice/${id}`, { account });
  await page.getByText(texts.invoices.banners.unknown.title).waitFor();
  await app.capture('detail-unknown', { fullHeight: true });

  await page.getByRole('button', { name: texts.invoices.detail.actions.more }).click();
  await page.getByRole('button', { name: texts.invoices.detail.actions.delete }).click();
  await page.getByText(texts.invoices.delete.unknownMessage).waitFor();
  await app.capture('delete-unknown');
});
