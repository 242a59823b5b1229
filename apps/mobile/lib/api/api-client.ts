import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError, type AxiosInstance } from 'axios';
import { createContext } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';
import type { Services } from '@/services/context';
import { isConnectionError } from './problem';

interface Authorization {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized: (error: AxiosError) => void;
}

export const ApiClientContext = createContext<AxiosInstance | null>(null);

/** Returns the client of the current session, or one without a token while signed out. */
export function useApiClient(): AxiosInstance {
  return useRequiredContext(ApiClientContext, 'SessionProvider');
}

/**
 * A client keeps its token for life, so work that one account started can never reach the server
 * as another account. Every outcome updates the online state.
 */
export function createApiClient(
  { httpClient, network }: Pick<Services, 'httpClient' | 'network'>,
  authorization?: Authorization,
): AxiosInstance {
  const apiClient = httpClient.create({
    headers: authorization ? { Authorization: `Bearer ${authorization.token}` } : {},
  });

  apiClient.interceptors.request.use(async (config) => {
    if (!onlineManager.isOnline() && !(await network.isConnected())) {
      throw new AxiosError('The device has no network connection', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });

  apiClient.interceptors.response.use(
    (response) => {
      onlineManager.setOnline(true);
      return response;
    },
    (error: unknown) => {
      if (isConnectionError(error)) {
        onlineManager.setOnline(false);
      } else if (isSessionRefusal(error)) {
        authorization?.onUnauthorized(error);
      }
      throw error;
    },
  );

  return apiClient;
}

// A 401 from a sign-in route refuses the credentials in the body, not the session token.
function isSessionRefusal(error: unknown): error is AxiosError {
  return (
    isAxiosError(error) &&
    error.response?.status === 401 &&
    !error.config?.url?.startsWith('/auth/')
  );
}
