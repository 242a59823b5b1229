import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, IconButton, RowGroup, Section, Text } from '@/components';
import { spacing } from '@/constants';
import { useIsOnline } from '@/features/offline/connectivity';
import { useFormat } from '@/lib/format';
import { BudgetStats } from '../budget-stats';
import { useEarlierBudgets, type Budget, type Contract } from '../queries';
import { SubLimitRow } from './sub-limit-row';
import { WindowRing } from './window-ring';

/** The budget and sub-limits of one window, with a switcher that starts at the current one. */
export function BudgetWindows({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const isOnline = useIsOnline();
  const { data: earlierBudgets = [], isLoadingError, refetch } = useEarlierBudgets(contract);
  const [selectedStart, setSelectedStart] = useState<string>();
  const budget =
    earlierBudgets.find(({ window_start }) => window_start === selectedStart) ?? contract.budget;

  return (
    <>
      <Card>
        <WindowSwitcher
          budgets={[...earlierBudgets, contract.budget]}
          selectedBudget={budget}
          onSelect={setSelectedStart}
        />
        <WindowRing contract={contract} budget={budget} />
        <BudgetStats budget={budget} cap={contract.budget_cap_eur} />
      </Card>
      {isLoadingError && isOnline && (
        <Banner
          tone="warning"
          message={t('detail.windowsFailed')}
          action={{ label: t('common:retry'), onPress: () => void refetch() }}
        />
      )}
      {budget.sub_limits.length > 0 && (
        <Section title={t('fields.subLimits')}>
          <RowGroup>
            {budget.sub_limits.map((subLimit) => (
              <SubLimitRow key={subLimit.id} subLimit={subLimit} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

interface WindowSwitcherProps {
  budgets: Budget[];
  selectedBudget: Budget;
  onSelect: (windowStart: string | undefined) => void;
}

function WindowSwitcher({ budgets, selectedBudget, onSelect }: WindowSwitcherProps): ReactElement {
  const { t } = useTranslation('contracts');
  const { formatDate } = useFormat();
  const index = budgets.indexOf(selectedBudget);
  const previousStart = budgets[index - 1]?.window_start;
  const nextStart = budgets[index + 1]?.window_start;

  return (
    <View style={styles.switcher}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('detail.previousWindow')}
        disabled={!previousStart}
        onPress={() => onSelect(previousStart)}
      />
      <Text variant="caption" color="muted" align="center" aria-live="polite" style={styles.dates}>
        {t('detail.window', {
          start: formatDate(selectedBudget.window_start),
          end: formatDate(selectedBudget.window_end),
        })}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('detail.nextWindow')}
        disabled={!nextStart}
        onPress={() => onSelect(nextStart)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets extend into the card's padding.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -spacing.md,
  },
  dates: { flexShrink: 1, paddingVertical: spacing.md },
});
