import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { categoryIcons, useCategoryLabel } from '@/features/contracts/categories';
import type { InsuredPerson } from '@/features/insured-persons/queries';
import { useFormat } from '@/lib/format';
import { getInvoiceState, stateProperties } from './invoice-state';
import type { InvoiceSummary } from './queries';

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  /** The list passes them in, because a query in each row would refetch while it scrolls. */
  persons: InsuredPerson[] | undefined;
}

/** A row for a `RowGroup`. A fresh scan opens Review, and any other invoice its details. */
export function InvoiceRow({ invoice, persons }: InvoiceRowProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatDayMonth, formatMoney } = useFormat();
  const getCategoryLabel = useCategoryLabel();
  const { id, amount_eur, category, service_date } = invoice;
  const state = getInvoiceState(invoice);
  const details = [
    service_date
      ? formatDayMonth(service_date)
      : t('scannedOn', { date: formatDayMonth(invoice.created_at) }),
    category && getCategoryLabel(category),
    persons?.find((person) => person.id === invoice.insured_person_id)?.name,
  ];

  return (
    <ListRow
      icon={category ? categoryIcons[category] : 'document-text-outline'}
      title={invoice.provider_name ?? t('untitled')}
      subtitle={details.filter(Boolean).join(' · ')}
      value={amount_eur ? formatMoney(amount_eur) : undefined}
      status={{ label: t(`states.${state}`), tone: stateProperties[state].tone }}
      onPress={() =>
        router.navigate(state === 'review' ? `/invoice/${id}/review` : `/invoice/${id}`)
      }
    />
  );
}
