import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { UploadQueue } from '@/features/upload-queue/upload-queue';
import { openAccountDatabase } from '@/lib/database/account-database';
import { renderScreen } from '@/tests/render-screen';
import { pressButton } from '@/tests/user-actions';

type Role = 'patient' | 'practice' | 'midwife';

function renderAs(role: Role, location: string) {
  return renderScreen(location, { records: { profile: buildProfile({ role }) } });
}

function findSelectedTab(name: string) {
  return screen.findByRole('tab', { name, selected: true });
}

test.each([
  { role: 'patient', expectedTabs: ['Home', 'Invoices', 'Contracts', 'Bonus'] },
  { role: 'practice', expectedTabs: ['Dashboard', 'Flyers'] },
  { role: 'midwife', expectedTabs: ['Dashboard', 'Referral', 'Flyers'] },
] as const)('a $role has the tabs $expectedTabs', async ({ role, expectedTabs }) => {
  await renderAs(role, '/');

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedTabs);
});

test.each([
  { role: 'patient', location: '/dashboard', expectedTab: 'Home' },
  { role: 'patient', location: '/start', expectedTab: 'Home' },
  { role: 'midwife', location: '/contract/new', expectedTab: 'Dashboard' },
  { role: 'practice', location: '/referral', expectedTab: 'Dashboard' },
] as const)(
  'a link to $location leads a $role to $expectedTab',
  async ({ role, location, expectedTab }) => {
    await renderAs(role, location);

    expect(await findSelectedTab(expectedTab)).toBeOnTheScreen();
  },
);

describe('in a running app', () => {
  const addEventListener = jest.mocked(Linking.addEventListener);

  async function openLinkFromSettings(role: Role, url: string) {
    addEventListener.mockClear();
    await renderAs(role, '/');
    await pressButton('Settings');
    await screen.findByRole('heading', { name: 'Settings' });
    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  }

  test.each([
    { role: 'patient', url: 'salbei://dashboard', expectedTab: 'Home' },
    { role: 'midwife', url: 'salbei:///contract/new', expectedTab: 'Dashboard' },
    { role: 'practice', url: 'salbei://referral?from=mail', expectedTab: 'Dashboard' },
  ] as const)(
    '$url leads a $role to $expectedTab and says why',
    async ({ role, url, expectedTab }) => {
      await openLinkFromSettings(role, url);

      expect(screen.getByText(/for another kind of account/)).toBeOnTheScreen();
      expect(await findSelectedTab(expectedTab)).toBeOnTheScreen();
    },
  );

  test("a link into the role's own screen is not refused", async () => {
    await openLinkFromSettings('patient', 'salbei://invoices');

    expect(screen.queryByText(/for another kind of account/)).toBeNull();
  });
});

test('a link into an account leads to the start screen while signed out', async () => {
  await renderScreen('/settings', { isSignedIn: false });

  expect(await screen.findByRole('button', { name: /Midwife/ })).toBeOnTheScreen();
});

test("a role that support has changed leads to the new role's screens", async () => {
  await renderScreen('/home', {
    prepare: ({ server }) => (server.records.profile = buildProfile({ role: 'practice' })),
  });

  expect(await findSelectedTab('Dashboard')).toBeOnTheScreen();
});

test('a 401 leads to Sign-in and says why', async () => {
  await renderScreen('/home', {
    prepare: ({ server }) =>
      server.mock.onGet('/me').reply(...buildProblemReply(401, 'unauthenticated')),
  });

  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

function renderWithoutProfile() {
  return renderScreen('/home', {
    async prepare(context) {
      const database = await openAccountDatabase(
        context.services,
        context.server.records.profile.id,
      );
      await database.run('DELETE FROM query_cache');
      context.server.mock.onGet('/me').networkError();
    },
  });
}

test('a session without a cached profile loads it after a retry', async () => {
  const { server, user } = await renderWithoutProfile();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.mock.onGet('/me').reply(200, server.records.profile);

  await user.press(retryButton);

  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

test('a session whose profile does not load can be signed out', async () => {
  await renderWithoutProfile();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: /Midwife/ })).toBeOnTheScreen();
});

test("a patient's screen above Settings does not start a second upload queue", async () => {
  const startSpy = jest.spyOn(UploadQueue.prototype, 'start');
  await renderAs('patient', '/home');
  await pressButton('Settings');

  await pressButton(/Family/);

  await screen.findByRole('heading', { name: 'Family' });
  expect(startSpy).toHaveBeenCalledTimes(1);
});

test('an unknown link offers the way home', async () => {
  const { user } = await renderAs('patient', '/no-such-page');

  await user.press(await screen.findByRole('button', { name: 'Back to Salbei' }));

  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

test('the app recovers from a failed launch after a retry', async () => {
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  const { user } = await renderScreen('/', {
    prepare: ({ services }) =>
      jest
        .spyOn(services.databases, 'openDatabase')
        .mockRejectedValueOnce(new Error('disk I/O error')),
  });
  await screen.findByText('Something went wrong');
  jest.mocked(console.error).mockClear();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});
