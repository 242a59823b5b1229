import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import {
  mayHaveReplacedPages,
  navigateAfterDiscard,
} from '@/features/upload-queue/discard-navigation';
import {
  countAcceptedFiles,
  importPdf,
  importPhotos,
  type ImportFailure,
} from '@/features/upload-queue/page-import';
import { isPdf, type ScanPage, type ScanTarget } from '@/features/upload-queue/scan';
import { useQueuedScan, useUploadQueue } from '@/features/upload-queue/upload-queue-context';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/context';

type ScanFailure = ImportFailure | 'captureFailed' | 'pdfWithPhotos';

export interface ScanEditor {
  pages: ScanPage[];
  /** The page that the next photo or file replaces. */
  replacedPage: ScanPage | undefined;
  /** Discarding the scan may leave its invoice without the earlier pages. */
  needsDiscardWarning: boolean;
  isBusy: boolean;
  failure: ScanFailure | null;
  capturePhoto(camera: CameraHandle): void;
  pickPhotos(): void;
  pickPdf(): void;
  /** Pass null to append pages again. */
  setReplacedUploadId(uploadId: string | null): void;
  removePage(uploadId: string): void;
  finishScan(): void;
  discardScan(): void;
}

/** The actions of the scan screen. Each page is in the database before it appears in `pages`. */
export function useScanEditor(target: ScanTarget): ScanEditor {
  const services = useServices();
  const { store } = useUploadQueue();
  const scan = useQueuedScan(target.id);
  const [replacedUploadId, setReplacedUploadId] = useState(scan?.refusal?.uploadId ?? null);
  const { isBusy, failure, runAction } = useExclusiveAction();

  const pages = scan?.pages ?? [];
  // A PDF is always the only page, so whatever comes next replaces it.
  const replacedPage = pages.find((page) => page.uploadId === replacedUploadId || isPdf(page));
  const importContext = { services, store, target, replacedUploadId: replacedPage?.uploadId };

  // After a failure, the next launch discards them.
  useEffect(() => () => void store.discardEmptyScans().catch(() => undefined), [store]);

  async function enqueueScan(): Promise<void> {
    await store.enqueueScan(target.id);
    router.replace(`/uploads/${target.id}`);
  }

  async function pickPhotos(): Promise<ScanFailure | null> {
    const acceptedCount = countAcceptedFiles(importContext);
    if (acceptedCount === 0) {
      return 'tooManyPages';
    }
    await store.setPickerTarget(target, replacedPage?.uploadId);
    return importPhotos(importContext, await services.filePicker.pickPhotos(acceptedCount));
  }

  async function pickPdf(): Promise<ScanFailure | null | void> {
    if (pages.some((page) => page !== replacedPage)) {
      return 'pdfWithPhotos';
    }
    const uri = await services.filePicker.pickPdf();
    if (uri === null) {
      return null;
    }
    return (await importPdf(importContext, uri)) ?? enqueueScan();
  }

  return {
    pages,
    replacedPage,
    needsDiscardWarning: scan !== undefined && mayHaveReplacedPages(scan),
    isBusy,
    failure,
    setReplacedUploadId,
    capturePhoto: (camera) =>
      runAction('captureFailed', async () =>
        importPhotos(importContext, [await camera.takePhoto()]),
      ),
    pickPhotos: () => runAction('photoUnreadable', pickPhotos),
    pickPdf: () => runAction('pdfUnreadable', pickPdf),
    removePage: (uploadId) => runAction('saveFailed', () => store.removePage(target, uploadId)),
    finishScan: () => runAction('saveFailed', enqueueScan),
    discardScan: () =>
      runAction('saveFailed', () =>
        store.discardScan(target.id).then(() => navigateAfterDiscard(scan)),
      ),
  };
}

interface ExclusiveAction extends Pick<ScanEditor, 'isBusy' | 'failure'> {
  /** Does nothing while another action runs. `failureOnError` is shown if `action` rejects. */
  runAction(failureOnError: ScanFailure, action: () => Promise<ScanFailure | null | void>): void;
}

function useExclusiveAction(): ExclusiveAction {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  // A second press can arrive before the render that disables the controls.
  const isRunningRef = useRef(false);

  return {
    isBusy,
    failure,
    async runAction(failureOnError, action) {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsBusy(true);
      setFailure(null);
      setFailure((await action().catch(() => failureOnError)) ?? null);
      setIsBusy(false);
      isRunningRef.current = false;
    },
  };
}
