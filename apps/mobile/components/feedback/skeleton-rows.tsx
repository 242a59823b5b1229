import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants';

import { RowGroup } from '../rows/row-group';
import { Skeleton } from './skeleton';

/** The loading state of a `RowGroup` of list rows. */
export function SkeletonRows({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View accessible aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={sizes.iconContainer}
              height={sizes.iconContainer}
              radius={radii.icon}
            />
            <View style={styles.lines}>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.inset,
  },
  lines: { flex: 1, gap: spacing.sm },
});
