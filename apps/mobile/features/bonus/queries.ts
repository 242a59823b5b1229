import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';

export type BonusProgram = Schemas['BonusProgram'];
export type BonusProgramRequest = Schemas['BonusProgramRequest'];

const PATH = '/bonus-program';
const queryKey = ['bonus_program'];

/** The data is null until the patient has named a statutory insurer. */
export function useBonusProgram(): UseQueryResult<BonusProgram | null> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey,
    queryFn: async () => (await apiClient.get<BonusProgram | null>(PATH)).data,
  });
}

export function useSaveBonusProgram(): UseMutationResult<BonusProgram, Error, BonusProgramRequest> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request) => (await apiClient.put<BonusProgram>(PATH, request)).data,
    onSuccess: (program) => queryClient.setQueryData(queryKey, program),
  });
}
