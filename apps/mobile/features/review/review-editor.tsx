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
import { useIsOnline } from '@/features/offline/connectivity';
import { QueuedScanRow } from '@/features/upload-queue/queued-scan-row';
import { useQueuedScan } from '@/features/upload-queue/upload-queue-context';
import { useDiscardGuard, useFormSubmit } from '@/lib/forms';
import { ContractSection } from './contract-section';
import { ReviewBanners } from './review-banners';
import { ReviewFields } from './review-fields';
import { SubmitPrompts } from './submit-prompts';
import { useReviewForm } from './use-review-form';
import { useSubmitFlow } from './use-submit-flow';

export interface ReviewEditorProps {
  invoice: Invoice;
  /** `invoice` has not been fetched since the screen opened, or its latest fetch failed. */
  isCached: boolean;
}

export function ReviewEditor({ invoice, isCached }: ReviewEditorProps): ReactElement {
  const { t } = useTranslation('review');
  const showToast = useToast();
  const isOnline = useIsOnline();
  const queuedScan = useQueuedScan(invoice.id);
  const updateMutation = useUpdateInvoice(invoice.id);
  const review = useReviewForm(invoice, isCached);
  const submitFlow = useSubmitFlow(invoice, review);
  const hasUnsavedFields = review.unsavedFields.length > 0;
  // Offline the user cannot save, so leaving keeps the edits instead of asking to discard them.
  const { discardPrompt, allowLeave } = useDiscardGuard(hasUnsavedFields && isOnline);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const [lastAction, setLastAction] = useState<'submit' | 'save'>('submit');

  const hasMissingPages = invoice.images.length < invoice.page_count;
  const isRejected = invoice.status === 'rejected';
  const draftSubmit = useFormSubmit(review.form, async (fields) => {
    const status = invoice.status === 'review' ? 'draft' : undefined;
    await updateMutation.mutateAsync({ ...fields, status });
    showToast({ message: t(isRejected ? 'changesSaved' : 'draftSaved'), tone: 'success' });
    review.clearStoredEdits();
    allowLeave();
    navigateBack();
  });

  const isSending = submitFlow.isSubmitting || !invoice.editable;
  const isBusy = isSending || draftSubmit.isSubmitting;
  // Most sends end within a second or two, so the notice about a slow one waits for the timeout.
  const isAwaitingReply = submitFlow.isSubmitting && !invoice.editable;
  const { errorMessage } = lastAction === 'submit' ? submitFlow : draftSubmit;

  function openScanner(): void {
    router.push({ pathname: '/scan', params: { invoiceId: invoice.id } });
  }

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
            disabled={
              isBusy ||
              queuedScan !== undefined ||
              hasMissingPages ||
              invoice.status === 'extracting'
            }
            onPress={() => {
              setLastAction('submit');
              submitFlow.startSubmit();
            }}
          />
          <Button
            variant="plain"
            label={t(isRejected ? 'saveChanges' : 'saveDraft')}
            busy={draftSubmit.isSubmitting}
            disabled={isBusy}
            onPress={() => {
              setLastAction('save');
              void draftSubmit.submitForm();
            }}
          />
        </>
      }
    >
      {!isAwaitingReply && <StatusBanners invoice={invoice} />}
      <ReviewBanners invoice={invoice} hasUnsavedFields={hasUnsavedFields} />
      {hasMissingPages && !queuedScan && (
        <Banner
          tone="warning"
          title={t('missingPages.title')}
          message={t('missingPages.message')}
          action={{ label: t('newPages.title'), onPress: openScanner }}
        />
      )}
      {queuedScan && (
        <RowGroup>
          <QueuedScanRow scan={queuedScan} />
        </RowGroup>
      )}
      <ReviewFields invoice={invoice} review={review} disabled={isBusy} />
      <ContractSection invoice={invoice} review={review} disabled={isBusy} />
      {!queuedScan && !hasMissingPages && (
        <RowGroup>
          <ListRow
            icon="scan-outline"
            title={t('newPages.title')}
            subtitle={t('newPages.description')}
            disabled={isBusy}
            onPress={openScanner}
          />
        </RowGroup>
      )}
      <SubmitPrompts invoice={invoice} flow={submitFlow} />
      <DeleteInvoiceSheet
        invoice={invoice}
        visible={isDeleteVisible}
        onDeleted={allowLeave}
        onClose={() => setIsDeleteVisible(false)}
      />
      <DiscardSheet
        {...discardPrompt}
        onConfirm={() => {
          review.clearStoredEdits();
          discardPrompt.onConfirm();
        }}
      />
    </FormScreen>
  );
}
