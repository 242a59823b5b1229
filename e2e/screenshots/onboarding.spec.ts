import { test } from './fixtures';

test('patient', async ({ app, page, server, texts }) => {
  const { fields } = texts.bonus;
  const continueButton = page.getByRole('button', { name: texts.common.continue });
  await app.open('/', { account: await server.signUp('patient') });
  await page.getByLabel(texts.profile.name).fill('Lena Hoffmann');
  await continueButton.click();
  await app.capture('person');

  await page.getByRole('button', { name: texts.profile.birthDate }).click();
  await page.getByRole('button', { name: texts.common.done }).click();
  await continueButton.click();
  await page.getByLabel(texts.profile.iban.label).fill('DE89370400440532013000');
  await page.getByRole('button', { name: fields.insurer }).click();
  await page.getByPlaceholder(texts.common.search).fill('tech');
  await app.capture('insurer-search');

  await page.getByRole('radio', { name: 'Techniker' }).click();
  await page.getByRole('switch', { name: fields.active }).click();
  await page.getByLabel(fields.memberNumber).fill('A123456780');
  await app.capture('payout', { fullHeight: true });

  await continueButton.click();
  await page.getByRole('checkbox').waitFor();
  await app.capture('consent', { fullHeight: true });

  const { profile: midwife } = await server.createAccount('midwife');
  await page.getByLabel(texts.referrals.field.label).fill(midwife.referral_code!);
  await page.getByText(/Morgenrot/).waitFor();
  await app.capture('referral-code', { fullHeight: true });
});

for (const role of ['practice', 'midwife'] as const) {
  test(role, async ({ app, server }) => {
    await app.open('/', { account: await server.signUp(role) });
    await app.capture(role);
  });
}
