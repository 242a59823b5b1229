import { createHttpClient } from '@/lib/api/http-client';
import { deviceClock } from './clock';
import type { Services } from './context';
import { deviceNetwork } from './network';
import { deviceSecureStore } from './secure-store';

export function createDeviceServices(apiUrl: string): Services {
  return {
    clock: deviceClock,
    httpClient: createHttpClient(apiUrl),
    network: deviceNetwork,
    secureStore: deviceSecureStore,
  };
}
