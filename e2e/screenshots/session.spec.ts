import type { TestAccount } from '@/tests/dev-server';
import { test } from './fixtures';
import { holdRequests } from './requests';

/** Returns the name under which the preview's secure store holds the account's database key. */
function getKeyName({ profile }: TestAccount): string {
  return `database-key.${profile.id}`;
}

test('a launch without a cached profile', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await app.open('/', { account });
  // Without its key, the database is created anew.
  await page.evaluate((name) => localStorage.removeItem(name), getKeyName(account));
  await page.route(`${server.url}/me`, (route) => route.abort());
  await app.open('/');
  await page.getByText(texts.errors.connection).waitFor();
  await app.capture('profile-error');

  await holdRequests(page, `${server.url}/me`);
  await page.getByRole('button', { name: texts.common.retry }).click();
  await app.capture('profile-loading');
});

test('a database that does not open', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await app.open('/', { account });
  await page.evaluate((name) => localStorage.setItem(name, 'wrong-key'), getKeyName(account));
  await app.open('/');
  await page.getByText(texts.navigation.crash.message).waitFor();
  await app.capture('crash');
});

test('a session that the server has ended', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await account.apiClient.post('/auth/sign-out');
  await app.open('/', { account });
  await page.getByText(texts.errors.codes.unauthenticated).waitFor();
  await app.capture('expired');
});
