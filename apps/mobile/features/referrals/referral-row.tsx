import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';
import { commissionTones } from './commission-tones';

export function ReferralRow({ referral }: { referral: Schemas['Referral'] }): ReactElement {
  const { t } = useTranslation('referrals');
  const { formatDate, formatMoney } = useFormat();
  const { commission } = referral;
  const title = t('list.rowTitle', { number: referral.number });
  const date = formatDate(referral.created_at);

  if (commission) {
    return (
      <ListRow
        icon="person-outline"
        title={title}
        subtitle={`${date} · ${t('status.contracted')}`}
        value={commission.status === 'cancelled' ? undefined : formatMoney(commission.amount_eur)}
        status={{
          label: t(`commissionStatus.${commission.status}`),
          tone: commissionTones[commission.status],
        }}
      />
    );
  }
  return (
    <ListRow
      icon="person-outline"
      title={title}
      subtitle={date}
      status={
        referral.status === 'signed_up'
          ? { label: t('status.signedUp'), tone: 'neutral' }
          : { label: t('status.contracted'), tone: 'success' }
      }
    />
  );
}
