import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ListRow, RowGroup, Section, Text } from '@/components';
import { spacing } from '@/constants';
import { PageThumbnail } from '@/features/pages/page-thumbnail';
import { countPreviews } from '@/features/pages/previews';
import { useFormat } from '@/lib/format';
import type { Invoice } from '../queries';

/** The page thumbnails, or the note that the pages were deleted. */
export function InvoicePages({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation('invoices', { keyPrefix: 'pages' });
  const { formatDate } = useFormat();
  const previewCount = countPreviews(invoice);

  if (previewCount > 0) {
    return (
      <Section title={t('title')}>
        <Card>
          <View style={styles.thumbnails}>
            {Array.from({ length: previewCount }, (_, index) => (
              <PageThumbnail key={index} invoice={invoice} page={index + 1} />
            ))}
          </View>
          <Text variant="caption" color="muted">
            {t('retention')}
          </Text>
        </Card>
      </Section>
    );
  }
  if (invoice.images_deleted_at === null) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="eye-off-outline"
        title={t('deleted')}
        subtitle={t('deletedOn', { date: formatDate(invoice.images_deleted_at) })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
