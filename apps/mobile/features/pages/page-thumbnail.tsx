import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components';
import { useApiClient } from '@/lib/api/api-client';
import { PageFrame } from './page-frame';
import { listPreviewSources, type InvoiceWithImages } from './previews';

const THUMBNAIL_WIDTH = 72;

interface PageThumbnailProps {
  invoice: InvoiceWithImages;
  /** From 1 to `countPreviews(invoice)`. */
  page: number;
}

/** A stored page, which opens the page viewer. A page that does not exist shows an icon. */
export function PageThumbnail({ invoice, page }: PageThumbnailProps): ReactElement {
  const { t } = useTranslation('pages');
  const source = listPreviewSources(useApiClient(), invoice, 'thumbnail')[page - 1];

  if (!source) {
    return <PageFrame width={THUMBNAIL_WIDTH} />;
  }
  return (
    <Touchable
      aria-label={t('openPage', { pageNumber: page })}
      onPress={() => router.push(`/invoice/${invoice.id}/pages?page=${page}`)}
    >
      <PageFrame width={THUMBNAIL_WIDTH} source={source} />
    </Touchable>
  );
}
