import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../layout/card';
import { Columns } from '../layout/columns';
import { Divider } from '../layout/divider';
import { Skeleton } from './skeleton';

/** The loading state of a summary card: a caption, a large amount and three figures. */
export function SkeletonCard(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Card accessibilityLabel={t('loading')}>
      <Skeleton width="55%" />
      <Skeleton width="45%" height={28} />
      <Skeleton width="35%" />
      <Divider />
      <Columns>
        <Skeleton height={38} />
        <Skeleton height={38} />
        <Skeleton height={38} />
      </Columns>
    </Card>
  );
}
