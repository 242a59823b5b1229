import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeServer } from '@/dev/fake-server';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { createFakeServices } from '@/dev/fake-services';
import { FakeDatabases } from '@/dev/services/fake-databases';
import { hasAccountDatabase } from '@/lib/database/account-database';
import type { Services } from '@/services/context';
import { profileQueryKey } from './profile';
import { SessionStore } from './session-store';

const profile = buildProfile();
const otherSignIn = { token: 'other-token', profile: buildProfile({ id: 'other-account' }) };

async function signIn() {
  const services = createFakeServices();
  const { mock } = createFakeServer(services.httpClient);
  const store = new SessionStore(services);
  await store.signIn({ token: 'first-token', profile });
  const session = store.getState().session!;

  async function receiveUnauthorized(code: 'unauthenticated' | 'account_deleted') {
    mock.onGet('/me').reply(...buildProblemReply(401, code));
    await expect(session.apiClient.get('/me')).rejects.toThrow();
    await flushPromises();
  }
  return { services, mock, store, session, receiveUnauthorized };
}

async function restoreSession(services: Services) {
  const store = new SessionStore(services);
  await store.restoreSession();
  return store.getState().session;
}

describe('after a restart', () => {
  test('the session resumes with its cached profile', async () => {
    const { services } = await signIn();

    const session = await restoreSession(services);

    expect(session?.queryClient.getQueryData(profileQueryKey)).toEqual(profile);
  });

  test('a token that outlived an uninstall is discarded', async () => {
    const { services } = await signIn();

    expect(await restoreSession({ ...services, databases: new FakeDatabases() })).toBeNull();
  });
});

describe('sign-out', () => {
  test("deletes the account's database", async () => {
    const { services, store } = await signIn();

    await store.signOut();

    expect(hasAccountDatabase(services, profile.id)).toBe(false);
  });

  test('ends the session on the server', async () => {
    const { mock, store } = await signIn();

    await store.signOut();
    await flushPromises();

    expect(mock.history.post).toMatchObject([
      { url: '/auth/sign-out', headers: { Authorization: 'Bearer first-token' } },
    ]);
  });

  test('revokes the push token', async () => {
    const { services, store } = await signIn();

    await store.signOut();

    expect(services.notifications.isTokenRevoked).toBe(true);
  });

  test('works while the server is unreachable', async () => {
    const { services, mock, store } = await signIn();
    mock.onPost('/auth/sign-out').networkError();

    await store.signOut();

    expect(await restoreSession(services)).toBeNull();
  });
});

describe('a 401', () => {
  test('ends the session for later launches too', async () => {
    const { services, receiveUnauthorized } = await signIn();

    await receiveUnauthorized('unauthenticated');

    expect(await restoreSession(services)).toBeNull();
  });

  test("keeps the account's data for its next sign-in", async () => {
    const { store, session, receiveUnauthorized } = await signIn();
    session.queryClient.setQueryData(['contracts'], ['dental']);

    await receiveUnauthorized('unauthenticated');
    await store.signIn({ token: 'second-token', profile });

    expect(store.getState().session?.queryClient.getQueryData(['contracts'])).toEqual(['dental']);
  });

  test("with code account_deleted deletes the account's database", async () => {
    const { services, receiveUnauthorized } = await signIn();

    await receiveUnauthorized('account_deleted');

    expect(hasAccountDatabase(services, profile.id)).toBe(false);
  });

  test('for an earlier session does not end the current one', async () => {
    const { store, receiveUnauthorized } = await signIn();
    await store.signIn(otherSignIn);

    await receiveUnauthorized('account_deleted');

    expect(store.getState().session?.token).toBe('other-token');
  });
});

test("another account does not see the previous account's cache", async () => {
  const { store, session } = await signIn();
  session.queryClient.setQueryData(['contracts'], ['dental']);

  await store.signIn(otherSignIn);

  expect(store.getState().session!.queryClient.getQueryData(['contracts'])).toBeUndefined();
});
