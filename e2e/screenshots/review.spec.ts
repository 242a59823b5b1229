import { addContract, addInvoice, addSubmittedInvoice, uploadInvoice } from '@/tests/patient-data';
import { addChild } from './contract-data';
import { test } from './fixtures';
import { failRequests, overrideInvoice } from './requests';

test('from review to confirmation', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addContract(account, { reimbursement_percent: 90 });
  const { id } = await addInvoice(account);
  await overrideInvoice(page, id, { confidence: { amount: 0.9, provider: 0.9, date: 0.5 } });
  await app.open(`/invoice/${id}/review`, { account });
  await page.getByText('Nordlicht Kranken', { exact: true }).waitFor();
  await app.capture('low-confidence');

  await addContract(account, { insurer_name: 'Elbtal Versicherung', policy_no: '88-120-553' });
  await page.getByRole('button', { name: texts.review.submit }).click();
  await page.getByRole('radio', { name: /Nordlicht/ }).click();
  await app.capture('contract-picker');

  await page.getByRole('button', { name: /Nordlicht/ }).click();
  await page.getByRole('heading', { name: texts.review.submitted.title }).waitFor();
  await app.capture('submitted');
});

test('running extraction', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const id = await uploadInvoice(account);
  await overrideInvoice(page, id, { status: 'extracting' });
  await app.open(`/invoice/${id}/review`, { account });
  await page.getByText(texts.review.extracting).waitFor();
  await app.capture('extracting');
});

test('failed extraction', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const id = await uploadInvoice(account);
  await overrideInvoice(page, id, { status: 'review' });
  await app.open(`/invoice/${id}/review`, { account });
  await page.getByText(texts.review.unreadable.title).waitFor();
  await app.capture('unreadable');
  await page.getByRole('button', { name: texts.review.submit }).click();
  await app.capture('field-errors', { fullHeight: true });
});

test('missing pages', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addContract(account);
  const { id } = await addInvoice(account);
  await overrideInvoice(page, id, { page_count: 2 });
  await app.open(`/invoice/${id}/review`, { account });
  await page.getByText(texts.review.missingPages.title).waitFor();
  await app.capture('missing-pages', { fullHeight: true });
});

test('no matching contract', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const { id } = await addInvoice(account, { amount_eur: '10000.00' });
  await app.open(`/invoice/${id}/review`, { account });
  await page.getByText(texts.review.noContract.message).waitFor();
  await app.capture('no-contract', { fullHeight: true });
  await page.getByRole('button', { name: texts.review.submit }).click();
  await page.getByText(texts.review.noContract.blocked).waitFor();
  await app.capture('blocked');
});

test('duplicate with sub-limits', async ({ app, context, page, server, texts }) => {
  const account = await server.createAccount();
  await addContract(account, { sub_limits: [{ name: 'Naturheilkunde', cap_eur: '1000.00' }] });
  await addSubmittedInvoice(account);
  const { id } = await addInvoice(account);
  await app.open(`/invoice/${id}/review`, { account });
  await page.getByText(texts.review.subLimit.hint).waitFor();
  await app.capture('duplicate', { fullHeight: true });
  await page.getByRole('button', { name: texts.review.submit }).click();
  await page.getByText(texts.review.duplicate.question).waitFor();
  await app.capture('duplicate-confirmation');
  await page.getByRole('button', { name: texts.review.duplicate.confirm }).click();
  await page.getByRole('radio', { name: /Naturheilkunde/ }).click();
  await app.capture('sub-limit');
  await page.getByRole('button', { name: texts.common.close }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: texts.review.submit }).click();
  await app.capture('offline');
});

test('a family without an IBAN', async ({ app, page, server, texts }) => {
  const account = await server.createAccount('patient', { iban: null });
  await addContract(account, { insured_person_id: await addChild(account) });
  const { id } = await addInvoice(account);
  await app.open(`/invoice/${id}/review`, { account });
  await page.getByRole('button', { name: texts.review.submit }).click();
  await page.getByRole('radio', { name: /Mia/ }).click();
  await app.capture('person');

  await page.getByRole('button', { name: texts.review.saveAndSend }).click();
  await page.getByRole('textbox', { name: texts.profile.iban.label }).waitFor();
  await app.capture('iban');

  await page.getByRole('button', { name: texts.common.close }).click();
  await app.capture('family', { fullHeight: true });
  await page.getByRole('button', { name: texts.review.delete }).click();
  await app.capture('delete');
});

test('a rejected invoice whose resubmission fails', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addContract(account);
  const rejection = { status: 'rejected', reject_reason: 'Die Verordnung fehlt.' } as const;
  const id = await addSubmittedInvoice(account, {}, rejection);
  await app.open(`/invoice/${id}/review`, { account });
  await app.capture('rejected', { fullHeight: true });

  await failRequests(page, /\/submit$/, 429, 'submission_limit_reached');
  await page.getByRole('button', { name: texts.review.submit }).click();
  await page.getByText(texts.errors.codes.submission_limit_reached).waitFor();
  await app.capture('submit-failure');
});

for (const outcome of ['sending', 'refused', 'unknown'] as const) {
  test(`submission outcome ${outcome}`, async ({ app, page, server, texts }) => {
    const account = await server.createAccount();
    await addContract(account);
    const { id } = await addInvoice(account);
    const editable = outcome !== 'sending';
    await overrideInvoice(page, id, { editable, latest_submission: { id, outcome } });
    await app.open(`/invoice/${id}/review`, { account });
    await page.getByText(texts.invoices.banners[outcome].title).waitFor();
    await app.capture(outcome);

    if (outcome === 'unknown') {
      await page.getByRole('button', { name: texts.review.submit }).click();
      await page.getByText(texts.review.resend.title).waitFor();
      await app.capture('resend');
    }
  });
}
