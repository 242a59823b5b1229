import { useIsOnline } from '@/features/offline/connectivity';
import type { Scan } from './scan';
import { useUploadProgress } from './upload-queue-context';

/** What the user is told about a scan. */
export type ScanPhase = 'unfinished' | 'waiting' | 'uploading' | 'extracting' | 'refused';

export function useScanPhase({ id, status }: Scan): ScanPhase {
  const step = useUploadProgress(id)?.step;
  const isOnline = useIsOnline();

  if (status === 'capturing') return 'unfinished';
  if (status === 'refused') return 'refused';
  if (step === 'connecting') return isOnline ? 'uploading' : 'waiting';
  return step ?? 'waiting';
}
