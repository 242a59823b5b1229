import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  navigateBack,
  Screen,
  ScreenFrame,
  SkeletonCard,
  StackHeader,
  useBottomPadding,
} from '@/components';
import { useInvoice } from '@/features/invoices/queries';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useApiClient } from '@/lib/api/api-client';
import { DarkScreen } from './dark-screen';
import { PageGallery } from './page-gallery';
import { listPreviewSources } from './previews';

/** Shows an invoice's pages, starting at the route's optional `page`. */
export function PageViewerScreen(): ReactElement {
  const { t } = useTranslation(['pages', 'common']);
  const { id, page } = useLocalSearchParams<{ id: string; page?: string }>();
  const apiClient = useApiClient();
  const bottomPadding = useBottomPadding();
  const query = useInvoice(id);
  const invoice = query.data;
  const [requestedIndex, setRequestedIndex] = useState(Math.trunc(Number(page) - 1) || 0);
  const sources = invoice ? listPreviewSources(apiClient, invoice) : [];
  const index = Math.max(0, Math.min(requestedIndex, sources.length - 1));

  if (sources.length > 0) {
    const title = t('position', { pageNumber: index + 1, pageCount: sources.length });
    return (
      <DarkScreen>
        <ScreenFrame header={<StackHeader leading="close" title={title} />}>
          <PageGallery
            key={sources.length}
            sources={sources}
            index={index}
            onIndexChange={setRequestedIndex}
          />
          <View style={{ height: bottomPadding }} />
        </ScreenFrame>
      </DarkScreen>
    );
  }

  const emptyReason = invoice?.images_deleted_at ? 'deleted' : 'missing';
  return (
    <DarkScreen>
      <Screen centered header={<StackHeader leading="close" />}>
        {invoice && (
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title={t(`${emptyReason}.title`)}
            message={t(`${emptyReason}.message`)}
            action={{ label: t('common:back'), variant: 'secondary', onPress: navigateBack }}
          />
        )}
        {!invoice && <QueryFallback query={query} skeleton={<SkeletonCard />} />}
      </Screen>
    </DarkScreen>
  );
}
