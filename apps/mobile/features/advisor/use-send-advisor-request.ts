import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';

type Request = Schemas['CreateAdvisorRequest'];

/** A retry keeps its id, so the advisor gets one mail. An edited request gets a new id. */
export function useSendAdvisorRequest(): UseMutationResult<unknown, Error, Omit<Request, 'id'>> {
  const apiClient = useApiClient();
  const latestRequest = useRef<Request>(null);

  return useMutation({
    mutationFn: ({ message, phone }) => {
      if (latestRequest.current?.message !== message || latestRequest.current.phone !== phone) {
        latestRequest.current = { id: randomUUID(), message, phone };
      }
      return apiClient.post('/advisor-requests', latestRequest.current);
    },
  });
}
