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
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also reports each new bandwidth estimate of the same connection.
      const hasChanged =
        state.isConnected !== previousState?.isConnected || state.type !== previousState?.type;
      previousState = state;
      if (hasChanged) {
        listener(hasConnection(state));
      }
    });
    return () => subscription.remove();
  },
};
