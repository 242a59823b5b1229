import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useApiClient } from './api-client';

/** A list of records on the server, which the app caches as a whole. */
export interface Collection {
  path: string;
  queryKey: QueryKey;
  /** The queries that the server computes from these records. */
  dependentQueryKeys?: QueryKey[];
}

interface RecordInput<Fields> {
  /** For a new record, made by the form and kept across retries. */
  id: string;
  isNew: boolean;
  fields: Fields;
}

export type SaveMutation<Item, Fields> = UseMutationResult<Item, Error, RecordInput<Fields>>;
export type DeleteMutation = UseMutationResult<unknown, Error, void>;

export function useRecords<Item>({ path, queryKey }: Collection): UseQueryResult<Item[]> {
  const apiClient = useApiClient();
  return useQuery({ queryKey, queryFn: async () => (await apiClient.get<Item[]>(path)).data });
}

/** Creates or updates a record. */
export function useSaveRecord<Item extends { id: string }, Fields extends object>(
  collection: Collection,
): SaveMutation<Item, Fields> {
  const apiClient = useApiClient();
  const updateCache = useUpdateCache<Item>(collection);

  return useMutation({
    async mutationFn({ id, isNew, fields }) {
      if (isNew) {
        const response = await apiClient.post<Item>(collection.path, { id, ...fields });
        // 200 means that an earlier attempt was stored, possibly with fields that were edited since.
        if (response.status === HttpStatusCode.Created) {
          return response.data;
        }
      }
      return (await apiClient.patch<Item>(`${collection.path}/${id}`, fields)).data;
    },
    onSuccess: (record) => updateCache((records) => upsertRecord(records, record)),
  });
}

export function useDeleteRecord(collection: Collection, recordId: string): DeleteMutation {
  const apiClient = useApiClient();
  const updateCache = useUpdateCache(collection);

  return useMutation({
    mutationFn: () => apiClient.delete(`${collection.path}/${recordId}`),
    onSuccess: () => updateCache((records) => records.filter(({ id }) => id !== recordId)),
  });
}

function useUpdateCache<Item extends { id: string }>({
  queryKey,
  dependentQueryKeys = [],
}: Collection): (update: (records: Item[]) => Item[]) => void {
  const queryClient = useQueryClient();

  return (update) => {
    queryClient.setQueryData<Item[]>(queryKey, (records) => records && update(records));
    for (const staleKey of [queryKey, ...dependentQueryKeys]) {
      void queryClient.invalidateQueries({ queryKey: staleKey });
    }
  };
}

/** Returns `records` with `record` in place of the one with its id, or else at the end. */
function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((item) => (item.id === record.id ? record : item))
    : [...records, record];
}
