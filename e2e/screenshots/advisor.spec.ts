import { test } from './fixtures';

test('advisor request', async ({ app, page, server, texts }) => {
  await app.open('/advisor', { account: await server.createAccount() });
  await app.capture('form', { fullHeight: true });

  await page.getByLabel(texts.advisor.message).fill('Welcher Tarif übernimmt Osteopathie?');
  await page.getByRole('button', { name: texts.advisor.send }).click();
  await page.getByText(texts.advisor.sent.title).waitFor();
  await app.capture('sent');
});
