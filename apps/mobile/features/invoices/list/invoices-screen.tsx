import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  RowGroupItem,
  ScreenFrame,
  SearchField,
  SectionHeader,
  SegmentedControl,
  SkeletonRows,
  TabHeader,
  useScrollProps,
} from '@/components';
import { spacing } from '@/constants';
import { useInsuredPersons } from '@/features/insured-persons/queries';
import { useIsOnline } from '@/features/offline/connectivity';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { QueuedScanRow } from '@/features/upload-queue/queued-scan-row';
import type { Scan } from '@/features/upload-queue/scan';
import { useQueuedScans } from '@/features/upload-queue/upload-queue-context';
import { useFormat } from '@/lib/format';
import { InvoiceRow } from '../invoice-row';
import { useInvoices, type InvoiceSummary } from '../queries';
import {
  filterInvoices,
  groupByMonth,
  omitQueuedInvoices,
  sumReimbursements,
  type InvoiceFilter,
} from './invoice-list';

const filters: InvoiceFilter[] = ['all', 'toDo', 'pending', 'reimbursed'];

interface ListSection {
  key: string;
  title: string;
  data: (Scan | InvoiceSummary)[];
}

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'list' });
  const { formatMoney, formatMonthYear } = useFormat();
  const query = useInvoices();
  const { data: persons } = useInsuredPersons();
  const scans = useQueuedScans();
  const isOnline = useIsOnline();
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const [searchText, setSearchText] = useState('');

  const invoices = omitQueuedInvoices(query.data ?? [], scans);
  const hasEntries = invoices.length + scans.length > 0;
  const reimbursedTotal = sumReimbursements(invoices);
  const sections = groupByMonth(filterInvoices(invoices, filter, searchText)).map(
    (group): ListSection => ({
      key: group.month,
      title: formatMonthYear(group.month),
      data: group.invoices,
    }),
  );
  if (scans.length > 0 && searchText.trim() === '' && (filter === 'all' || filter === 'toDo')) {
    sections.unshift({ key: 'scans', title: t('queuedScans'), data: scans });
  }
  const scanAction = {
    icon: 'scan-outline',
    label: t('scan'),
    onPress: () => router.navigate('/scan'),
  } as const;

  function clearFilters(): void {
    setFilter('all');
    setSearchText('');
  }

  const emptyState = hasEntries ? (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={{ label: t('noResults.action'), variant: 'secondary', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ ...scanAction, label: t('empty.action') }}
    />
  );

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('title')}
          subtitle={
            reimbursedTotal
              ? t('reimbursedTotal', { amount: formatMoney(reimbursedTotal) })
              : t('subtitle')
          }
          action={scanAction}
        />
      }
    >
      <SectionList
        {...scrollProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={[styles.controls, (hasEntries || !isOnline) && styles.filledControls]}>
            <OfflineBanner />
            {hasEntries && (
              <>
                <SearchField
                  placeholder={t('search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
                <SegmentedControl
                  label={t('filter')}
                  options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
                  value={filter}
                  onChange={setFilter}
                />
              </>
            )}
          </View>
        }
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} count={section.data.length}>
            {'reference' in item ? (
              <InvoiceRow invoice={item} persons={persons} />
            ) : (
              <QueuedScanRow scan={item} />
            )}
          </RowGroupItem>
        )}
        ListFooterComponent={
          <View>
            {query.data ? (
              sections.length === 0 && emptyState
            ) : (
              <QueryFallback query={query} skeleton={<SkeletonRows count={5} />} />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.cardGap },
  filledControls: { marginBottom: spacing.lg },
});
