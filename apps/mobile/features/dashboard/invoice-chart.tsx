import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, Section } from '@/components';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';

export function InvoiceChart({
  monthlyStats,
}: {
  monthlyStats: Schemas['MonthlyStats'][];
}): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'chart' });
  const { formatMonth, formatShortMonth } = useFormat();
  const bars = monthlyStats.map(({ month, invoices }) => ({
    label: formatShortMonth(month),
    value: invoices,
  }));
  const spokenCounts = monthlyStats.map(
    ({ month, invoices }) => `${formatMonth(month)} ${invoices}`,
  );

  return (
    <Section title={t('title')}>
      <Card>
        <BarChart bars={bars} summary={t('summary', { counts: spokenCounts.join(', ') })} />
      </Card>
    </Section>
  );
}
