import { useCategoryLabel } from '@/features/contracts/categories';
import type { Contract } from '@/features/contracts/queries';
import { useFamilyMemberName } from '@/features/insured-persons/queries';
import { getFirstName } from './first-name';

/** The contract's type and insurer, after the first name of the family member that it insures. */
export function useContractTitle(contract: Contract): string {
  const getCategoryLabel = useCategoryLabel();
  const personName = useFamilyMemberName(contract.insured_person_id);
  return [getFirstName(personName), getCategoryLabel(contract.type), contract.insurer_name]
    .filter(Boolean)
    .join(' · ');
}
