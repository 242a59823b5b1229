import { test } from './fixtures';

test('unknown link', async ({ app }) => {
  await app.open('/no-such-page');
  await app.capture('not-found');
});
