import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SplitBar, Text, useIsNarrowWindow } from '@/components';
import { spacing } from '@/constants';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';
import { useBudgetSummary } from '../use-budget-summary';

export function SubLimitRow({ subLimit }: { subLimit: Schemas['SubLimitBudget'] }): ReactElement {
  const { t } = useTranslation('contracts');
  const { formatShortMoney } = useFormat();
  const isNarrowWindow = useIsNarrowWindow();
  const summary = useBudgetSummary(subLimit, subLimit.cap_eur);

  return (
    <View accessible aria-label={`${subLimit.name}, ${summary}`} style={styles.row}>
      <View style={!isNarrowWindow && styles.textColumns}>
        <Text variant="rowTitle" style={styles.text}>
          {subLimit.name}
        </Text>
        <Text variant="amount" style={styles.text}>
          {formatShortMoney(subLimit.remaining_eur)}{' '}
          <Text variant="caption" color="muted">
            {t('detail.subLimitCap', { cap: formatShortMoney(subLimit.cap_eur) })}
          </Text>
        </Text>
      </View>
      <SplitBar
        segments={[
          { value: subLimit.used_eur, tone: 'success' },
          { value: subLimit.pending_eur, tone: 'warning' },
        ]}
        total={subLimit.cap_eur}
        summary={summary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.inset },
  textColumns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
