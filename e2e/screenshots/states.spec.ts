import { randomUUID } from 'node:crypto';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { test } from './fixtures';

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
] as const;

for (const { name, role, location } of screens) {
  test(`${name} failure and loading`, async ({ app, page, server, texts }) => {
    const [status, json] = buildProblemReply(500, 'internal_error');
    const isDataRequest = (url: URL) => url.origin === server.url && url.pathname !== '/me';
    const retryButton = page.getByRole('button', { name: texts.common.retry }).first();
    await page.route(isDataRequest, (route) => route.fulfill({ status, json }));
    await app.open(location, { account: await server.createAccount(role) });
    await retryButton.waitFor();
    await app.capture(`${name}-error`, { fullHeight: true });

    // A handler that never answers keeps the retry loading.
    await page.route(isDataRequest, () => undefined);
    await retryButton.click();
    await app.capture(`${name}-loading`, { fullHeight: true });
  });
}

for (const name of ['invoice', 'contract']) {
  test(`deleted ${name}`, async ({ app, server }) => {
    await app.open(`/${name}/${randomUUID()}`, { account: await server.createAccount() });
    await app.capture(`${name}-missing`);
  });
}
