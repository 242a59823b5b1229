import type { FakeServer } from '.';

/** Every sign-in succeeds, as the server's one account. */
export function addAuthRoutes({ mock, records }: FakeServer): void {
  mock.onPost('/auth/magic').reply(202);
  for (const path of ['/auth/magic/verify', '/auth/email', '/auth/apple', '/auth/google']) {
    mock.onPost(path).reply(() => [200, { token: 'session-token', profile: records.profile }]);
  }
}
