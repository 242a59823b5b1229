import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { FakeServer } from '@/dev/fake-server';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { listRequestBodies } from '@/tests/list-requests';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

const VERIFY_PATH = '/auth/magic/verify';
const LINK = '/auth/magic?token=abc';
const email = 'lena@example.org';
const password = 'a long password';

async function enterEmail() {
  const app = await renderScreen('/sign-in?role=patient', { isSignedIn: false });
  await fillField('Email', email);
  return app;
}

async function startSignUp() {
  const app = await enterEmail();
  await app.user.press(screen.getByRole('radio', { name: 'Create account' }));
  await fillField('Password', password);
  await pressButton('Create account');
  return { ...app, codeField: await screen.findByLabelText('Six-digit code') };
}

async function startReset() {
  const app = await enterEmail();
  await app.user.press(screen.getByRole('link', { name: 'Forgot your password?' }));
  return { ...app, codeField: await screen.findByLabelText('Six-digit code') };
}

async function expectSignIn(server: FakeServer, request: object) {
  await screen.findByRole('tab', { name: 'Home' });
  expect(listRequestBodies(server, VERIFY_PATH)).toEqual([request]);
}

describe('code entry', () => {
  test('a pasted code completes the sign-up without a further tap', async () => {
    const { user, server, codeField } = await startSignUp();

    await user.paste(codeField, ' 123 456\n');

    await expectSignIn(server, { email, code: '123456', password });
  });

  test('an incomplete code is named', async () => {
    const { user, codeField } = await startSignUp();

    await user.paste(codeField, '123');
    await pressButton('Confirm');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter all six digits.');
  });

  test('a wrong code is named and cleared', async () => {
    const { user, server, codeField } = await startSignUp();
    server.mock.onPost(VERIFY_PATH).reply(...buildProblemReply(401, 'invalid_code'));

    await user.paste(codeField, '123456');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This code is wrong or has expired.',
    );
    expect(codeField).toHaveDisplayValue('');
  });

  test('a new code can be requested after 30 seconds', async () => {
    const { server, services } = await startSignUp();
    expect(screen.getByText('New code in 30 s')).toBeOnTheScreen();

    services.clock.advanceTime(30_000);
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(listRequestBodies(server, '/auth/magic')).toHaveLength(2);
  });

  test('a forgotten password is replaced with the code', async () => {
    const { user, server, codeField } = await startReset();

    await user.paste(codeField, '123456');
    await fillField('New password', password);
    await pressButton('Save and sign in');

    await expectSignIn(server, { email, code: '123456', password });
  });

  test('without a requested code the screen leads to Start', async () => {
    await renderScreen('/verify-code', { isSignedIn: false });

    expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  });
});

describe('magic link', () => {
  test('signs in when it launches the app', async () => {
    const { server } = await renderScreen(LINK, { isSignedIn: false });

    await expectSignIn(server, { token: 'abc' });
  });

  test('keeps the password of a sign-up in progress', async () => {
    const { server } = await startSignUp();

    act(() => router.navigate(LINK));

    await expectSignIn(server, { token: 'abc', email, password });
  });

  test('asks for the new password of a reset in progress', async () => {
    const { server } = await startReset();

    act(() => router.navigate(LINK));
    await fillField('New password', password);
    await pressButton('Save and sign in');

    await expectSignIn(server, { token: 'abc', email, password });
  });

  test.each([
    { name: 'sign-up', start: startSignUp, field: 'Password', button: 'Create account' },
    { name: 'reset', start: startReset, field: 'New password', button: 'Save and sign in' },
  ])('asks for the password of a $name after the system ended the app', async (flow) => {
    const { server, restartApp } = await flow.start();

    await restartApp(LINK);
    await fillField(flow.field, password);
    await pressButton(flow.button);

    await expectSignIn(server, { token: 'abc', email, password });
  });

  test('ignores a reset that was abandoned ten minutes ago', async () => {
    const { server, services, restartApp } = await startReset();
    services.clock.advanceTime(10 * 60_000);

    await restartApp(LINK);

    await expectSignIn(server, { token: 'abc' });
  });

  test('says when it has expired', async () => {
    await renderScreen(LINK, {
      isSignedIn: false,
      prepare: ({ server }) =>
        server.mock.onPost(VERIFY_PATH).reply(...buildProblemReply(401, 'invalid_code')),
    });

    expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
  });

  test('can be retried after a connection failure', async () => {
    const { user, server } = await renderScreen(LINK, {
      isSignedIn: false,
      prepare: (context) => context.server.mock.onPost(VERIFY_PATH).networkError(),
    });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.mock.onPost(VERIFY_PATH).reply(200, { token: 'new', profile: server.records.profile });

    await user.press(retryButton);

    expect(await screen.findByText(`Signed in as ${email}`)).toBeOnTheScreen();
  });

  test('does not replace the account that is signed in', async () => {
    const { server } = await renderScreen(LINK);

    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
    expect(listRequestBodies(server, VERIFY_PATH)).toEqual([]);
  });
});
