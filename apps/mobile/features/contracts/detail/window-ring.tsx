import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BudgetRing } from '@/components';
import { toLocalDate, useFormat, useToday } from '@/lib/format';
import type { Budget, Contract } from '../queries';
import { useBudgetSummary } from '../use-budget-summary';

interface WindowRingProps {
  contract: Contract;
  budget: Budget;
}

/** Shows what remains of a window, or what was reimbursed when the contract has no cap. */
export function WindowRing({ contract, budget }: WindowRingProps): ReactElement {
  const { t } = useTranslation('contracts');
  const { formatDate, formatMoney } = useFormat();
  const today = useToday();
  const summary = useBudgetSummary(budget, contract.budget_cap_eur);

  function getCaption(): string {
    if (budget.remaining_eur === null) {
      return t('detail.reimbursed');
    }
    if (contract.coverage_state === 'ended' || budget.window_end < today) {
      return t('detail.unused');
    }
    if (contract.coverage_state === 'upcoming') {
      return t('detail.availableFrom', { date: formatDate(budget.window_start) });
    }
    const count = differenceInCalendarDays(toLocalDate(budget.window_end), toLocalDate(today));
    return t('detail.daysLeft', { count });
  }

  return (
    <BudgetRing
      size="large"
      used={budget.used_eur}
      pending={budget.pending_eur}
      total={contract.budget_cap_eur ?? 0}
      value={formatMoney(budget.remaining_eur ?? budget.used_eur)}
      caption={getCaption()}
      summary={summary}
    />
  );
}
