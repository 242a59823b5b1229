import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices, type Services } from '@/services/context';
import { importPhotos } from './page-import';
import type { ScanStore } from './scan-store';
import { useUploadQueue } from './upload-queue-context';

/** Loads the scans at launch and completes what the previous process left unfinished. */
export function useScanRecovery(): void {
  const services = useServices();
  const { store } = useUploadQueue();
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    store.loadScans().then(
      // A failure loses nothing: picked photos stay in the gallery, and every launch cleans up.
      () => recoverScans(services, store).catch(() => undefined),
      setLoadError,
    );
  }, [services, store]);

  if (loadError) {
    throw loadError;
  }
}

async function recoverScans(services: Services, store: ScanStore): Promise<void> {
  const pendingUris = await services.filePicker.getPendingPhotos();
  const target = store.getScans()?.find((scan) => scan.isPickerTarget && scan.status !== 'queued');
  if (target && pendingUris.length > 0) {
    const replacedUploadId = target.pickerReplacedUploadId;
    await importPhotos({ services, store, target, replacedUploadId }, pendingUris);
    router.push({ pathname: '/scan', params: { invoiceId: target.id } });
  }
  services.temporaryFiles.deleteAllFiles();
  await store.discardEmptyScans();
}
