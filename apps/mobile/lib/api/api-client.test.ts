import { onlineManager } from '@tanstack/react-query';
import { createFakeServer } from '@/dev/fake-server';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { createFakeServices } from '@/dev/fake-services';
import { createApiClient } from './api-client';
import { getProblem } from './problem';

function createSignedInClient() {
  const services = createFakeServices();
  const { mock } = createFakeServer(services.httpClient);
  const onUnauthorized = jest.fn();
  const apiClient = createApiClient(services, { token: 'secret', onUnauthorized });
  return { apiClient, mock, onUnauthorized, network: services.network };
}

test('a request carries the session token', async () => {
  const { apiClient, mock } = createSignedInClient();

  await apiClient.get('/me');

  expect(mock.history.get[0]?.headers?.Authorization).toBe('Bearer secret');
});

test('a request is not sent while the device has no connection', async () => {
  const { apiClient, mock, network } = createSignedInClient();
  network.setConnected(false);
  onlineManager.setOnline(false);

  await expect(apiClient.patch('/me', {})).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(mock.history.patch).toEqual([]);
});

test('a timeout sets the state to offline', async () => {
  const { apiClient, mock } = createSignedInClient();
  mock.onGet('/me').timeout();

  await expect(apiClient.get('/me')).rejects.toThrow();
  expect(onlineManager.isOnline()).toBe(false);
});

test("a proxy's 502 sets the state to offline", async () => {
  const { apiClient, mock } = createSignedInClient();
  mock.onGet('/me').reply(502, '<h1>Bad Gateway</h1>');

  await expect(apiClient.get('/me')).rejects.toThrow();
  expect(onlineManager.isOnline()).toBe(false);
});

test("the server's own 502 leaves the state online", async () => {
  const { apiClient, mock } = createSignedInClient();
  mock.onGet('/me').reply(...buildProblemReply(502, 'mail_refused'));

  await expect(apiClient.get('/me')).rejects.toThrow();
  expect(onlineManager.isOnline()).toBe(true);
});

test('a successful request sets the state to online', async () => {
  const { apiClient } = createSignedInClient();
  onlineManager.setOnline(false);

  await apiClient.get('/me');

  expect(onlineManager.isOnline()).toBe(true);
});

test('a refused sign-in code does not end the session', async () => {
  const { apiClient, mock, onUnauthorized } = createSignedInClient();
  mock.onPost('/auth/magic/verify').reply(...buildProblemReply(401, 'invalid_code'));

  await expect(apiClient.post('/auth/magic/verify')).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('the problem of a failed download is read from its bytes', async () => {
  const { apiClient, mock } = createSignedInClient();
  const [status, problem] = buildProblemReply(404, 'not_found');
  mock.onGet('/me/export').reply(status, Buffer.from(JSON.stringify(problem)));

  expect(
    await apiClient.get('/me/export', { responseType: 'arraybuffer' }).catch(getProblem),
  ).toEqual(problem);
});
