import { useTranslation } from 'react-i18next';
import type { Option } from '@/components';
import type { Invoice } from '@/features/invoices/queries';
import { useInvoiceContract } from '@/features/invoices/use-invoice-contract';
import { useFormat } from '@/lib/format';

/** The sub-limits of the invoice's contract, followed by null for none of them. */
export function useSubLimitOptions(invoice: Invoice): Option<string | null>[] {
  const { t } = useTranslation('review', { keyPrefix: 'subLimit' });
  const { formatShortMoney } = useFormat();
  const subLimits = useInvoiceContract(invoice)?.sub_limits ?? [];
  const options = subLimits.map(({ id, name, cap_eur }) => ({
    value: id,
    label: name,
    description: t('cap', { amount: formatShortMoney(cap_eur) }),
  }));
  return [...options, { value: null, label: t('none') }];
}
