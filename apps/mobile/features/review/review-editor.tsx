import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  DiscardSheet,
  FormScreen,
  ListRow,
  navigateBack,
  RowGroup,
  StackHeader,
  useToast,
} from '@/components';
import { DeleteInvoiceSheet } from '@/features/invoices/delete-invoice-sheet';
import { useUpdateInvoice, type Invoice } from '@/features/invoices/queries';
import { StatusBanners } from '@/features/invoices/status-banners';
import { QueuedScanRow } from '@/features/upload-queue/queued-scan-row';
import { useQueuedScan } from '@/features/upload-queue/upload-queue-context';
import { useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { ContractSection } from './contract-section';
import { ReviewBanners } from './review-banners';
import { ReviewFields } from './review-fields';
import { SubmitPrompts } from './submit-prompts';
import { useReviewForm } from './use-review-form';
import { useSubmitFlow } from './use-submit-flow';

export function ReviewEditor({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('review');
  const showToast = useToast();
  const queuedScan = useQueuedScan(invoice.id);
  const update = useUpdateInvoice(invoice.id);
  const review = useReviewForm(invoice);
  const flow = useSubmitFlow(invoice, review);
  const { discardPrompt, allowLeave } = useDiscardGuard(review.unsavedFields.length > 0);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const [lastAction, setLastAction] = useState<'submit' | 'save'>('submit');

  const isRejected = invoice.status === 'rejected';
  const draft = useFormSubmit(review.form, async (fields) => {
    const status = invoice.status === 'review' ? 'draft' : undefined;
    await update.mutateAsync({ ...fields, status });
    showToast({ message: t(isRejected ? 'changesSaved' : 'draftSaved'), tone: 'success' });
    allowLeave();
    navigateBack();
  });

  const isSending = flow.isSubmitting || !invoice.editable;
  const isBusy = isSending || draft.isSubmitting;
  // Most sends end within a second or two, so the notice about a slow one waits for the timeout.
  const isAwaitingReply = flow.isSubmitting && !invoice.editable;
  const { errorMessage } = lastAction === 'submit' ? flow : draft;

  return (
    <FormScreen
      header={
        <StackHeader
          title={t('title')}
          action={{
            icon: 'trash-outline',
            label: t('delete'),
            disabled: isBusy || queuedScan !== undefined,
            onPress: () => setIsDeleteVisible(true),
          }}
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button
            icon="paper-plane-outline"
            label={t('submit')}
            busy={isSending}
            disabled={isBusy || queuedScan !== undefined || invoice.status === 'extracting'}
            onPress={() => {
              setLastAction('submit');
              flow.startSubmit();
            }}
          />
          <Button
            variant="plain"
            label={t(isRejected ? 'saveChanges' : 'saveDraft')}
            busy={draft.isSubmitting}
            disabled={isBusy}
            onPress={() => {
              setLastAction('save');
              void draft.submitForm();
            }}
          />
        </>
      }
    >
      {!isAwaitingReply && <StatusBanners invoice={invoice} />}
      <ReviewBanners invoice={invoice} />
      {queuedScan && (
        <RowGroup>
          <QueuedScanRow scan={queuedScan} />
        </RowGroup>
      )}
      <ReviewFields invoice={invoice} review={review} disabled={isBusy} />
      <ContractSection invoice={invoice} review={review} disabled={isBusy} />
      {!queuedScan && (
        <RowGroup>
          <ListRow
            icon="scan-outline"
            title={t('newPages.title')}
            subtitle={t('newPages.description')}
            disabled={isBusy}
            onPress={() => router.push({ pathname: '/scan', params: { invoiceId: invoice.id } })}
          />
        </RowGroup>
      )}
      <SubmitPrompts invoice={invoice} flow={flow} />
      <DeleteInvoiceSheet
        invoice={invoice}
        visible={isDeleteVisible}
        onDeleted={allowLeave}
        onClose={() => setIsDeleteVisible(false)}
      />
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}
