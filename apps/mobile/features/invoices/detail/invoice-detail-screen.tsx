import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuSheet, Screen, StackHeader, type MenuAction } from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { useQueuedScan } from '@/features/upload-queue/upload-queue-context';
import { DeleteInvoiceSheet } from '../delete-invoice-sheet';
import { InvoiceLoader } from '../invoice-loader';
import type { Invoice } from '../queries';
import { StatusBanners } from '../status-banners';
import { InvoiceFacts } from './invoice-facts';
import { InvoiceHeadline } from './invoice-headline';
import { InvoicePages } from './invoice-pages';
import { InvoiceTimeline } from './invoice-timeline';

export function InvoiceDetailScreen(): ReactElement {
  const { t } = useTranslation('invoices');
  return (
    <InvoiceLoader title={t('detail.title')}>
      {(invoice, { refetch }) => <InvoiceDetail invoice={invoice} onRefresh={refetch} />}
    </InvoiceLoader>
  );
}

interface InvoiceDetailProps {
  invoice: Invoice;
  onRefresh: () => Promise<unknown>;
}

function InvoiceDetail({ invoice, onRefresh }: InvoiceDetailProps): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'detail' });
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const { id, status, contract_id, editable } = invoice;
  const hasQueuedPages = useQueuedScan(id) !== undefined;
  const isDecided = status === 'paid' || status === 'rejected';

  const outcomeAction: MenuAction = {
    icon: 'create-outline',
    label: t(isDecided ? 'actions.correctOutcome' : 'actions.recordOutcome'),
    onPress: () => router.navigate(`/invoice/${id}/outcome`),
  };
  const menuActions: MenuAction[] = invoice.accepts_outcome ? [outcomeAction] : [];
  if (contract_id) {
    menuActions.push({
      icon: 'shield-checkmark-outline',
      label: t('actions.openContract'),
      onPress: () => router.navigate(`/contract/${contract_id}`),
    });
  }
  if (editable && !hasQueuedPages) {
    menuActions.push({
      icon: 'trash-outline',
      label: t('actions.delete'),
      destructive: true,
      onPress: () => setOpenSheet('delete'),
    });
  }

  const footer = editable ? (
    <Button
      label={t(status === 'rejected' ? 'actions.resubmit' : 'actions.review')}
      onPress={() => router.navigate(`/invoice/${id}/review`)}
    />
  ) : (
    invoice.accepts_outcome && !isDecided && <Button variant="secondary" {...outcomeAction} />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          action={{
            icon: 'ellipsis-horizontal',
            label: t('actions.more'),
            disabled: menuActions.length === 0,
            onPress: () => setOpenSheet('menu'),
          }}
        />
      }
      footer={footer}
      onRefresh={onRefresh}
    >
      <InvoiceHeadline invoice={invoice} />
      <OfflineBanner />
      <StatusBanners invoice={invoice} />
      <InvoiceTimeline invoice={invoice} />
      <InvoiceFacts invoice={invoice} />
      <InvoicePages invoice={invoice} />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={invoice.provider_name ?? t('title')}
        actions={menuActions}
        onClose={() => setOpenSheet(null)}
      />
      <DeleteInvoiceSheet
        invoice={invoice}
        visible={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
