import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import type { FakeServices } from '@/dev/fake-services';
import { renderScreen } from '@/tests/render-screen';

const personalText = 'lena@example.org';

async function launchLockedApp(location: string) {
  const app = await renderScreen(location, {
    prepare: ({ services }) => (services.localAuthentication.hasPasscode = true),
  });
  await screen.findByText('Salbei is locked');
  return app;
}

async function launchUnlockedApp(location: string) {
  const app = await launchLockedApp(location);
  await answerPrompt(app.services, true);
  return app;
}

function answerPrompt({ localAuthentication }: FakeServices, isAuthenticated: boolean) {
  return act(async () => localAuthentication.answerPrompt(isAuthenticated));
}

async function exceedBackgroundTimeout({ appLifecycle, clock }: FakeServices) {
  await act(async () => appLifecycle.setState('background'));
  clock.advanceTime(61_000);
  await act(async () => appLifecycle.setState('active'));
  await screen.findByText('Salbei is locked');
}

test('a launch through a link renders no data before the unlock', async () => {
  await launchLockedApp('/settings');

  expect(screen.queryByText(personalText, { includeHiddenElements: true })).toBeNull();
});

test("the link's screen opens after the unlock", async () => {
  await launchUnlockedApp('/settings');

  expect(await screen.findByText(personalText)).toBeOnTheScreen();
});

test('the Unlock button opens the prompt again after it was cancelled', async () => {
  const { services, user } = await launchLockedApp('/settings');
  await answerPrompt(services, false);

  await user.press(screen.getByRole('button', { name: 'Unlock' }));
  await answerPrompt(services, true);

  expect(await screen.findByText(personalText)).toBeOnTheScreen();
});

test('the content is covered while the app is inactive', async () => {
  const { services } = await launchUnlockedApp('/settings');
  await screen.findByText(personalText);

  await act(async () => services.appLifecycle.setState('inactive'));

  expect(screen.queryByText(personalText)).not.toBeOnTheScreen();
});

test('the lock covers an open sheet', async () => {
  const { services, user } = await launchUnlockedApp('/settings');
  await user.press(await screen.findByRole('button', { name: /Language/ }));
  await screen.findByRole('radio', { name: 'Deutsch' });

  await exceedBackgroundTimeout(services);

  expect(screen.queryByRole('radio', { name: 'Deutsch' })).not.toBeOnTheScreen();
  // The sheet has a window of its own, in which it draws a second lock screen.
  expect(screen.getAllByText('Salbei is locked', { includeHiddenElements: true })).toHaveLength(2);
});

test('text in a form survives the lock', async () => {
  const { services, user } = await launchUnlockedApp('/settings/profile');
  await user.type(await screen.findByDisplayValue('Lena Hoffmann'), '-Berg');

  await exceedBackgroundTimeout(services);
  await answerPrompt(services, true);

  expect(screen.getByDisplayValue('Lena Hoffmann-Berg')).toBeOnTheScreen();
});

test.each([true, false])(
  'the app switcher preview is hidden: %s, as biometric_on says',
  async (isOn) => {
    const { services } = await renderScreen('/settings', {
      records: { profile: buildProfile({ biometric_on: isOn }) },
      prepare: (context) => context.services.appSwitcher.setPreviewHidden(!isOn),
    });

    await waitFor(() => expect(services.appSwitcher.isPreviewHidden).toBe(isOn));
  },
);

test("locking deletes a share sheet's file on iOS, where the sheet stays on top", async () => {
  const { services } = await launchUnlockedApp('/settings');
  const deletionSpy = jest.spyOn(services.fileSharing, 'deleteTemporaryFiles');

  await exceedBackgroundTimeout(services);

  expect(deletionSpy).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('after a 401, the lock stays until the last screen has gone', async () => {
  const { server, services } = await launchUnlockedApp('/settings');
  await screen.findByText(personalText);
  server.mock.onGet('/me').reply(...buildProblemReply(401, 'unauthenticated'));
  jest.useFakeTimers();

  await exceedBackgroundTimeout(services);
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.queryByText(personalText, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Salbei is locked')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText('Salbei is locked')).toBeNull();
});
