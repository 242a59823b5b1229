import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { listRequestBodies } from '@/tests/list-requests';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

function openSignIn() {
  return renderScreen('/sign-in?role=patient', { isSignedIn: false });
}

async function enterCredentials() {
  const app = await openSignIn();
  await fillField('Email', ' Lena@Example.org');
  await fillField('Password', 'secret');
  return app;
}

async function openAppleDialog() {
  const app = await openSignIn();
  await pressButton('Continue with Apple');
  return { ...app, account: await screen.findByRole('button', { name: /patient@/ }) };
}

test('the role chosen on Start is sent with the request for a link', async () => {
  const { server } = await renderScreen('/', { isSignedIn: false });

  await pressButton(/^Midwife/);
  await fillField('Email', 'marie@example.org');
  await pressButton('Email me a sign-in link');

  await screen.findByText('Check your email');
  expect(listRequestBodies(server, '/auth/magic')).toEqual([
    { email: 'marie@example.org', role: 'midwife', language: 'en' },
  ]);
});

test('a returning patient reaches the tabs with a password', async () => {
  await enterCredentials();

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('pressing the return key twice sends one request', async () => {
  const { server } = await enterCredentials();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await screen.findByRole('tab', { name: 'Home' });
  expect(listRequestBodies(server, '/auth/email')).toEqual([
    { email: 'lena@example.org', password: 'secret' },
  ]);
});

test.each([
  [401, 'invalid_credentials', 'The email address or the password is wrong.'],
  [429, 'rate_limited', 'Too many attempts. Please try again later.'],
] as const)('status %i with %s is explained and keeps the input', async (status, code, text) => {
  const { server } = await enterCredentials();
  server.mock.onPost('/auth/email').reply(...buildProblemReply(status, code));

  await pressButton('Sign in');

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});

test('a short password is refused before a mail is sent', async () => {
  const { user, server } = await enterCredentials();

  await user.press(screen.getByRole('radio', { name: 'Create account' }));
  await pressButton('Create account');

  expect(await screen.findByText('This password is too short.')).toBeOnTheScreen();
  expect(listRequestBodies(server, '/auth/magic')).toEqual([]);
});

test('a link needs a valid address', async () => {
  await openSignIn();

  await fillField('Email', 'lena@');
  await pressButton('Email me a sign-in link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('an Apple account signs in', async () => {
  const { user, account } = await openAppleDialog();

  await user.press(account);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the provider receives the hash of the nonce that the server receives', async () => {
  const { server, services } = await openSignIn();
  const requestCredential = jest
    .spyOn(services.identityProviders.at(-1)!, 'requestCredential')
    .mockResolvedValue({ identityToken: 'token', authorizationCode: null, name: null });

  await pressButton('Continue with Google');

  await screen.findByRole('tab', { name: 'Home' });
  const [{ nonce }] = listRequestBodies(server, '/auth/google');
  expect(requestCredential).toHaveBeenCalledWith(createHash('sha256').update(nonce).digest('hex'));
});

test('cancelling the provider dialog sends nothing and shows no error', async () => {
  const { server } = await openAppleDialog();

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText('Test logins')).not.toBeOnTheScreen());
  expect(screen.queryByText(/didn’t work/)).not.toBeOnTheScreen();
  expect(listRequestBodies(server, '/auth/apple')).toEqual([]);
});

test('a failure of the provider dialog names the provider', async () => {
  const { services } = await openSignIn();
  jest
    .spyOn(services.identityProviders.at(-1)!, 'requestCredential')
    .mockRejectedValue(new Error('PLAY_SERVICES_NOT_AVAILABLE'));

  await pressButton('Continue with Google');

  expect(await screen.findByText('Signing in with Google didn’t work')).toBeOnTheScreen();
});

test('an unproven address is sent to email sign-in', async () => {
  const { user, server, account } = await openAppleDialog();
  server.mock.onPost('/auth/apple').reply(...buildProblemReply(409, 'email_sign_in_required'));

  await user.press(account);

  expect(await screen.findByText('Please sign in with your email address.')).toBeOnTheScreen();
});

test('a device without providers shows only the email form', async () => {
  await renderScreen('/sign-in', {
    isSignedIn: false,
    prepare: ({ services }) => (services.identityProviders = []),
  });

  await screen.findByLabelText('Email');
  expect(screen.queryByText('or with email')).not.toBeOnTheScreen();
});
