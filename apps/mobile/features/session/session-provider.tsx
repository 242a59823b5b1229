import {
  QueryClientProvider,
  QueryObserver,
  type QueryClient,
  type QueryObserverResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createQueryClient } from '@/features/offline/query-cache';
import { ApiClientContext, createApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';
import { useServices } from '@/services/context';
import { ProfileContext, profileQueryKey } from './profile';
import { ProfileLoadingScreen } from './profile-loading-screen';
import { SessionContext } from './session-context';
import { SessionStore } from './session-store';

/** Renders `children` once the stored session, if there is one, and its profile are available. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => new SessionStore(services));
  const isRestored = useRestoredSession(store);
  const { session, expiry } = useSyncExternalStore(store.subscribe, store.getState);

  const { apiClient, queryClient } = useMemo(
    () => session ?? { apiClient: createApiClient(services), queryClient: createQueryClient() },
    [services, session],
  );
  const profileQuery = useProfileQuery(queryClient, apiClient, session !== null);
  const contextValue = useMemo(
    () => ({ session, expiry, signIn: store.signIn, signOut: store.signOut }),
    [session, expiry, store],
  );

  if (!isRestored) {
    return null;
  }
  const isProfileMissing = session !== null && !profileQuery.data;
  return (
    <SessionContext value={contextValue}>
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          <ProfileContext value={profileQuery.data ?? null}>
            {isProfileMissing ? <ProfileLoadingScreen profileQuery={profileQuery} /> : children}
          </ProfileContext>
        </QueryClientProvider>
      </ApiClientContext>
    </SessionContext>
  );
}

/** Returns true once the restore has finished. Throws its failure to the error boundary. */
function useRestoredSession(store: SessionStore): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    store.restoreSession().then(() => setIsRestored(true), setError);
    return () => void store.suspendSession();
  }, [store]);

  if (error) {
    throw error;
  }
  return isRestored;
}

// useQuery stays bound to the client of its first render, but each session has its own client.
function useProfileQuery(
  queryClient: QueryClient,
  apiClient: AxiosInstance,
  isSignedIn: boolean,
): QueryObserverResult<Schemas['Profile']> {
  const observer = useMemo(
    () =>
      new QueryObserver(queryClient, {
        queryKey: profileQueryKey,
        queryFn: async () => (await apiClient.get<Schemas['Profile']>('/me')).data,
        enabled: isSignedIn,
      }),
    [apiClient, isSignedIn, queryClient],
  );
  return useSyncExternalStore(observer.subscribe, () => observer.getCurrentResult());
}
