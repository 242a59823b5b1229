import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BudgetRing, ListRow } from '@/components';
import { categoryIcons } from '@/features/contracts/categories';
import type { Contract } from '@/features/contracts/queries';
import { useBudgetSummary } from '@/features/contracts/use-budget-summary';
import { useFormat } from '@/lib/format';
import { useContractTitle } from './use-contract-title';

export function BudgetRow({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation(['home', 'contracts']);
  const { formatDate, formatMoney, formatShortMoney } = useFormat();
  const { used_eur: used, pending_eur: pending, remaining_eur: remaining } = contract.budget;
  const title = useContractTitle(contract);
  const summary = useBudgetSummary(contract.budget, contract.budget_cap_eur);

  return (
    <ListRow
      leading={
        <BudgetRing
          size="small"
          used={used}
          pending={pending}
          total={contract.budget_cap_eur ?? 0}
          icon={categoryIcons[contract.type]}
          summary={summary}
        />
      }
      title={title}
      subtitle={
        contract.coverage_state === 'upcoming'
          ? t('availableFrom', { date: formatDate(contract.start_date) })
          : t('usage', { used: formatShortMoney(used), pending: formatShortMoney(pending) })
      }
      value={remaining === null ? undefined : formatMoney(remaining)}
      status={{
        label: t(remaining === null ? 'contracts:budget.noCap' : 'remaining'),
        tone: 'neutral',
      }}
      onPress={() => router.navigate(`/contract/${contract.id}`)}
    />
  );
}
