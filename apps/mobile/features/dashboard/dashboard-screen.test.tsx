import { screen } from '@testing-library/react-native';
import { buildDashboard, buildFlyerOrder } from '@/dev/fake-server/partners';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { renderScreen } from '@/tests/render-screen';
import { pressButton } from '@/tests/user-actions';

const practice = buildProfile({ role: 'practice' });
const midwife = buildProfile({ role: 'midwife' });
const emptyDashboard = buildDashboard({ referral_count: 0, active_patient_count: 0 });

test('shows the referral count with the increase of the current month', async () => {
  await renderScreen('/dashboard', { records: { profile: practice } });

  expect(await screen.findByLabelText('Referrals: 26, +3 in January')).toBeOnTheScreen();
});

test('speaks the chart, including a month without invoices', async () => {
  await renderScreen('/dashboard', { records: { profile: practice } });

  const name = 'Submitted invoices by month: November 0, December 17, January 11';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('shows a midwife the sum of her commissions', async () => {
  const commissions = { pending_eur: '200.00', approved_eur: '150.00', paid_eur: '550.00' };
  await renderScreen('/dashboard', {
    records: { profile: midwife, dashboard: buildDashboard({ commissions }) },
  });

  expect(await screen.findByText('€900.00')).toBeOnTheScreen();
});

test('leads a new practice to its flyer', async () => {
  await renderScreen('/dashboard', {
    records: { profile: practice, dashboard: emptyDashboard },
  });

  await pressButton('View your flyer');

  expect(await screen.findByRole('button', { name: 'Save PDF' })).toBeOnTheScreen();
});

test('leads a new midwife to her code', async () => {
  await renderScreen('/dashboard', {
    records: { profile: midwife, dashboard: emptyDashboard },
  });

  await pressButton('Show your code');

  expect(await screen.findByText('K7M4QX')).toBeOnTheScreen();
});

test('shows the state of the latest flyer order', async () => {
  const flyerOrders = [buildFlyerOrder({ status: 'shipped' })];
  await renderScreen('/dashboard', { records: { profile: practice, flyerOrders } });

  const name = '100 flyers, Shipped on 7 January 2027';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('loads again after a failure', async () => {
  const { user, server } = await renderScreen('/dashboard', {
    records: { profile: practice },
    prepare: ({ server }) =>
      server.mock.onGet('/dashboard').reply(...buildProblemReply(500, 'internal_error')),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  server.mock.onGet('/dashboard').reply(200, buildDashboard());
  await user.press(retryButton);

  expect(await screen.findByText('Active patients')).toBeOnTheScreen();
});
