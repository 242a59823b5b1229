import { act, screen } from '@testing-library/react-native';
import { launchApp, startServer } from './support';

test('after two minutes in the background, the lock prompt appears before any data', async () => {
  const server = await startServer();
  const { services } = await launchApp(server, {
    account: await server.createAccount('patient', { name: 'Lena Hoffmann' }),
    prepare: ({ localAuthentication }) => (localAuthentication.hasPasscode = true),
  });
  const { appLifecycle, clock, localAuthentication } = services;
  await screen.findByText('Salbei is locked');
  localAuthentication.answerPrompt(true);
  await screen.findByText(/Lena/);

  await act(async () => appLifecycle.setState('background'));
  clock.advanceTime(120_000);
  await act(async () => appLifecycle.setState('active'));

  expect(localAuthentication.promptCount).toBe(2);
  expect(screen.getByText('Salbei is locked')).toBeOnTheScreen();
  expect(screen.queryByText(/Lena/)).not.toBeOnTheScreen();
});
