import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SkeletonCard, TabHeader } from '@/components';
import { useContracts } from '@/features/contracts/queries';
import { useRecentInvoices } from '@/features/invoices/queries';
import { RecentInvoices } from '@/features/invoices/recent-invoices';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useProfile } from '@/features/session/profile';
import { BudgetOverview } from './budget-overview';
import { getFirstName } from './first-name';
import { HowItWorks } from './how-it-works';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const profile = useProfile();
  const queryClient = useQueryClient();
  const query = useContracts();
  const hasNoContracts = query.data?.length === 0;
  const hasNoInvoices = useRecentInvoices().data?.length === 0;
  const refetchAll = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });

  return (
    <Screen
      header={
        <TabHeader
          title={t('greeting', { name: getFirstName(profile.name) })}
          subtitle={t('subtitle')}
          action={{
            icon: 'settings-outline',
            label: t('common:settings'),
            onPress: () => router.navigate('/settings'),
          }}
        />
      }
      footer={
        !hasNoContracts && <Button icon="scan-outline" label={t('scan')} onPress={openScan} />
      }
      onRefresh={refetchAll}
    >
      <OfflineBanner />
      {query.data ? (
        <BudgetOverview contracts={query.data} />
      ) : (
        <QueryFallback
          query={{ error: query.error, refetch: refetchAll }}
          skeleton={<SkeletonCard />}
        />
      )}
      <RecentInvoices hideFallback={query.isLoadingError} />
      {(hasNoContracts || hasNoInvoices) && (
        <HowItWorks onScan={hasNoContracts ? openScan : undefined} />
      )}
    </Screen>
  );
}

function openScan(): void {
  router.navigate('/scan');
}
