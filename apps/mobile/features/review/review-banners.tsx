import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import type { Invoice } from '@/features/invoices/queries';
import { useIsOnline } from '@/features/offline/connectivity';
import { preventHyphenBreaks } from '@/lib/format';

interface ReviewBannersProps {
  invoice: Invoice;
  hasUnsavedFields: boolean;
}

/** What the user should know about the connection, the extraction and duplicates. */
export function ReviewBanners({ invoice, hasUnsavedFields }: ReviewBannersProps): ReactElement {
  const { t } = useTranslation(['review', 'offline']);
  const isOnline = useIsOnline();
  const { status, duplicate_of: duplicate } = invoice;
  const hasExtractionFailed =
    status === 'review' && invoice.confidence === null && invoice.latest_submission === null;

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('offline:title')}
          message={t(hasUnsavedFields ? 'offlineUnsaved' : 'offline')}
        />
      )}
      {status === 'extracting' && (
        <Banner tone="info" icon="scan-outline" message={t('extracting')} />
      )}
      {hasExtractionFailed && (
        <Banner tone="info" title={t('unreadable.title')} message={t('unreadable.message')} />
      )}
      {duplicate && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title={t('duplicate.title')}
          message={t('duplicate.message', { reference: preventHyphenBreaks(duplicate.reference) })}
          action={
            duplicate.id === null
              ? undefined
              : {
                  label: t('duplicate.action'),
                  onPress: () => router.push(`/invoice/${duplicate.id}`),
                }
          }
        />
      )}
    </>
  );
}
