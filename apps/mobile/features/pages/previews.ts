import type { AxiosInstance } from 'axios';
import type { Schemas } from '@/lib/api/schemas';
import type { PageImageSource } from './use-page-image';

export type InvoiceWithImages = Pick<Schemas['Invoice'], 'id' | 'images'>;

/** Counts the pages that can be shown. A PDF is one file with up to five of them. */
export function countPreviews(invoice: InvoiceWithImages): number {
  return invoice.images.reduce((count, image) => count + image.preview_count, 0);
}

export function listPreviewSources(
  apiClient: AxiosInstance,
  invoice: InvoiceWithImages,
  size: 'full' | 'thumbnail' = 'full',
): PageImageSource[] {
  return invoice.images.flatMap((image) =>
    Array.from({ length: image.preview_count }, (_, index): PageImageSource => {
      const url = `/invoices/${invoice.id}/previews/${image.page + index}`;
      return {
        id: `${image.upload_id}/${index}/${size}`,
        async loadImage(signal) {
          const response = await apiClient.get(url, {
            params: { size },
            responseType: 'arraybuffer',
            signal,
          });
          const contentType = String(response.headers['content-type']);
          return { contentType, bytes: new Uint8Array(response.data) };
        },
      };
    }),
  );
}
