import { addChild } from './contract-data';
import { test } from './fixtures';

test('the first family member', async ({ app, page, server, texts }) => {
  await app.open('/family', { account: await server.createAccount() });
  await app.capture('empty');

  await page.getByRole('button', { name: texts.family.add }).click();
  await app.capture('form');
});

test('an existing family member', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await addChild(account);
  await app.open('/family', { account });
  await app.capture('list');

  await page.getByRole('button', { name: /Mia/ }).click();
  await app.capture('edit');

  await page.getByRole('button', { name: texts.family.remove.action }).click();
  await app.capture('remove');
});
