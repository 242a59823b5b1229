import { createHttpClient } from '@/lib/api/http-client';
import type { Services } from '@/services/context';
import { FakeClock } from './services/fake-clock';
import { FakeNetwork } from './services/fake-network';
import { FakeSecureStore } from './services/fake-secure-store';
import { createMemoryStorage } from './services/memory-storage';

/** Narrows each service that tests control to the type of its stand-in. */
export interface FakeServices extends Services {
  clock: FakeClock;
  network: FakeNetwork;
}

/** A stand-in for every device capability. `storage` holds what survives a restart of the app. */
export function createFakeServices(
  apiUrl = 'https://api.salbei.test',
  storage = createMemoryStorage(),
): FakeServices {
  const network = new FakeNetwork();
  const httpClient = createHttpClient(apiUrl);

  return {
    clock: new FakeClock(),
    httpClient,
    network,
    secureStore: new FakeSecureStore(storage),
  };
}
