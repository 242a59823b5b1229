import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, RowGroup, Section } from '@/components';
import { useCategoryLabel } from '@/features/contracts/categories';
import { useFamilyMemberName } from '@/features/insured-persons/queries';
import { useFormat } from '@/lib/format';
import type { Invoice } from '../queries';
import { useInvoiceContract } from '../use-invoice-contract';

/** The invoice's fields. One without a value has no row. */
export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'facts' });
  const { formatLongDate, formatMoney } = useFormat();
  const getCategoryLabel = useCategoryLabel();
  const personName = useFamilyMemberName(invoice.insured_person_id);
  const contract = useInvoiceContract(invoice);
  const { service_date, own_share_eur } = invoice;
  const estimate = invoice.status === 'rejected' ? null : invoice.expected_reimbursement_eur;
  const subLimit = contract?.sub_limits.find(({ id }) => id === invoice.sub_limit_id);
  const facts = [
    { label: t('serviceDate'), value: service_date && formatLongDate(service_date) },
    { label: t('person'), value: personName },
    {
      label: t('contract'),
      value: contract && `${getCategoryLabel(contract.type)} · ${contract.policy_no}`,
    },
    { label: t('subLimit'), value: subLimit?.name },
    { label: t('estimate'), value: estimate && t('about', { amount: formatMoney(estimate) }) },
    { label: t('ownShare'), value: own_share_eur && formatMoney(own_share_eur) },
    { label: t('reference'), value: invoice.reference },
  ];

  return (
    <Section title={t('title')}>
      <RowGroup>
        {facts.map(({ label, value }) =>
          value ? <KeyValueRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
    </Section>
  );
}
