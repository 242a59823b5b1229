import { createContext, useMemo, useSyncExternalStore } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';
import type { Scan } from './scan';
import type { ScanStore } from './scan-store';
import type { UploadQueue } from './upload-queue';
import type { UploadProgress } from './upload-scan';

interface UploadQueueContextValue {
  store: ScanStore;
  queue: UploadQueue;
}

export const UploadQueueContext = createContext<UploadQueueContextValue | null>(null);

export function useUploadQueue(): UploadQueueContextValue {
  return useRequiredContext(UploadQueueContext, 'UploadQueueProvider');
}

export function useAreScansLoaded(): boolean {
  const { store } = useUploadQueue();
  return useSyncExternalStore(store.subscribe, () => store.getScans() !== null);
}

/** Returns the scans whose pages are still on this device, newest first. */
export function useQueuedScans(): Scan[] {
  const { store } = useUploadQueue();
  const scans = useSyncExternalStore(store.subscribe, store.getScans);
  return useMemo(() => scans?.filter((scan) => scan.pages.length > 0) ?? [], [scans]);
}

export function useQueuedScan(id: string): Scan | undefined {
  return useQueuedScans().find((scan) => scan.id === id);
}

/** Returns undefined while the scan is waiting. */
export function useUploadProgress(scanId: string): UploadProgress | undefined {
  const { queue } = useUploadQueue();
  return useSyncExternalStore(queue.subscribeToProgress, () => queue.getProgress()[scanId]);
}
