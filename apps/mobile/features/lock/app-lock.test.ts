import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeServices } from '@/dev/fake-services';
import { AppLock } from './app-lock';

async function launchApp({ isEnabled = true, hasPasscode = true, isActive = true } = {}) {
  const services = createFakeServices();
  const { appLifecycle, clock, localAuthentication } = services;
  localAuthentication.hasPasscode = hasPasscode;
  appLifecycle.setState(isActive ? 'active' : 'inactive');
  const lock = new AppLock(services, isEnabled);
  lock.observeLifecycle();
  await flushPromises();

  return {
    ...services,
    lock,
    async answerPrompt(isAuthenticated: boolean) {
      localAuthentication.answerPrompt(isAuthenticated);
      await flushPromises();
    },
    async stayInBackground(durationMs: number, wallClockShiftMs = 0) {
      appLifecycle.setState('background');
      clock.advanceTime(durationMs);
      clock.setTime(clock.getTime() + wallClockShiftMs);
      appLifecycle.setState('active');
      await flushPromises();
    },
  };
}

async function launchAndUnlockApp() {
  const app = await launchApp();
  await app.answerPrompt(true);
  return app;
}

describe('at launch', () => {
  test('the app is locked', async () => {
    const { lock } = await launchApp();

    expect(lock.getStatus()).toBe('locked');
  });

  test('a successful prompt unlocks the app', async () => {
    const { lock } = await launchAndUnlockApp();

    expect(lock.getStatus()).toBe('unlocked');
  });

  test('a disabled lock stays off', async () => {
    const { lock } = await launchApp({ isEnabled: false });

    expect(lock.getStatus()).toBe('unlocked');
  });

  test('the lock stays off on a device without a passcode', async () => {
    const { lock } = await launchApp({ hasPasscode: false });

    expect(lock.getStatus()).toBe('unlocked');
  });

  test('the prompt waits until the app is active', async () => {
    const { appLifecycle, localAuthentication } = await launchApp({ isActive: false });
    expect(localAuthentication.promptCount).toBe(0);

    appLifecycle.setState('active');
    await flushPromises();

    expect(localAuthentication.promptCount).toBe(1);
  });
});

describe('on return from the background', () => {
  test.each([
    { seconds: 60, expectedStatus: 'unlocked' },
    { seconds: 61, expectedStatus: 'locked' },
  ])('the app is $expectedStatus after $seconds s', async ({ seconds, expectedStatus }) => {
    const { lock, stayInBackground } = await launchAndUnlockApp();

    await stayInBackground(seconds * 1000);

    expect(lock.getStatus()).toBe(expectedStatus);
  });

  test('the content is never uncovered before the lock', async () => {
    const { lock, stayInBackground } = await launchAndUnlockApp();
    const statuses = new Set();
    lock.subscribe(() => statuses.add(lock.getStatus()));

    await stayInBackground(61_000);

    expect([...statuses]).toEqual(['covered', 'locked']);
  });

  test('a wall clock that was set back locks the app', async () => {
    const { lock, stayInBackground } = await launchAndUnlockApp();

    await stayInBackground(20_000, -3_600_000);

    expect(lock.getStatus()).toBe('locked');
  });

  test('a wall clock that was set back to just after the app left locks it', async () => {
    const { lock, stayInBackground } = await launchAndUnlockApp();

    await stayInBackground(600_000, -595_000);

    expect(lock.getStatus()).toBe('locked');
  });

  test('device sleep, which pauses the monotonic clock, counts towards the timeout', async () => {
    const { lock, stayInBackground } = await launchAndUnlockApp();

    await stayInBackground(1000, 120_000);

    expect(lock.getStatus()).toBe('locked');
  });

  test('a cancelled prompt leaves the app locked after a short absence', async () => {
    const { lock, answerPrompt, stayInBackground } = await launchApp();
    await answerPrompt(false);

    await stayInBackground(5000);

    expect(lock.getStatus()).toBe('locked');
  });

  test('a passcode that was removed meanwhile does not lock the user out', async () => {
    const { lock, localAuthentication, stayInBackground } = await launchAndUnlockApp();
    localAuthentication.hasPasscode = false;

    await stayInBackground(61_000);

    expect(lock.getStatus()).toBe('unlocked');
  });
});

describe('the prompt', () => {
  test('appears once although it makes the app inactive', async () => {
    const { appLifecycle, localAuthentication, answerPrompt } = await launchApp();

    appLifecycle.setState('inactive');
    await answerPrompt(false);
    appLifecycle.setState('active');
    await flushPromises();

    expect(localAuthentication.promptCount).toBe(1);
  });

  test("appears once although Android's passcode screen stays open past the timeout", async () => {
    const { appLifecycle, clock, localAuthentication, answerPrompt } = await launchApp();

    appLifecycle.setState('background');
    clock.advanceTime(90_000);
    await answerPrompt(true);
    appLifecycle.setState('active');
    await flushPromises();

    expect(localAuthentication.promptCount).toBe(1);
  });

  test('is not opened again while it is open', async () => {
    const { lock, localAuthentication } = await launchApp();

    await lock.requestUnlock();

    expect(localAuthentication.promptCount).toBe(1);
  });

  test('leaves the app locked when it throws', async () => {
    const { lock, localAuthentication, answerPrompt } = await launchApp();
    await answerPrompt(false);
    jest.spyOn(localAuthentication, 'authenticateUser').mockRejectedValue(new Error('no activity'));

    await lock.requestUnlock();

    expect(lock.getStatus()).toBe('locked');
  });
});

test('time in the inactive state does not count towards the timeout', async () => {
  const { appLifecycle, clock, lock } = await launchAndUnlockApp();

  appLifecycle.setState('inactive');
  clock.advanceTime(120_000);
  appLifecycle.setState('active');

  expect(lock.getStatus()).toBe('unlocked');
});

test('disabling the lock on another device does not unlock this one', async () => {
  const { lock, answerPrompt } = await launchApp();

  lock.setEnabled(false);
  await answerPrompt(false);

  expect(lock.getStatus()).toBe('locked');
});

test('a prompt that is cancelled after the release does not lock the app again', async () => {
  const { lock, answerPrompt } = await launchApp();

  lock.releaseLock();
  await answerPrompt(false);

  expect(lock.getStatus()).toBe('unlocked');
});
