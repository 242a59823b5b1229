import type { ReactElement } from 'react';
import { PageFrame } from '@/features/pages/page-frame';
import type { PageImageSource } from '@/features/pages/use-page-image';
import { isPdf, type ScanPage } from './scan';
import type { ScanStore } from './scan-store';
import { useUploadQueue } from './upload-queue-context';

interface ScanPageThumbnailProps {
  page: ScanPage;
  width: number;
}

export function createScanPageSource(store: ScanStore, page: ScanPage): PageImageSource {
  return {
    id: `local/${page.uploadId}`,
    loadImage: async () => ({
      contentType: page.contentType,
      bytes: await store.readPageBytes(page.uploadId),
    }),
  };
}

/** A page that is still on the device. A PDF shows an icon, because only the server renders it. */
export function ScanPageThumbnail({ page, width }: ScanPageThumbnailProps): ReactElement {
  const { store } = useUploadQueue();
  const source = isPdf(page) ? undefined : createScanPageSource(store, page);
  return <PageFrame width={width} source={source} />;
}
