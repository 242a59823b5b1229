import type { Page } from '@playwright/test';
import { buildFlyerOrder, buildReferral } from '@/dev/fake-server/partners';
import type { DevServer } from '@/tests/dev-server';
import { test } from './fixtures';

const dashboard = {
  referral_count: 26,
  active_patient_count: 18,
  monthly_stats: Object.entries({
    '2026-08-01': 6,
    '2026-09-01': 0,
    '2026-10-01': 8,
    '2026-11-01': 14,
    '2026-12-01': 17,
    '2027-01-01': 11,
  }).map(([month, invoices]) => ({ month, referrals: 3, contracted: 2, invoices })),
};

const referrals = [
  buildReferral({ number: 5 }),
  ...(['pending', 'approved', 'cancelled', 'paid'] as const).map((status, index) =>
    buildReferral({
      number: 4 - index,
      status: 'contracted',
      commission: { amount_eur: '50.00', status },
    }),
  ),
];

/** Replaces responses, by path, with a history that would take months to build on the server. */
async function replaceResponses(page: Page, server: DevServer, bodies: Record<string, unknown>) {
  await page.route(
    (url) => url.origin === server.url && url.pathname in bodies,
    (route, request) => route.fulfill({ json: bodies[new URL(request.url()).pathname] }),
  );
}

test('midwife', async ({ app, page, server }) => {
  await app.open('/dashboard', { account: await server.createAccount('midwife') });
  await app.capture('midwife-dashboard-empty', { fullHeight: true });
  await app.open('/referral');
  await app.capture('midwife-referral-empty');

  const commissions = { pending_eur: '200.00', approved_eur: '150.00', paid_eur: '550.00' };
  await replaceResponses(page, server, {
    '/dashboard': { ...dashboard, commissions },
    '/referrals': referrals,
    '/flyer-orders': [
      buildFlyerOrder({ status: 'shipped' }),
      buildFlyerOrder({ id: 'earlier-order', quantity: 50, status: 'cancelled' }),
    ],
  });
  for (const screen of ['dashboard', 'referral', 'flyers']) {
    await app.open(`/${screen}`);
    await app.capture(`midwife-${screen}`, { fullHeight: true });
  }
});

test('practice', async ({ app, page, server }) => {
  await app.open('/dashboard', { account: await server.createAccount('practice') });
  await app.capture('practice-dashboard-empty', { fullHeight: true });
  await app.open('/referrals');
  await app.capture('practice-referrals-empty');

  await replaceResponses(page, server, {
    '/dashboard': dashboard,
    '/referrals': referrals.map((referral) => ({ ...referral, commission: undefined })),
  });
  for (const screen of ['dashboard', 'referrals']) {
    await app.open(`/${screen}`);
    await app.capture(`practice-${screen}`);
  }
});

test('flyer order', async ({ app, page, server, texts: { flyers } }) => {
  const account = await server.createAccount('practice', {
    practice_name: 'Müller & Söhne <Osteopathie>',
  });
  await app.open('/flyers', { account });
  await page.getByText(flyers.history.emptyTitle).waitFor();
  await app.capture('flyers-empty');

  await page.getByRole('button', { name: flyers.order, exact: true }).click();
  await page.getByRole('button', { name: flyers.form.submit }).click();
  await app.capture('order-form-errors');

  await page.getByLabel(flyers.form.street).fill('Lindenallee 12');
  await page.getByLabel(flyers.form.postcode).fill('20095');
  await page.getByLabel(flyers.form.city, { exact: true }).fill('Hamburg');
  await app.capture('order-form');

  await page.getByRole('button', { name: flyers.form.submit }).click();
  await page.getByRole('button', { name: 'Hamburg' }).click();
  await app.capture('order-details');
});

test('public referral page', async ({ app, page, server }) => {
  const { profile } = await server.createAccount('midwife');
  await page.goto(`${server.url}/r/${profile.referral_code}`);
  await app.capture('public-page', { fullHeight: true });
  await page.goto(`${server.url}/r/000000`);
  await app.capture('public-page-unknown');
});
