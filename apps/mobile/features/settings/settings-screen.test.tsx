import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '@/dev/fake-server/profile';
import { renderScreen } from '@/tests/render-screen';

function renderWithLockOff() {
  return renderScreen('/settings', {
    records: { profile: buildProfile({ biometric_on: false }) },
    prepare: ({ services }) => (services.localAuthentication.hasPasscode = true),
  });
}

async function chooseOption(rowName: RegExp, optionName: string) {
  const app = await renderScreen('/settings');
  await app.user.press(await screen.findByRole('button', { name: rowName }));
  await app.user.press(await screen.findByRole('radio', { name: optionName }));
  return app;
}

test('a patient has a family row', async () => {
  await renderScreen('/settings');

  expect(await screen.findByRole('button', { name: /Family/ })).toBeOnTheScreen();
});

test.each(['practice', 'midwife'] as const)('a %s has no family row', async (role) => {
  await renderScreen('/settings', { records: { profile: buildProfile({ role }) } });

  await screen.findByRole('button', { name: /lena@example.org/ });
  expect(screen.queryByRole('button', { name: /Family/ })).not.toBeOnTheScreen();
});

describe('the lock switch', () => {
  test('is saved in the profile', async () => {
    const { server, user } = await renderWithLockOff();

    await user.press(await screen.findByRole('switch', { name: 'App lock' }));

    await waitFor(() => expect(server.records.profile.biometric_on).toBe(true));
  });

  test('keeps its value and says why while offline', async () => {
    const { services, user } = await renderWithLockOff();
    const lockSwitch = await screen.findByRole('switch', { name: 'App lock' });
    services.network.setConnected(false);

    await user.press(lockSwitch);

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  test('is replaced by a hint on a device without a passcode', async () => {
    await renderScreen('/settings');

    await screen.findByText('Set a passcode on your phone first');
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('the chosen language', () => {
  test('survives a restart', async () => {
    const { restartApp } = await chooseOption(/Language/, 'Deutsch');

    await restartApp('/settings');

    expect(await screen.findByRole('button', { name: 'Sprache, Deutsch' })).toBeOnTheScreen();
  });

  test('reaches the server', async () => {
    const { server } = await chooseOption(/Language/, 'Deutsch');

    await waitFor(() => expect(server.records.profile.language).toBe('de'));
  });

  test('reaches the server when it is changed back', async () => {
    const { server, user } = await chooseOption(/Language/, 'Deutsch');

    await user.press(await screen.findByRole('button', { name: /Sprache/ }));
    await user.press(await screen.findByRole('radio', { name: 'English' }));

    await waitFor(() => expect(server.records.profile.language).toBe('en'));
  });
});

test('the chosen theme applies to native controls too', async () => {
  const { services } = await chooseOption(/Appearance/, 'Dark');

  await waitFor(() => expect(services.appearance.theme).toBe('dark'));
});

test("the export passes the server's archive to the share sheet", async () => {
  const bytes = Uint8Array.of(80, 75, 3, 4);
  const { server, services, user } = await renderScreen('/settings');
  server.mock.onGet('/me/export').reply(200, Buffer.from(bytes));

  await user.press(await screen.findByRole('button', { name: /Export my data/ }));

  await waitFor(() =>
    expect(services.fileSharing.sharedFiles).toMatchObject([
      { mimeType: 'application/zip', bytes },
    ]),
  );
});
