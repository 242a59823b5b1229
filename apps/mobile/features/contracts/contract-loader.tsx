import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SkeletonCard, SkeletonRows, StackHeader } from '@/components';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useContracts, type Contract } from './queries';

interface ContractLoaderProps {
  children: (contract: Contract) => ReactElement;
}

/** Renders a screen for the route's contract, or the loading, error or not-found screen. */
export function ContractLoader({ children }: ContractLoaderProps): ReactElement {
  const { t } = useTranslation('contracts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useContracts();
  const contract = query.data?.find((item) => item.id === id);

  if (contract) {
    return children(contract);
  }
  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('detail.missing.title')}
          message={t('detail.missing.message')}
          action={{
            label: t('detail.missing.action'),
            onPress: () => router.dismissTo('/contracts'),
          }}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonRows />
            </>
          }
        />
      )}
    </Screen>
  );
}
