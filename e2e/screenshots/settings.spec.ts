import { test } from './fixtures';

test('settings of a patient', async ({ app, page, server, texts }) => {
  const { theme, language, signOut } = texts.settings;
  page.on('dialog', (dialog) => dialog.accept());
  await app.open('/settings', { account: await server.createAccount(), hasPasscode: true });
  await app.capture('patient', { fullHeight: true });

  const sheets = { theme: theme.title, language: language.title, 'sign-out': signOut.action };
  for (const [sheetName, buttonName] of Object.entries(sheets)) {
    await page.getByRole('button', { name: buttonName }).click();
    await app.capture(sheetName);
    await page.keyboard.press('Escape');
  }

  await page.context().setOffline(true);
  await page.getByRole('button', { name: texts.settings.export.title }).click();
  await app.capture('offline', { fullHeight: true });
});

test('settings of a midwife whose phone has no passcode', async ({ app, server }) => {
  await app.open('/settings', { account: await server.createAccount('midwife') });
  await app.capture('midwife');
});

for (const role of ['patient', 'midwife'] as const) {
  test(`deletion for a ${role}`, async ({ app, page, server, texts }) => {
    await app.open('/settings/delete', { account: await server.createAccount(role) });
    await app.capture(`deletion-${role}`, { fullHeight: true });

    await page.getByRole('button', { name: texts.settings.deletion.title }).click();
    await app.capture(`deletion-${role}-confirmation`);
  });
}
