import type { Scan } from './scan';
import type { UploadProgress } from './upload-scan';

/** What the user is told about a scan. */
export type ScanPhase = 'unfinished' | 'waiting' | 'uploading' | 'extracting' | 'refused';

export function getScanPhase({ status }: Scan, progress: UploadProgress | undefined): ScanPhase {
  switch (status) {
    case 'capturing':
      return 'unfinished';
    case 'refused':
      return 'refused';
    default:
      return progress?.step ?? 'waiting';
  }
}
