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

export type InsuredPerson = Schemas['InsuredPerson'];
type PersonInput = RecordInput<Omit<Schemas['CreateInsuredPersonRequest'], 'id'>>;

const queryKey = ['insured_persons'] as const;

/** The account holder's family members. */
export function useInsuredPersons(): UseQueryResult<InsuredPerson[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey,
    queryFn: async () => (await apiClient.get<InsuredPerson[]>('/insured-persons')).data,
  });
}

/** Returns undefined for the account holder, whose `personId` is null. */
export function useFamilyMemberName(personId: string | null): string | undefined {
  return useInsuredPersons().data?.find(({ id }) => id === personId)?.name;
}

export function useSaveInsuredPerson(): UseMutationResult<InsuredPerson, Error, PersonInput> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => saveRecord<InsuredPerson>(apiClient, '/insured-persons', input),
    onSuccess: (person) => updateCache(queryClient, (list) => upsertRecord(list, person)),
  });
}

export function useDeleteInsuredPerson(personId: string): UseMutationResult<unknown, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/insured-persons/${personId}`),
    onSuccess: () => updateCache(queryClient, (list) => list.filter(({ id }) => id !== personId)),
  });
}

function updateCache(
  queryClient: QueryClient,
  update: (list: InsuredPerson[]) => InsuredPerson[],
): void {
  queryClient.setQueryData<InsuredPerson[]>(queryKey, (list) => list && update(list));
  void queryClient.invalidateQueries({ queryKey });
}
