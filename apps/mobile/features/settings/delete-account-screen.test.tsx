import { screen } from '@testing-library/react-native';
import { buildProfile } from '@/dev/fake-server/profile';
import { hasAccountDatabase } from '@/lib/database/account-database';
import { renderScreen } from '@/tests/render-screen';

test('nothing is deleted before the confirmation', async () => {
  const { server, user } = await renderScreen('/settings/delete');

  await user.press(await screen.findByRole('button', { name: 'Delete my data' }));

  await screen.findByRole('button', { name: 'Delete for good' });
  expect(server.mock.history.delete).toEqual([]);
});

test("a failed deletion says why and keeps the device's data", async () => {
  const { server, services, user } = await renderScreen('/settings/delete');
  server.mock.onDelete('/me').networkError();

  await user.press(await screen.findByRole('button', { name: 'Delete my data' }));
  await user.press(await screen.findByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(hasAccountDatabase(services, server.records.profile.id)).toBe(true);
});

test('a midwife is told that paid commissions are retained', async () => {
  await renderScreen('/settings/delete', {
    records: { profile: buildProfile({ role: 'midwife' }) },
  });

  expect(await screen.findByText('Paid commissions')).toBeOnTheScreen();
});
