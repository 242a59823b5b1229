import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useToast } from '@/components';
import { useErrorMessage } from '@/lib/api/error-messages';
import { hasUnknownSubmissionOutcome } from './invoice-state';
import { useDeleteInvoice, type Invoice } from './queries';

interface DeleteInvoiceSheetProps {
  invoice: Invoice;
  visible: boolean;
  /** Runs after the deletion and before the sheet navigates to the list. */
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteInvoiceSheet({
  invoice,
  visible,
  onDeleted,
  onClose,
}: DeleteInvoiceSheetProps): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const deletion = useDeleteInvoice(invoice.id, () => {
    onClose();
    onDeleted?.();
    showToast({ message: t('delete.done') });
    router.dismissTo('/invoices');
  });

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('delete.title')}
      message={t(hasUnknownSubmissionOutcome(invoice) ? 'delete.unknownMessage' : 'delete.message')}
      confirmLabel={t('common:delete')}
      busy={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={() => {
        deletion.reset();
        onClose();
      }}
    />
  );
}
