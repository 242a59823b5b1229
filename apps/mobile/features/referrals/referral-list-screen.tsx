import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenFrame, SectionHeader, StackHeader } from '@/components';
import { ReferralList } from './referral-list';

/** The referrals of a practice. A midwife has hers on the Referral tab. */
export function ReferralListScreen(): ReactElement {
  const { t } = useTranslation('referrals', { keyPrefix: 'list' });
  return (
    <ScreenFrame header={<StackHeader title={t('title')} />}>
      <ReferralList
        header={<SectionHeader title={t('practiceSection')} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('emptyTitle')}
            message={t('practiceEmptyMessage')}
            action={{ label: t('openFlyer'), onPress: () => router.dismissTo('/flyers') }}
          />
        }
      />
    </ScreenFrame>
  );
}
