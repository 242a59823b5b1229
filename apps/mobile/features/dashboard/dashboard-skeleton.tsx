import type { ReactElement } from 'react';
import { Card, Columns, Section, Skeleton, SkeletonCard, SkeletonRows } from '@/components';

export function DashboardSkeleton({
  hasCommissionCard,
}: {
  hasCommissionCard: boolean;
}): ReactElement {
  return (
    <>
      <Section>
        {hasCommissionCard && <SkeletonCard />}
        <Columns>
          <TileSkeleton />
          <TileSkeleton />
        </Columns>
      </Section>
      <Skeleton width="45%" />
      <Card>
        <Skeleton height={128} />
      </Card>
      <SkeletonRows count={1} />
    </>
  );
}

function TileSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="70%" />
      <Skeleton width="35%" height={26} />
      <Skeleton width="55%" />
    </Card>
  );
}
