import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { RowGroupItem, SkeletonRows, Text, useScrollProps } from '@/components';
import { spacing } from '@/constants';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useReferrals } from './queries';
import { ReferralRow } from './referral-row';

interface ReferralListProps {
  /** Scrolls with the list, directly above its first row. */
  header: ReactNode;
  emptyState: ReactElement;
}

/** The scrolling content of a screen that lists referrals, loading more at the end. */
export function ReferralList({ header, emptyState }: ReferralListProps): ReactElement {
  const { t } = useTranslation('referrals');
  const query = useReferrals();
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const referrals = query.data ?? [];

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement {
    if (!query.data) {
      return <QueryFallback query={query} skeleton={<SkeletonRows />} />;
    }
    if (query.hasNextPage) {
      const nextPageQuery = { error: query.error, refetch: query.fetchNextPage };
      return <QueryFallback query={nextPageQuery} skeleton={<SkeletonRows count={1} />} />;
    }
    if (referrals.length === 0) {
      return emptyState;
    }
    return (
      <Text variant="caption" color="muted" align="center">
        {t('list.privacy')}
      </Text>
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={referrals}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} count={referrals.length}>
          <ReferralRow referral={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          {header}
        </View>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
