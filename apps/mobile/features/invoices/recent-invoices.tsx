import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section, SkeletonRows } from '@/components';
import { useInsuredPersons } from '@/features/insured-persons/queries';
import { QueryFallback } from '@/features/offline/query-fallback';
import { QueuedScanRow } from '@/features/upload-queue/queued-scan-row';
import { useQueuedScans } from '@/features/upload-queue/upload-queue-context';
import { InvoiceRow } from './invoice-row';
import { omitQueuedInvoices } from './list/invoice-list';
import { useRecentInvoices } from './queries';

interface RecentInvoicesProps {
  /** Omits the skeleton and the error card, while the screen shows another load error. */
  hideFallback: boolean;
}

/** Home's section of queued scans and the last invoices. Renders nothing without any. */
export function RecentInvoices({ hideFallback }: RecentInvoicesProps): ReactElement | null {
  const { t } = useTranslation('invoices', { keyPrefix: 'recent' });
  const query = useRecentInvoices();
  const { data: persons } = useInsuredPersons();
  const scans = useQueuedScans();
  const invoices = omitQueuedInvoices(query.data ?? [], scans);
  const hasRows = scans.length + invoices.length > 0;
  const hasFallback = !query.data && !hideFallback;

  if (!hasRows && !hasFallback) {
    return null;
  }
  return (
    <Section
      title={t('title')}
      action={{
        label: t('all'),
        accessibilityLabel: t('allInvoices'),
        onPress: () => router.navigate('/invoices'),
      }}
    >
      {hasRows && (
        <RowGroup>
          {scans.map((scan) => (
            <QueuedScanRow key={scan.id} scan={scan} />
          ))}
          {invoices.map((invoice) => (
            <InvoiceRow key={invoice.id} invoice={invoice} persons={persons} />
          ))}
        </RowGroup>
      )}
      {hasFallback && <QueryFallback query={query} skeleton={<SkeletonRows />} />}
    </Section>
  );
}
