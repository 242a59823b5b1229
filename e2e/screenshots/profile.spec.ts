import { test } from './fixtures';

test('profile and a failed save', async ({ app, page, server, texts }) => {
  await app.open('/settings/profile', { account: await server.createAccount() });
  await app.capture('patient', { fullHeight: true });

  await page.route(`${server.url}/me`, (route) => route.abort());
  await page.getByRole('button', { name: texts.common.save }).click();
  await page.getByText(texts.errors.connection).waitFor();
  await app.capture('save-failure');
});

for (const role of ['practice', 'midwife'] as const) {
  test(`profile of a ${role}`, async ({ app, server }) => {
    await app.open('/settings/profile', { account: await server.createAccount(role) });
    await app.capture(role, { fullHeight: true });
  });
}
