import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@/components';
import { InvoiceLoader } from '@/features/invoices/invoice-loader';
import { isSubmissionEvent, isSubmitted } from '@/features/invoices/invoice-state';
import { ReviewEditor, type ReviewEditorProps } from './review-editor';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation('review');
  return (
    <InvoiceLoader title={t('title')}>
      {(invoice, { isFetchedAfterMount, isError }) => (
        <ReviewUntilSent invoice={invoice} isCached={!isFetchedAfterMount || isError} />
      )}
    </InvoiceLoader>
  );
}

/**
 * The invoice's status ends the review, not the reply to Submit. That way a late acceptance and a
 * lost reply lead to the confirmation too.
 */
function ReviewUntilSent({ invoice, isCached }: ReviewEditorProps): ReactElement {
  const { id } = invoice;
  const isSent = isSubmitted(invoice);
  const lastEvent = invoice.timeline.at(-1);
  const [initialEventId] = useState(lastEvent?.id);
  const isNewlyAccepted =
    lastEvent !== undefined && lastEvent.id !== initialEventId && isSubmissionEvent(lastEvent);

  useFocusEffect(
    useCallback(() => {
      if (isNewlyAccepted) router.replace(`/invoice/${id}/submitted`);
      else if (isSent) router.dismissTo(`/invoice/${id}`);
    }, [id, isNewlyAccepted, isSent]),
  );

  return isSent ? <ScreenFrame /> : <ReviewEditor invoice={invoice} isCached={isCached} />;
}
