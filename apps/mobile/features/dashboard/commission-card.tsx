import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SplitBar, StatColumns, Text } from '@/components';
import { commissionTones } from '@/features/referrals/commission-tones';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';

const STATUSES = ['pending', 'approved', 'paid'] as const;

export function CommissionCard({ totals }: { totals: Schemas['CommissionTotals'] }): ReactElement {
  const { t } = useTranslation(['dashboard', 'referrals']);
  const { formatMoney } = useFormat();
  const segments = STATUSES.map((status) => ({
    label: t(`referrals:commissionStatus.${status}`),
    value: totals[`${status}_eur`],
    tone: commissionTones[status],
  }));
  const stats = segments.map((segment) => ({ ...segment, value: formatMoney(segment.value) }));
  const total = segments.reduce((sum, { value }) => sum + Number(value), 0).toFixed(2);

  return (
    <Card>
      <View accessible>
        <Text variant="caption" color="muted">
          {t('totalCommission')}
        </Text>
        <Text variant="amountLarge">{formatMoney(total)}</Text>
      </View>
      <SplitBar
        segments={segments}
        summary={stats.map(({ label, value }) => `${label}: ${value}`).join(', ')}
      />
      <StatColumns stats={stats} />
    </Card>
  );
}
