import { randomUUID } from 'node:crypto';
import { addUsedContract } from './contract-data';
import { test } from './fixtures';
import { failRequests, holdRequests } from './requests';

const screens = [
  { name: 'home', role: 'patient', location: '/home' },
  { name: 'invoices', role: 'patient', location: '/invoices' },
  { name: 'invoice', role: 'patient', location: `/invoice/${randomUUID()}` },
  { name: 'contracts', role: 'patient', location: '/contracts' },
  { name: 'contract', role: 'patient', location: `/contract/${randomUUID()}` },
  { name: 'family', role: 'patient', location: '/family' },
  { name: 'bonus', role: 'patient', location: '/bonus' },
  { name: 'dashboard', role: 'midwife', location: '/dashboard' },
  { name: 'referral', role: 'midwife', location: '/referral' },
  { name: 'flyers', role: 'midwife', location: '/flyers' },
  { name: 'referrals', role: 'practice', location: '/referrals' },
] as const;

for (const { name, role, location } of screens) {
  test(`${name} failure and loading`, async ({ app, page, server, texts }) => {
    const isDataRequest = (url: URL) => url.origin === server.url && url.pathname !== '/me';
    const retryButton = page.getByRole('button', { name: texts.common.retry }).first();
    await failRequests(page, isDataRequest);
    await app.open(location, { account: await server.createAccount(role) });
    await retryButton.waitFor();
    await app.capture(`${name}-error`, { fullHeight: true });

    await holdRequests(page, isDataRequest);
    await retryButton.click();
    await app.capture(`${name}-loading`, { fullHeight: true });
  });
}

for (const name of ['invoice', 'contract', 'family']) {
  test(`an unknown id under /${name}`, async ({ app, server }) => {
    await app.open(`/${name}/${randomUUID()}`, { account: await server.createAccount() });
    await app.capture(`${name}-missing`);
  });
}

test('a patient goes offline', async ({ app, context, page, server, texts }) => {
  const account = await server.createAccount();
  await addUsedContract(account);
  await app.open('/home', { account });
  await context.setOffline(true);
  await page.getByText(texts.offline.patientMessage).waitFor();
  await app.capture('home-offline');
});

test('a practice goes offline', async ({ app, context, page, server, texts }) => {
  await app.open('/dashboard', { account: await server.createAccount('practice') });
  await context.setOffline(true);
  await page.getByText(texts.offline.message).waitFor();
  await app.capture('dashboard-offline');
});
