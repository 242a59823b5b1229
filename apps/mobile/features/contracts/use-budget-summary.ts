import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import type { Budget } from './queries';

type BudgetAmounts = Pick<Budget, 'used_eur' | 'pending_eur' | 'remaining_eur'>;

/** The text that screen readers say for a budget's ring or bar. */
export function useBudgetSummary(budget: BudgetAmounts, cap: string | null): string {
  const { t } = useTranslation('contracts');
  const { formatShortMoney } = useFormat();
  const used = formatShortMoney(budget.used_eur);
  const pending = formatShortMoney(budget.pending_eur);

  if (cap === null || budget.remaining_eur === null) {
    return t('budget.summaryWithoutCap', { used, pending });
  }
  const remaining = formatShortMoney(budget.remaining_eur);
  return t('budget.summary', { remaining, cap: formatShortMoney(cap), used, pending });
}
