import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { useFormat } from '@/lib/format';
import type { Contract } from './queries';

/** Returns a function that describes a contract by its policy number and remaining budget. */
export function useContractSummary(): (contract: Contract) => string {
  const { t } = useTranslation('contracts');
  const { formatMoney } = useFormat();
  return ({ policy_no, budget }) => {
    const remaining =
      budget.remaining_eur === null
        ? t('budget.noCap')
        : t('budget.remainingAmount', { amount: formatMoney(budget.remaining_eur) });
    return `${policy_no} · ${remaining}`;
  };
}

interface ContractRowProps {
  contract: Contract;
  onPress?: () => void;
}

/** A contract as a row of a `RowGroup`. */
export function ContractRow({ contract, onPress }: ContractRowProps): ReactElement {
  const getContractSummary = useContractSummary();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={contract.insurer_name}
      subtitle={getContractSummary(contract)}
      onPress={onPress}
    />
  );
}
