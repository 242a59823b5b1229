import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section, SkeletonRows, TabHeader } from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { FlyerCard, FlyerCardSkeleton } from './flyer-card';
import { OrderHistory } from './order-history';
import { OrderSheet } from './order-sheet';
import { useFlyer, useFlyerOrders } from './queries';

export function FlyersScreen(): ReactElement {
  const { t } = useTranslation('flyers');
  const flyerQuery = useFlyer();
  const ordersQuery = useFlyerOrders();
  const [selectedOrderId, setSelectedOrderId] = useState<string | null>(null);
  const selectedOrder = ordersQuery.data?.find(({ id }) => id === selectedOrderId);
  const openOrder = ordersQuery.data?.find(({ status }) => status === 'requested');

  function startOrder(): void {
    // The sheet of the open order explains why there can be no second one.
    if (openOrder) setSelectedOrderId(openOrder.id);
    else router.navigate('/flyer-order');
  }

  function refetchQueries(): Promise<unknown> {
    return Promise.all([flyerQuery.refetch(), ordersQuery.refetch()]);
  }

  return (
    <Screen
      header={<TabHeader title={t('title')} subtitle={t('subtitle')} />}
      onRefresh={refetchQueries}
    >
      <OfflineBanner />
      {flyerQuery.data && ordersQuery.data ? (
        <>
          <FlyerCard svg={flyerQuery.data.svg} onOrder={startOrder} />
          <Section title={t('history.title')}>
            <OrderHistory orders={ordersQuery.data} onSelect={setSelectedOrderId} />
          </Section>
        </>
      ) : (
        <QueryFallback
          query={{ error: flyerQuery.error ?? ordersQuery.error, refetch: refetchQueries }}
          skeleton={
            <>
              <FlyerCardSkeleton />
              <SkeletonRows count={2} />
            </>
          }
        />
      )}
      {selectedOrder && (
        <OrderSheet
          order={selectedOrder}

          onClose={() => setSelectedOrderId(null)}
        />
      )}
    </Screen>
  );
}
