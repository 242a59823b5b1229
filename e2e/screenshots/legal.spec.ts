import { test } from './fixtures';

test('privacy notice and legal notice', async ({ app, page, texts }) => {
  await app.open('/legal/privacy');
  await app.capture('privacy', { fullHeight: true });

  await page.getByRole('button', { name: texts.legal.imprint.title }).click();
  await app.capture('imprint');
});

test('legal notice while the server is unreachable', async ({ app, page, server }) => {
  await page.route(`${server.url}/legal`, (route) => route.abort());
  await app.open('/legal/imprint');
  await app.capture('imprint-error');
});

test('legal notice in a browser', async ({ app, page, server }) => {
  await page.goto(`${server.url}/legal-notice`);
  await app.capture('public-page', { fullHeight: true });
});
