import { test } from './fixtures';

test('start, sign-in and code entry', async ({ app, page, texts }) => {
  const { start, signIn, code } = texts.auth;
  await app.open('/');
  await app.capture('start');

  await page.getByRole('button', { name: start.patient.title }).click();
  await page.getByLabel(signIn.email, { exact: true }).fill('lena@example.org');
  await page.getByLabel(signIn.password, { exact: true }).fill('a long password');
  await app.capture('sign-in');

  await page.getByRole('button', { name: signIn.modes.signIn, exact: true }).click();
  await page.getByText(texts.errors.codes.invalid_credentials).waitFor();
  await app.capture('wrong-password', { fullHeight: true });

  await page.getByRole('link', { name: signIn.forgotPassword }).click();
  await page.getByLabel(code.label).fill('482913');
  await app.capture('reset-password');

  await page.getByRole('button', { name: texts.common.back }).click();
  await page.getByRole('radio', { name: signIn.modes.signUp }).click();
  await app.capture('sign-up', { fullHeight: true });

  await page.getByRole('button', { name: signIn.modes.signUp }).click();
  await page.getByLabel(code.label).fill('482');
  await app.capture('code');

  await page.getByLabel(code.label).fill('482913');
  await page.getByText(texts.errors.codes.invalid_code).waitFor();
  await app.capture('wrong-code');
});

test('failed sign-in with a provider', async ({ app, page, server, texts }) => {
  await page.route(`${server.url}/auth/apple`, (route) => route.abort());
  await app.open('/sign-in?role=midwife');
  await page.getByRole('button', { name: 'Apple' }).click();
  await page.getByRole('button', { name: 'New account' }).click();
  await page.getByText(texts.auth.identity.failed.apple).waitFor();
  await app.capture('provider-failure');
});

test('a referral link before sign-up', async ({ app, page }) => {
  await app.open('/r/K7M4QX');
  await page.getByText(/K7M4QX/).waitFor();
  await app.capture('referral-link');
});
