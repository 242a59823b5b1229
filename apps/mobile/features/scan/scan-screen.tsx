import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, ScreenFrame, StackHeader } from '@/components';
import { spacing } from '@/constants';
import { DarkScreen } from '@/features/pages/dark-screen';
import type { ScanTarget } from '@/features/upload-queue/scan';
import { ScanPageThumbnail } from '@/features/upload-queue/scan-page-image';
import {
  useAreScansLoaded,
  useQueuedScan,
  useQueuedScans,
} from '@/features/upload-queue/upload-queue-context';
import { Scanner } from './scanner';

const THUMBNAIL_WIDTH = 48;

/** The route's optional `invoiceId` continues that scan, or gives that invoice new pages. */
export function ScanScreen(): ReactElement {
  const { invoiceId } = useLocalSearchParams<{ invoiceId?: string }>();
  const areScansLoaded = useAreScansLoaded();
  const scanner = invoiceId ? <InvoiceScan key={invoiceId} invoiceId={invoiceId} /> : <NewScan />;

  return (
    <DarkScreen>
      {areScansLoaded ? scanner : <ScreenFrame header={<StackHeader leading="close" />} />}
    </DarkScreen>
  );
}

function InvoiceScan({ invoiceId }: { invoiceId: string }): ReactElement {
  const scan = useQueuedScan(invoiceId);
  const [initialScan] = useState(scan);

  // Pages must not change while they are being uploaded.
  if (initialScan?.status === 'queued') {
    return <Redirect href={`/uploads/${invoiceId}`} />;
  }
  return <Scanner target={initialScan ?? { id: invoiceId, isReplacement: true }} />;
}

function NewScan(): ReactElement {
  const { t } = useTranslation('scan');
  const scans = useQueuedScans();
  const [target, setTarget] = useState<ScanTarget>(() => ({
    id: randomUUID(),
    isReplacement: false,
  }));
  const [interruptedScan, setInterruptedScan] = useState(
    scans.find((scan) => scan.status === 'capturing' && !scan.isReplacement),
  );

  return (
    <>
      <Scanner target={target} />
      {interruptedScan && (
        <ConfirmSheet
          visible
          title={t('resume.title')}
          message={t('resume.message', { count: interruptedScan.pages.length })}
          confirmLabel={t('resume.confirm')}
          cancelLabel={t('resume.cancel')}
          onConfirm={() => {
            setTarget(interruptedScan);
            setInterruptedScan(undefined);
          }}
          onClose={() => setInterruptedScan(undefined)}
        >
          <View style={styles.thumbnails}>
            {interruptedScan.pages.map((page) => (
              <ScanPageThumbnail key={page.uploadId} page={page} width={THUMBNAIL_WIDTH} />
            ))}
          </View>
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
});
