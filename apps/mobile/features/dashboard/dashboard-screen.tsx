import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Section, TabHeader } from '@/components';
import { useFlyerOrders } from '@/features/flyers/queries';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useProfile } from '@/features/session/profile';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';
import { CommissionCard } from './commission-card';
import { DashboardLinks } from './dashboard-links';
import { DashboardSkeleton } from './dashboard-skeleton';
import { InvoiceChart } from './invoice-chart';
import { PatientTiles } from './patient-tiles';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const apiClient = useApiClient();
  const profile = useProfile();
  const isMidwife = profile.role === 'midwife';
  const ordersQuery = useFlyerOrders();
  const dashboardQuery = useQuery({
    queryKey: ['dashboard'],
    queryFn: async () => (await apiClient.get<Schemas['Dashboard']>('/dashboard')).data,
  });
  const dashboard = dashboardQuery.data;

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={profile.practice_name ?? undefined}
          action={{
            icon: 'settings-outline',
            label: t('common:settings'),
            onPress: () => router.push('/settings'),
          }}
        />
      }
      onRefresh={() => Promise.all([dashboardQuery.refetch(), ordersQuery.refetch()])}
    >
      <OfflineBanner />
      {dashboard ? (
        <>
          <Section>
            {dashboard.referral_count === 0 && <FirstReferralGuide isMidwife={isMidwife} />}
            {dashboard.commissions && <CommissionCard totals={dashboard.commissions} />}
            <PatientTiles
              dashboard={dashboard}
              onPress={() => router.navigate(isMidwife ? '/referral' : '/referrals')}
            />
          </Section>
          <InvoiceChart monthlyStats={dashboard.monthly_stats} />
          <DashboardLinks hasReferralsLink={!isMidwife} latestOrder={ordersQuery.data?.[0]} />
        </>
      ) : (
        <QueryFallback
          query={dashboardQuery}
          skeleton={<DashboardSkeleton hasCommissionCard={isMidwife} />}
        />
      )}
    </Screen>
  );
}

function FirstReferralGuide({ isMidwife }: { isMidwife: boolean }): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'empty' });
  const role = isMidwife ? 'midwife' : 'practice';
  return (
    <EmptyState
      icon={isMidwife ? 'qr-code-outline' : 'newspaper-outline'}
      title={t('title')}
      message={t(`${role}.message`)}
      action={{
        label: t(`${role}.action`),
        onPress: () => router.navigate(isMidwife ? '/referral' : '/flyers'),
      }}
    />
  );
}
