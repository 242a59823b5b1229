import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';

interface DashboardLinksProps {
  hasReferralsLink: boolean;
  latestOrder: Schemas['FlyerOrder'] | undefined;
}

export function DashboardLinks({
  hasReferralsLink,
  latestOrder,
}: DashboardLinksProps): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'links' });
  const { formatLongDate } = useFormat();

  function describeFlyers(): { title: string; subtitle: string } {
    if (!latestOrder || latestOrder.status === 'cancelled') {
      return { title: t('orderFlyers'), subtitle: t('orderFlyersHint') };
    }
    const date = formatLongDate(latestOrder.shipped_at ?? latestOrder.created_at);
    return {
      title: t('flyerCount', { quantity: latestOrder.quantity }),
      subtitle: t(latestOrder.status, { date }),
    };
  }

  return (
    <RowGroup>
      {hasReferralsLink && (
        <ListRow
          icon="people-outline"
          title={t('referrals')}
          subtitle={t('referralsHint')}
          onPress={() => router.navigate('/referrals')}
        />
      )}
      <ListRow
        icon="cube-outline"
        {...describeFlyers()}
        onPress={() => router.navigate('/flyers')}
      />
    </RowGroup>
  );
}
