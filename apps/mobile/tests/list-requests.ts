import type { FakeServer } from '@/dev/fake-server';

/** Returns the JSON bodies that were sent to `path`, oldest first. */
export function listRequestBodies(server: FakeServer, path: string) {
  return server.mock.history
    .filter((request) => request.url === path && request.data)
    .map((request) => JSON.parse(request.data));
}
