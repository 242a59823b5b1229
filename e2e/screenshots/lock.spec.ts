import { test } from './fixtures';

test('lock screen', async ({ app, server }) => {
  await app.open('/', { account: await server.createAccount(), hasPasscode: true });
  await app.capture('locked');
});
