import type { AxiosInstance } from 'axios';
import { createContext } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';
import type { Clock } from './clock';
import type { Network } from './network';
import type { SecureStore } from './secure-store';

/** Everything that the app needs from outside its JavaScript. The entry point supplies it. */
export interface Services {
  clock: Clock;
  /** Carries the server's address and no session. Features call `useApiClient` instead. */
  httpClient: AxiosInstance;
  network: Network;
  secureStore: SecureStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
