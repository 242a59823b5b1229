import type { Network } from '@/services/network';
import { FakeNetwork } from '../services/fake-network';

/** Follows the browser's online state, which its developer tools can switch. */
export function createBrowserNetwork(): Network {
  const network = new FakeNetwork();
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}
