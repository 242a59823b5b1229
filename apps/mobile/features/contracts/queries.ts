import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '@/lib/api/api-client';
import { saveRecord, upsertRecord, type RecordInput } from '@/lib/api/save-record';
import type { Schemas } from '@/lib/api/schemas';

export type Contract = Schemas['Contract'];
export type Budget = Schemas['Budget'];
type ContractInput = RecordInput<Schemas['UpdateContractRequest']>;

export const contractKeys = {
  all: ['contracts'] as const,
  budgets: (contractId: string) => ['contracts', contractId, 'budgets'] as const,
};

/** Every screen reads its contract from this list, so each contract is available offline. */
export function useContracts(): UseQueryResult<Contract[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: contractKeys.all,
    queryFn: async () => (await apiClient.get<Contract[]>('/contracts')).data,
  });
}

/** The budgets of the windows before the current one, oldest first. */
export function useEarlierBudgets({ id, budget }: Contract): UseQueryResult<Budget[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: contractKeys.budgets(id),
    queryFn: async () => (await apiClient.get<Budget[]>(`/contracts/${id}/budgets`)).data,
    select: (budgets) => budgets.filter(({ window_end }) => window_end < budget.window_start),
  });
}

export function useSaveContract(): UseMutationResult<Contract, Error, ContractInput> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => saveRecord<Contract>(apiClient, '/contracts', input),
    onSuccess: (contract) => updateCache(queryClient, (list) => upsertRecord(list, contract)),
  });
}

export function useDeleteContract(contractId: string): UseMutationResult<unknown, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/contracts/${contractId}`),
    onSuccess: () => updateCache(queryClient, (list) => list.filter(({ id }) => id !== contractId)),
  });
}

function updateCache(queryClient: QueryClient, update: (list: Contract[]) => Contract[]): void {
  queryClient.setQueryData<Contract[]>(contractKeys.all, (list) => list && update(list));
  void queryClient.invalidateQueries({ queryKey: contractKeys.all });
  // An invoice's matching contracts and its estimate depend on the contracts.
  void queryClient.invalidateQueries({ queryKey: ['invoices'] });
}
