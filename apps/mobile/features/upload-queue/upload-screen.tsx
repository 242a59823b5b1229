import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet, Screen, SkeletonRows, StackHeader } from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { useErrorToast } from '@/lib/api/use-error-toast';
import { mayHaveReplacedPages, navigateAfterDiscard } from './discard-navigation';
import type { Scan } from './scan';
import { useScanPhase } from './scan-phase';
import { QueueButtons, RefusalButton } from './upload-buttons';
import { useAreScansLoaded, useQueuedScan, useUploadQueue } from './upload-queue-context';
import { UploadSteps } from './upload-steps';
import { UploadSummary } from './upload-summary';

/** The progress of one scan. Review replaces it once the scan has left the queue. */
export function UploadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queue, store } = useUploadQueue();
  const areScansLoaded = useAreScansLoaded();
  const scan = useQueuedScan(id);
  const isFocused = useIsFocused();
  const showErrorToast = useErrorToast();
  const [isDiscarded, setIsDiscarded] = useState(false);

  const isCompleted = areScansLoaded && !scan && !isDiscarded;
  useEffect(() => {
    if (isCompleted && isFocused) {
      // Returns to the Review screen that asked for new pages, or else replaces this screen.
      router.dismissTo(`/invoice/${id}/review`);
    }
  }, [id, isCompleted, isFocused]);

  async function discardScan(): Promise<void> {
    setIsDiscarded(true);
    try {
      await store.discardScan(id);
      // The scan's draft would otherwise stay on the server until its backoff ends.
      queue.retryAllScans();
      navigateAfterDiscard(scan);
    } catch (error) {
      setIsDiscarded(false);
      showErrorToast(error);
    }
  }

  if (!scan) {
    return (
      <Screen header={<StackHeader />}>
        <SkeletonRows />
      </Screen>
    );
  }
  return <ScanProgress scan={scan} onDiscard={discardScan} />;
}

interface ScanProgressProps {
  scan: Scan;
  onDiscard: () => void;
}

function ScanProgress({ scan, onDiscard }: ScanProgressProps): ReactElement {
  const { t } = useTranslation(['uploads', 'errors']);
  const phase = useScanPhase(scan);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  if (phase === 'unfinished') {
    return <Redirect href={{ pathname: '/scan', params: { invoiceId: scan.id } }} />;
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
      footer={scan.refusal ? <RefusalButton scan={scan} /> : <QueueButtons scan={scan} />}
    >
      <UploadSummary scan={scan} phase={phase} />
      {scan.refusal ? (
        <Banner
          tone="danger"
          message={
            scan.refusal.code === 'pages_missing'
              ? t('pagesReplaced')
              : t([`errors:codes.${scan.refusal.code}`, 'errors:unexpected'])
          }
        />
      ) : (
        <OfflineBanner />
      )}
      <UploadSteps scan={scan} />
      <ConfirmSheet
        visible={isDiscardVisible}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        destructive
        onConfirm={() => {
          setIsDiscardVisible(false);
          onDiscard();
        }}
        onClose={() => setIsDiscardVisible(false)}
      >
        {mayHaveReplacedPages(scan) && (
          <Banner tone="warning" message={t('discard.replacementWarning')} />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
