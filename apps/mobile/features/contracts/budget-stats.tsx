import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatColumns } from '@/components';
import { useFormat } from '@/lib/format';
import type { Budget } from './queries';

/** The figures below a budget ring, which are also its legend. */
export function BudgetStats({ budget, cap }: { budget: Budget; cap: string | null }): ReactElement {
  const { t } = useTranslation('contracts');
  const { formatMoney } = useFormat();
  return (
    <StatColumns
      stats={[
        { label: t('budget.used'), value: formatMoney(budget.used_eur), tone: 'success' },
        { label: t('budget.pending'), value: formatMoney(budget.pending_eur), tone: 'warning' },
        { label: t('fields.cap'), value: cap === null ? t('budget.noCap') : formatMoney(cap) },
      ]}
    />
  );
}
