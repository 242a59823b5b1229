import { HttpStatusCode, type AxiosInstance } from 'axios';

export interface RecordInput<Fields> {
  /** For a new record, made by the form and kept across retries. */
  id: string;
  isNew: boolean;
  fields: Fields;
}

/** Creates or updates a record of the collection at `collectionPath`. */
export async function saveRecord<Result>(
  apiClient: AxiosInstance,
  collectionPath: string,
  { id, isNew, fields }: RecordInput<object>,
): Promise<Result> {
  if (isNew) {
    const response = await apiClient.post<Result>(collectionPath, { id, ...fields });
    // 200 means that an earlier attempt was stored, possibly with fields that were edited since.
    if (response.status === HttpStatusCode.Created) {
      return response.data;
    }
  }
  return (await apiClient.patch<Result>(`${collectionPath}/${id}`, fields)).data;
}

/** Returns `records` with `record` in place of the one with its id, or else at the end. */
export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((item) => (item.id === record.id ? record : item))
    : [...records, record];
}
