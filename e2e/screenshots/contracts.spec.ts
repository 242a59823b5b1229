import { addContract } from '@/tests/patient-data';
import { addChild, addUsedContract } from './contract-data';
import { test } from './fixtures';

test('a new patient', async ({ app, page, server, texts }) => {
  await app.open('/home', { account: await server.createAccount() });
  await app.capture('home-empty');

  await page.getByRole('tab', { name: texts.contracts.title }).click();
  await app.capture('list-empty');
});

test('several contracts', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addUsedContract(account);
  await addContract(account, { type: 'dental', policy_no: 'ZZ-20931', budget_cap_eur: '1000.00' });
  await addContract(account, {
    type: 'inpatient',
    insurer_name: 'Elbtal Versicherung',
    policy_no: '88-120-553',
    budget_cap_eur: null,
    insured_person_id: await addChild(account),
  });
  await addContract(account, {
    type: 'dental',
    insurer_name: 'Süddeutsche Zusatzversicherung auf Gegenseitigkeit',
    policy_no: 'KV-2019-000-4471-9020-33',
    status: 'ended',
    end_date: '2026-10-31',
  });
  await app.open('/home', { account });
  await app.capture('home');

  await page.getByRole('tab', { name: texts.contracts.title }).click();
  await app.capture('list', { fullHeight: true });

  await page.getByRole('button', { name: /Süddeutsche/ }).click();
  await app.capture('detail-ended', { fullHeight: true });
});

test('contract detail', async ({ app, page, server, texts: { contracts: texts } }) => {
  const account = await server.createAccount();
  await app.open(`/contract/${await addUsedContract(account)}`, { account });
  await app.capture('detail', { fullHeight: true });

  await page.getByRole('button', { name: texts.detail.previousWindow }).click();
  await app.capture('detail-earlier-window');

  await page.getByRole('button', { name: texts.end.action }).click();
  await app.capture('end');
});

test('a contract without a cap', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addContract(account, { type: 'inpatient', budget_cap_eur: null });
  await app.open('/home', { account });
  await app.capture('home-no-cap');

  await page.getByRole('button', { name: /Nordlicht/ }).click();
  await app.capture('detail-no-cap');

  await page.getByRole('button', { name: texts.contracts.delete.action }).click();
  await app.capture('delete');
});

test('a contract that has not begun', async ({ app, page, server }) => {
  const account = await server.createAccount();
  await addContract(account, { start_date: '2027-03-01' });
  await app.open('/home', { account });
  await app.capture('home-upcoming');

  await page.getByRole('button', { name: /Nordlicht/ }).click();
  await app.capture('detail-upcoming');
});

test('only an ended contract', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addContract(account, { status: 'ended' });
  await app.open('/home', { account });
  await app.capture('home-all-ended');

  await page.getByRole('tab', { name: texts.contracts.title }).click();
  await page.getByRole('button', { name: /Nordlicht/ }).click();
  await page.getByRole('button', { name: texts.contracts.reactivate.action }).click();
  await app.capture('reactivate');
});

test('leaving an edited contract', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  const { id } = await addContract(account);
  await app.open(`/contract/${id}`, { account });
  await page.getByRole('button', { name: texts.common.edit }).click();
  await page.getByRole('textbox', { name: texts.contracts.fields.policyNumber }).fill('AZ-4471903');
  await app.capture('edit');

  await page.getByRole('button', { name: texts.common.back }).click();
  await page.getByText(texts.common.discard.title).waitFor();
  await app.capture('discard');
});

test('contract form', async ({ app, page, server, texts: { contracts: texts } }) => {
  await app.open('/contract/new', { account: await server.createAccount() });
  await app.capture('form');

  await page.getByRole('button', { name: texts.form.save }).click();
  await app.capture('form-errors');

  await page.getByLabel(texts.fields.insurer, { exact: true }).fill('Nordlicht Kranken');
  await page.getByLabel(texts.fields.policyNumber).fill('AZ-4471902');
  await page.getByLabel(texts.fields.claimsEmail).fill('leistung@nordlicht.example');
  await page.getByRole('button', { name: texts.fields.startDate }).click();
  await page.getByLabel('YYYY-MM-DD').press('Enter');
  await page.getByRole('button', { name: texts.form.tariffDetails }).click();
  await page.getByRole('button', { name: texts.form.addSubLimit }).click();
  await app.capture('form-tariff', { fullHeight: true });

  await page.getByPlaceholder(texts.form.subLimitNamePlaceholder).fill('Naturheilkunde');
  await page.getByRole('textbox').last().fill('1000');
  await page.getByRole('button', { name: texts.form.save }).click();
  await app.capture('form-confirm-address');
});
