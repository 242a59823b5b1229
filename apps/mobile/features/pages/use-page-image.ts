import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

export interface PageImageSource {
  /** Names the content: another image has another id. */
  id: string;
  loadImage: (signal: AbortSignal) => Promise<{ contentType: string; bytes: Uint8Array }>;
}

/** Returns the image as a data URI, which stays in memory only while a component shows it. */
export function usePageImage({ id, loadImage }: PageImageSource): UseQueryResult<string> {
  return useQuery({
    queryKey: ['page_images', id],
    async queryFn({ signal }) {
      const { contentType, bytes } = await loadImage(signal);
      return `data:${contentType};base64,${fromByteArray(bytes)}`;
    },
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
