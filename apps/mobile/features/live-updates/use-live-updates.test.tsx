import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/tests/render-screen';

async function renderConnectedApp() {
  const { server, services } = await renderScreen('/settings');
  await screen.findByText('Lena Hoffmann');

  function sendUpdate(resources: string[]) {
    services.webSockets.getLatestSocket().listeners.onMessage(JSON.stringify({ resources }));
  }
  function renameProfile(name: string) {
    server.records.profile = { ...server.records.profile, name };
  }

  await waitFor(() => expect(services.webSockets.sockets).toHaveLength(1));
  server.mock.resetHistory();
  sendUpdate([]);
  await waitFor(() => expect(server.mock.history.get).not.toEqual([]));
  return { services, sendUpdate, renameProfile };
}

test("the socket's address is the API's, with the wss scheme", async () => {
  const { services } = await renderConnectedApp();

  expect(services.webSockets.getLatestSocket().url).toBe('wss://api.salbei.test/events');
});

test('a resource that the server reports as changed is fetched again', async () => {
  const { sendUpdate, renameProfile } = await renderConnectedApp();

  renameProfile('Lena Berg');
  sendUpdate(['profile']);

  expect(await screen.findByText('Lena Berg')).toBeOnTheScreen();
});

test('a change that was missed is fetched after the reconnect', async () => {
  const { services, sendUpdate, renameProfile } = await renderConnectedApp();
  services.webSockets.getLatestSocket().close();
  await waitFor(() => expect(services.webSockets.sockets).toHaveLength(2));

  renameProfile('Lena Berg');
  sendUpdate([]);

  expect(await screen.findByText('Lena Berg')).toBeOnTheScreen();
});

test('the socket is closed while the app is in the background', async () => {
  const { services } = await renderConnectedApp();

  services.appLifecycle.setState('background');

  await waitFor(() => expect(services.webSockets.getLatestSocket().isClosed).toBe(true));
});
