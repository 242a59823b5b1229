import { test as baseTest, type Page } from '@playwright/test';
import { DevServer, staffLogin } from '@/tests/dev-server';

export const test = baseTest.extend<object, { server: DevServer }>({
  server: [
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    async ({ browserName: _browserName }, provide) => {
      const server = await DevServer.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

export async function signInStaff(page: Page, server: DevServer) {
  await page.goto(`${server.url}/back-office`);
  await page.getByLabel('E-Mail').fill(staffLogin.email);
  await page.getByLabel('Passwort').fill(staffLogin.password);
  await page.getByRole('button', { name: 'Weiter' }).click();
  await page.waitForURL('**/code');
  await page.getByLabel('Code').fill(await server.getLatestCode(staffLogin.email));
  await page.getByRole('button', { name: 'Anmelden' }).click();
  await page.waitForURL('**/invoices');
}
