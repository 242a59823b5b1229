import { createTaskQueue } from '@/lib/task-queue';
import type { FakeDatabaseFile, FakeDatabaseFiles } from '../services/fake-databases';

const KEY_HEADER = 'x-database-key';

/** Keeps the files in the browser's Cache Storage, because queued pages exceed `localStorage`. */
export async function loadBrowserDatabaseFiles(): Promise<FakeDatabaseFiles> {
  const cache = await caches.open('databases');
  const enqueueTask = createTaskQueue();
  const files = new Map<string, FakeDatabaseFile>();

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const hexKey = response?.headers.get(KEY_HEADER);
    if (response && hexKey) {
      const name = new URL(request.url).pathname.slice(1);
      files.set(name, { hexKey, bytes: new Uint8Array(await response.arrayBuffer()) });
    }
  }

  return {
    has: (name) => files.has(name),
    get: (name) => files.get(name),
    set(name, file) {
      files.set(name, file);
      const response = new Response(file.bytes.slice(), { headers: { [KEY_HEADER]: file.hexKey } });
      void enqueueTask(() => cache.put(`/${name}`, response));
    },
    delete(name) {
      void enqueueTask(() => cache.delete(`/${name}`));
      return files.delete(name);
    },
  };
}
