import { test } from './fixtures';
import { holdRequests } from './requests';

const LINK_LOCATION = '/auth/magic?token=expired';

test('failed, pending and expired', async ({ app, page, server, texts }) => {
  const verificationUrl = `${server.url}/auth/magic/verify`;
  await page.route(verificationUrl, (route) => route.abort());
  await app.open(LINK_LOCATION);
  await page.getByText(texts.auth.link.failed).waitFor();
  await app.capture('failure');

  const releaseVerification = await holdRequests(page, verificationUrl);
  await page.getByRole('button', { name: texts.common.retry }).click();
  await page.getByText(texts.auth.link.signingIn).waitFor();
  await app.capture('signing-in');

  releaseVerification();
  await page.getByText(texts.auth.link.expired.title).waitFor();
  await app.capture('expired');
});

test('while signed in', async ({ app, page, server, texts }) => {
  await app.open(LINK_LOCATION, { account: await server.createAccount() });
  await page.getByText(texts.auth.link.alreadySignedIn.title).waitFor();
  await app.capture('already-signed-in');
});

test('password reset', async ({ app, page, texts: { auth } }) => {
  await app.open('/sign-in');
  await page.getByLabel(auth.signIn.email, { exact: true }).fill('reset@example.org');
  await page.getByRole('link', { name: auth.signIn.forgotPassword }).click();
  await page.getByLabel(auth.code.label).waitFor();
  await app.open(LINK_LOCATION);
  await page.getByText(auth.reset.message).waitFor();
  await app.capture('reset-password');
});

test('sign-up after a restart', async ({ app, page, texts: { auth } }) => {
  await app.open('/sign-in');
  await page.getByRole('radio', { name: auth.signIn.modes.signUp }).click();
  await page.getByLabel(auth.signIn.email, { exact: true }).fill('sign-up@example.org');
  await page.getByLabel(auth.signIn.password, { exact: true }).fill('a long password');
  await page.getByRole('button', { name: auth.signIn.modes.signUp }).click();
  await page.getByLabel(auth.code.label).waitFor();
  await app.open(LINK_LOCATION);
  await page.getByText(auth.link.signUp.message).waitFor();
  await app.capture('sign-up');
});

test('in a browser', async ({ app, page, server }) => {
  await page.goto(`${server.url}${LINK_LOCATION}`);
  await app.capture('public-page');
});
