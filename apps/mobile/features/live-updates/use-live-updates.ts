import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '@/features/offline/connectivity';
import type { Session } from '@/features/session/session-store';
import type { Schemas } from '@/lib/api/schemas';
import { useServices } from '@/services/context';
import { LiveConnection } from './live-connection';

/** Refetches the queries whose key starts with a resource that the server reports as changed. */
export function useLiveUpdates({ apiClient, queryClient, token }: Session): void {
  const { appLifecycle, webSockets } = useServices();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(
    appLifecycle.subscribe,
    () => appLifecycle.getState() === 'background',
  );

  useEffect(() => {
    if (!isOnline || isInBackground) {
      return undefined;
    }

    function invalidateResource(resource: Schemas['Resource']): void {
      void queryClient.invalidateQueries({ queryKey: [resource] });
    }

    const connection = new LiveConnection({
      webSockets,
      url: apiClient.getUri({ url: '/events' }).replace(/^http/, 'ws'),
      token,
      // Queries outside the persisted cache hold files, which do not change.
      onConnect: () =>
        void queryClient.invalidateQueries({
          predicate: (query) => query.meta?.isPersisted !== false,
        }),
      onChange: (resources) => resources.forEach(invalidateResource),
      // The request finds out whether the session has ended or the server is unreachable.
      onDisconnect: () => invalidateResource('profile'),
    });
    connection.open();
    return () => connection.close();
  }, [apiClient, isInBackground, isOnline, queryClient, token, webSockets]);
}
