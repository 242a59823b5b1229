import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components';
import type { Tone } from '@/constants';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';

const statusTones: Record<Schemas['FlyerOrderStatus'], Tone> = {
  requested: 'warning',
  shipped: 'success',
  cancelled: 'neutral',
};

interface OrderHistoryProps {
  orders: Schemas['FlyerOrder'][];
  onSelect: (orderId: string) => void;
}

export function OrderHistory({ orders, onSelect }: OrderHistoryProps): ReactElement {
  const { t } = useTranslation('flyers');
  const { formatDate } = useFormat();
  return (
    <RowGroup>
      {orders.length === 0 && (
        <ListRow
          icon="cube-outline"
          title={t('history.emptyTitle')}
          subtitle={t('history.emptyMessage')}
        />
      )}
      {orders.map((order) => (
        <ListRow
          key={order.id}
          icon="cube-outline"
          title={t('quantity', { quantity: order.quantity })}
          subtitle={`${formatDate(order.created_at)} · ${order.city}`}
          status={{ label: t(`status.${order.status}`), tone: statusTones[order.status] }}
          onPress={() => onSelect(order.id)}
        />
      ))}
    </RowGroup>
  );
}
