import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, navigateBack } from '@/components';
import { useErrorToast } from '@/lib/api/use-error-toast';
import { isPdf, type Scan } from './scan';
import { useScanPhase } from './scan-phase';
import { useUploadProgress, useUploadQueue } from './upload-queue-context';

export function QueueButtons({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation('uploads');
  const { queue } = useUploadQueue();
  const isWaiting = useScanPhase(scan) === 'waiting';
  const isConnecting = useUploadProgress(scan.id)?.step === 'connecting';

  return (
    <>
      <Button variant="secondary" label={t('reviewLater')} onPress={navigateBack} />
      {isWaiting && (
        <Button
          variant="plain"
          label={t('retryNow')}
          busy={isConnecting}
          onPress={() => queue.retryAllScans()}
        />
      )}
    </>
  );
}

/** Replaces the refused page. If the refusal names no page, it queues the scan again. */
export function RefusalButton({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const { store } = useUploadQueue();
  const showErrorToast = useErrorToast();
  const refusedIndex = scan.pages.findIndex((page) => page.uploadId === scan.refusal?.uploadId);

  function retryScan(): void {
    store.enqueueScan(scan.id).catch(showErrorToast);
  }

  if (refusedIndex === -1) {
    return <Button icon="refresh-outline" label={t('common:retry')} onPress={retryScan} />;
  }
  return (
    <Button
      icon="scan-outline"
      label={
        scan.pages.some(isPdf)
          ? t('replacePdf')
          : t('replacePage', { pageNumber: refusedIndex + 1 })
      }
      onPress={() => router.replace({ pathname: '/scan', params: { invoiceId: scan.id } })}
    />
  );
}
