import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '@/services/context';

const HEALTH_CHECK_INTERVAL_MS = 10_000;

/** False while the device has no connection or the latest request did not reach the server. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Feeds the device's state to TanStack Query, which refetches on reconnect and on foreground. */
export function useConnectivityMonitor(): void {
  const { appLifecycle, httpClient, network } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    const setOnline = (isConnected: boolean): void => onlineManager.setOnline(isConnected);
    void network.isConnected().then(setOnline);
    return network.subscribe(setOnline);
  }, [network]);

  useEffect(
    () => appLifecycle.subscribe((state) => focusManager.setFocused(state !== 'background')),
    [appLifecycle],
  );

  // The network listener does not report a server that becomes reachable again.
  useEffect(() => {
    if (isOnline) {
      return undefined;
    }
    async function checkHealth(): Promise<void> {
      if (await network.isConnected()) {
        await httpClient.get('/health', { timeout: HEALTH_CHECK_INTERVAL_MS });
        onlineManager.setOnline(true);
      }
    }
    const timer = setInterval(() => checkHealth().catch(() => undefined), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [httpClient, isOnline, network]);
}
