import { test } from './fixtures';

test('without a program', async ({ app, server }) => {
  await app.open('/bonus', { account: await server.createAccount() });
  await app.capture('empty');
});

test('with an active program', async ({ app, page, server, texts }) => {
  const account = await server.createAccount();
  await account.apiClient.put('/bonus-program', {
    insurer_name: 'AOK PLUS - Die Gesundheitskasse für Sachsen und Thüringen',
    member_no: 'A123456780',
    active: true,
  });
  await app.open('/bonus', { account });
  await app.capture('without-start-bonus');

  await page.getByRole('button', { name: texts.bonus.addStartBonus }).click();
  await page.getByRole('textbox', { name: texts.bonus.startBonus }).fill('120');
  await app.capture('form', { fullHeight: true });

  await page.getByRole('button', { name: texts.common.save }).click();
  await page.getByRole('button', { name: texts.common.edit }).waitFor();
  await app.capture('active', { fullHeight: true });
});
