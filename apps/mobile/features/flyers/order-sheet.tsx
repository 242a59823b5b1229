import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, KeyValueRow, RowGroup, Sheet, Text, useToast } from '@/components';
import { useErrorMessage } from '@/lib/api/error-messages';
import { getProblem } from '@/lib/api/problem';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';
import { useCancelFlyerOrder } from './queries';

interface OrderSheetProps {
  order: Schemas['FlyerOrder'];
  warning?: string;
  onClose: () => void;
}

/** The details of an order. An open one can be cancelled here. */
export function OrderSheet({ order, warning, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('flyers');
  const { formatLongDate } = useFormat();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const cancellation = useCancelFlyerOrder();
  const isAlreadyShipped = getProblem(cancellation.error)?.code === 'illegal_transition';

  function closeSheet(): void {
    // Stays open until the answer, so that a failed cancellation cannot go unnoticed.
    if (cancellation.isPending) return;
    cancellation.reset();
    onClose();
  }

  function cancelOrder(): void {
    cancellation.mutate(order.id, {
      onSuccess() {
        onClose();
        showToast({ tone: 'success', message: t('details.cancelled') });
      },
    });
  }

  return (
    <Sheet
      visible
      title={t('quantity', { quantity: order.quantity })}
      onClose={closeSheet}
      footer={
        order.status === 'requested' && (
          <Button
            variant="danger"
            label={t('details.cancel')}
            busy={cancellation.isPending}
            onPress={cancelOrder}
          />
        )
      }
    >
      {warning ? <Banner tone="warning" message={warning} /> : null}
      <Text color="secondary">{t(`details.explanation.${order.status}`)}</Text>
      <RowGroup>
        <KeyValueRow label={t('details.orderedOn')} value={formatLongDate(order.created_at)} />
        {order.shipped_at !== null && (
          <KeyValueRow label={t('details.shippedOn')} value={formatLongDate(order.shipped_at)} />
        )}
        <KeyValueRow
          label={t('details.address')}
          value={`${order.street}\n${order.postcode} ${order.city}`}
        />
      </RowGroup>
      {cancellation.isError && (
        <Banner
          tone="danger"
          message={
            isAlreadyShipped ? t('details.alreadyShipped') : getErrorMessage(cancellation.error)
          }
        />
      )}
    </Sheet>
  );
}
