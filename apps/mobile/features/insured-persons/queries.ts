import type { UseQueryResult } from '@tanstack/react-query';
import {
  useDeleteRecord,
  useRecords,
  useSaveRecord,
  type Collection,
  type DeleteMutation,
  type SaveMutation,
} from '@/lib/api/collection';
import type { Schemas } from '@/lib/api/schemas';

export type InsuredPerson = Schemas['InsuredPerson'];
type PersonFields = Omit<Schemas['CreateInsuredPersonRequest'], 'id'>;

const collection: Collection = { path: '/insured-persons', queryKey: ['insured_persons'] };

/** The account holder's family members. */
export function useInsuredPersons(): UseQueryResult<InsuredPerson[]> {
  return useRecords(collection);
}

/** Returns undefined for the account holder, whose `personId` is null. */
export function useFamilyMemberName(personId: string | null): string | undefined {
  return useInsuredPersons().data?.find(({ id }) => id === personId)?.name;
}

export function useSaveInsuredPerson(): SaveMutation<InsuredPerson, PersonFields> {
  return useSaveRecord(collection);
}

export function useDeleteInsuredPerson(personId: string): DeleteMutation {
  return useDeleteRecord(collection, personId);
}
