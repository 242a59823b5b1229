import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, ScreenFrame, SectionHeader, TabHeader } from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useProfile } from '@/features/session/profile';
import { useFormat } from '@/lib/format';
import { useReferralCode } from './queries';
import { ReferralCodeCard, ReferralCodeSkeleton } from './referral-code-card';
import { ReferralList } from './referral-list';

/** The midwife's tab: her code, and the referrals that came through it. */
export function ReferralScreen(): ReactElement {
  const { t } = useTranslation('referrals');
  const { formatShortMoney } = useFormat();
  const codeQuery = useReferralCode(useProfile().referral_code);
  const commission = codeQuery.data?.commission_eur;
  const subtitle = commission
    ? t('subtitle', { amount: formatShortMoney(commission) })
    : t('subtitleWithoutAmount');
  const header = <TabHeader title={t('title')} subtitle={subtitle} />;

  if (!codeQuery.data) {
    return (
      <Screen header={header}>
        <OfflineBanner />
        <QueryFallback query={codeQuery} skeleton={<ReferralCodeSkeleton />} />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <ReferralList
        header={
          <>
            <ReferralCodeCard referralCode={codeQuery.data} />
            <SectionHeader title={t('list.midwifeSection')} />
          </>
        }
        emptyState={
          <RowGroup>
            <ListRow
              icon="people-outline"
              title={t('list.emptyTitle')}
              subtitle={t('list.midwifeEmptyMessage')}
            />
          </RowGroup>
        }
      />
    </ScreenFrame>
  );
}
