import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BudgetRing, Card, Text, useIsLargeText } from '@/components';
import { spacing } from '@/constants';
import { BudgetStats } from '@/features/contracts/budget-stats';
import type { Contract } from '@/features/contracts/queries';
import { useBudgetSummary } from '@/features/contracts/use-budget-summary';
import { useFormat } from '@/lib/format';
import { useContractTitle } from './use-contract-title';

export function BudgetCard({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation(['home', 'contracts']);
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const isLargeText = useIsLargeText();
  const { budget, budget_cap_eur: cap } = contract;
  const title = useContractTitle(contract);
  const summary = useBudgetSummary(budget, cap);

  const period =
    contract.coverage_state === 'upcoming'
      ? t('availableFrom', { date: formatDate(budget.window_start) })
      : t(cap === null ? 'currentPeriodUntil' : 'remainingUntil', {
          date: formatDate(budget.window_end),
        });
  const ringContent =
    cap === null
      ? { icon: 'infinite-outline' as const }
      : { value: formatPercent(Number(budget.used_eur) / Number(cap)), caption: t('used') };

  return (
    <Card
      accessibilityLabel={[title, summary, period].join(', ')}
      onPress={() => router.navigate(`/contract/${contract.id}`)}
    >
      <View style={[styles.header, !isLargeText && styles.headerRow]}>
        <View style={[styles.texts, !isLargeText && styles.textColumn]}>
          <Text variant="caption" color="muted">
            {title}
          </Text>
          <Text variant="amountLarge">
            {budget.remaining_eur === null
              ? t('contracts:budget.noCap')
              : formatMoney(budget.remaining_eur)}
          </Text>
          <Text variant="caption" color="secondary">
            {period}
          </Text>
        </View>
        <BudgetRing
          size="medium"
          used={budget.used_eur}
          pending={budget.pending_eur}
          total={cap ?? 0}
          summary={summary}
          {...ringContent}
        />
      </View>
      <BudgetStats budget={budget} cap={cap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacing.xs },
  textColumn: { flex: 1 },
});
