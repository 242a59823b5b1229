import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '@/components';
import { useFormat } from '@/lib/format';

export function EstimateRow({ amount }: { amount: string }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'facts' });
  const { formatMoney } = useFormat();
  return (
    <KeyValueRow
      label={t('estimate')}
      value={t('about', { amount: formatMoney(amount) })}
      valueColor={amount === '0.00' ? 'warning' : 'success'}
    />
  );
}
