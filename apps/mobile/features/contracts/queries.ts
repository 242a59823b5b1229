import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '@/lib/api/api-client';
import {
  useDeleteRecord,
  useRecords,
  useSaveRecord,
  type Collection,
  type DeleteMutation,
  type SaveMutation,
} from '@/lib/api/collection';
import type { Schemas } from '@/lib/api/schemas';

export type Contract = Schemas['Contract'];
export type Budget = Schemas['Budget'];

export const contractKeys = {
  all: ['contracts'] as const,
  budgets: (contractId: string) => ['contracts', contractId, 'budgets'] as const,
};

const collection: Collection = {
  path: '/contracts',
  queryKey: contractKeys.all,
  // An invoice's matching contracts and its estimate depend on the contracts.
  dependentQueryKeys: [['invoices']],
};

/** Every screen reads its contract from this list, so each contract is available offline. */
export function useContracts(): UseQueryResult<Contract[]> {
  return useRecords(collection);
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

export function useSaveContract(): SaveMutation<Contract, Schemas['UpdateContractRequest']> {
  return useSaveRecord(collection);
}

export function useDeleteContract(contractId: string): DeleteMutation {
  return useDeleteRecord(collection, contractId);
}
