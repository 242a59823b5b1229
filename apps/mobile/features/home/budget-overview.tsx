import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@/components';
import { NoContractsCard } from '@/features/contracts/no-contracts-card';
import type { Contract } from '@/features/contracts/queries';
import { BudgetCard } from './budget-card';
import { BudgetRow } from './budget-row';

/** A card for the first active contract, and a row for each other one that has not ended. */
export function BudgetOverview({ contracts }: { contracts: Contract[] }): ReactElement {
  const { t } = useTranslation('home');
  const [mainContract, ...otherContracts] = [
    ...contracts.filter((contract) => contract.coverage_state === 'active'),
    ...contracts.filter((contract) => contract.coverage_state === 'upcoming'),
  ];

  if (contracts.length === 0) {
    return <NoContractsCard />;
  }
  if (!mainContract) {
    return <NoContractsCard title={t('allEnded.title')} message={t('allEnded.message')} />;
  }
  return (
    <Section>
      <BudgetCard contract={mainContract} />
      {otherContracts.length > 0 && (
        <RowGroup>
          {otherContracts.map((contract) => (
            <BudgetRow key={contract.id} contract={contract} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
