import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ConfirmSheet,
  navigateBack,
  Screen,
  SkeletonRows,
  StackHeader,
  useToast,
} from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { useErrorMessage } from '@/lib/api/error-messages';
import { isPdf, type Scan } from './scan';
import { getScanPhase } from './scan-phase';
import {
  useAreScansLoaded,
  useQueuedScan,
  useUploadProgress,
  useUploadQueue,
} from './upload-queue-context';
import { UploadSteps } from './upload-steps';
import { UploadSummary } from './upload-summary';

/** The progress of one scan. It gives way to Review once the scan has left the queue. */
export function UploadScreen(): ReactElement {
  const { t } = useTranslation(['uploads', 'errors']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useUploadQueue();
  const areScansLoaded = useAreScansLoaded();
  const scan = useQueuedScan(id);
  const progress = useUploadProgress(id);
  const getErrorMessage = useErrorMessage();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const discard = useMutation({ mutationFn: () => store.discardScan(id), onSuccess: navigateBack });

  const isCompleted = areScansLoaded && !scan && !discard.isPending && !discard.isSuccess;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isCompleted && isFocused) {
      // Returns to the Review screen that asked for new pages, or else replaces this screen.
      router.dismissTo(`/invoice/${id}/review`);
    }
  }, [id, isCompleted, isFocused]);

  if (!scan) {
    return (
      <Screen header={<StackHeader />}>
        <SkeletonRows />
      </Screen>
    );
  }
  const phase = getScanPhase(scan, progress);
  if (phase === 'unfinished') {
    return <Redirect href={{ pathname: '/scan', params: { invoiceId: id } }} />;
  }

  return (
    <Screen
      header={
        <StackHeader
          title={scan.isReplacement ? t('newPages') : t('newScan')}
          action={{
            icon: 'trash-outline',
            label: t('discard.action'),
            onPress: () => setIsDiscardVisible(true),
          }}
        />
      }
      footer={
        phase === 'refused' ? (
          <RefusalButton scan={scan} />
        ) : (
          <QueueButtons isWaiting={phase === 'waiting'} />
        )
      }
    >
      <UploadSummary scan={scan} phase={phase} />
      {scan.refusal ? (
        <Banner
          tone="danger"
          message={t([`errors:codes.${scan.refusal.code}`, 'errors:unexpected'])}
        />
      ) : (
        <OfflineBanner />
      )}
      <UploadSteps scan={scan} progress={progress} />
      <ConfirmSheet
        visible={isDiscardVisible}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        destructive
        busy={discard.isPending}
        error={discard.isError ? getErrorMessage(discard.error) : undefined}
        onConfirm={discard.mutate}
        onClose={() => setIsDiscardVisible(false)}
      />
    </Screen>
  );
}

function QueueButtons({ isWaiting }: { isWaiting: boolean }): ReactElement {
  const { t } = useTranslation('uploads');
  const { queue } = useUploadQueue();

  return (
    <>
      {isWaiting && (
        <Button variant="plain" label={t('retryNow')} onPress={() => queue.retryAllScans()} />
      )}
      <Button variant="secondary" label={t('reviewLater')} onPress={navigateBack} />
    </>
  );
}

function RefusalButton({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const { store } = useUploadQueue();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const refusedIndex = scan.pages.findIndex((page) => page.uploadId === scan.refusal?.uploadId);

  function retryScan(): void {
    store
      .enqueueScan(scan.id)
      .catch((error) => showToast({ tone: 'danger', message: getErrorMessage(error) }));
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
