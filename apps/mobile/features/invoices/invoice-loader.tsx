import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SkeletonCard, SkeletonRows, StackHeader } from '@/components';
import { QueryFallback } from '@/features/offline/query-fallback';
import { getProblem } from '@/lib/api/problem';
import { useInvoice, type Invoice } from './queries';

interface InvoiceLoaderProps {
  title: string;
  children: (invoice: Invoice, query: UseQueryResult<Invoice>) => ReactElement;
}

const skeleton = (
  <>
    <SkeletonCard />
    <SkeletonRows />
  </>
);

/** Renders a screen for the route's invoice, or the loading, error or not-found screen. */
export function InvoiceLoader({ title, children }: InvoiceLoaderProps): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'missing' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  const isMissing = getProblem(query.error)?.code === 'not_found';

  if (query.data && !isMissing) {
    // The router can reuse a screen for another id, and no form state may carry over.
    return <Fragment key={id}>{children(query.data, query)}</Fragment>;
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      {isMissing ? (
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('title')}
          message={t('message')}
          action={{ label: t('action'), onPress: () => router.dismissTo('/invoices') }}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
