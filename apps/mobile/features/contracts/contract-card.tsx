import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconContainer,
  StatColumns,
  StatusPill,
  Text,
  useIsLargeText,
  useIsNarrowWindow,
} from '@/components';
import { spacing } from '@/constants';
import { useFamilyMemberName } from '@/features/insured-persons/queries';
import { preventHyphenBreaks, useFormat } from '@/lib/format';
import { categoryIcons, useCategoryLabel } from './categories';
import type { Contract } from './queries';

const coverageTones = { upcoming: 'info', active: 'success', ended: 'neutral' } as const;

/** A contract in the Contracts tab. */
export function ContractCard({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const { formatDate, formatPercent, formatShortMoney } = useFormat();
  const getCategoryLabel = useCategoryLabel();
  const personName = useFamilyMemberName(contract.insured_person_id);
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const { budget_cap_eur: cap, coverage_state: coverageState } = contract;
  const policyNumber = preventHyphenBreaks(contract.policy_no);
  const subtitleParts = [personName, getCategoryLabel(contract.type), policyNumber];

  return (
    <Card onPress={() => router.navigate(`/contract/${contract.id}`)}>
      <View style={isLargeText ? styles.headerColumn : styles.headerRow}>
        {!isNarrowWindow && <IconContainer icon={categoryIcons[contract.type]} />}
        <View style={!isLargeText && styles.titles}>
          <Text variant="rowTitle">{contract.insurer_name}</Text>
          <Text variant="caption" color="muted">
            {subtitleParts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View>
          <StatusPill
            label={t(`coverageStates.${coverageState}`)}
            tone={coverageTones[coverageState]}
          />
        </View>
      </View>
      <StatColumns
        stats={[
          { label: t('fields.startDate'), value: formatDate(contract.start_date) },
          {
            label: t('fields.cap'),
            value: cap === null ? t('budget.noCap') : formatShortMoney(cap),
          },
          { label: t('rateShort'), value: formatPercent(contract.reimbursement_percent / 100) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerColumn: { alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
});
