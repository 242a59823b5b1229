import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  isConnected(): Promise<boolean>;
  /** Calls `listener` on each change of the network state. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

// An unknown state counts as connected, so that the request itself decides.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
