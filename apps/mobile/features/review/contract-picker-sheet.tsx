import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonRows } from '@/components';
import { categoryIcons } from '@/features/contracts/categories';
import { useContractSummary } from '@/features/contracts/contract-row';
import { useContracts } from '@/features/contracts/queries';
import type { Invoice } from '@/features/invoices/queries';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useFormat } from '@/lib/format';
import { ChoiceSheet } from './choice-sheet';

interface ContractPickerSheetProps {
  invoice: Invoice;
  /** Whether confirming sends the invoice or only stores the choice. */
  purpose: 'send' | 'choose';
  onConfirm: (contractId: string) => void;
  onClose: () => void;
}

/** Chooses one of the contracts that match the invoice. */
export function ContractPickerSheet({
  invoice,
  purpose,
  onConfirm,
  onClose,
}: ContractPickerSheetProps): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'picker' });
  const { formatDate } = useFormat();
  const getContractSummary = useContractSummary();
  const query = useContracts();
  const { matching_contract_ids: matchingIds, service_date } = invoice;
  const options = query.data
    ?.filter(({ id }) => matchingIds.includes(id))
    .map((contract) => ({
      value: contract.id,
      label: contract.insurer_name,
      description: getContractSummary(contract),
      icon: categoryIcons[contract.type],
    }));

  return (
    <ChoiceSheet
      title={t('title')}
      subtitle={t('subtitle', {
        count: matchingIds.length,
        date: service_date && formatDate(service_date),
      })}
      options={options}
      fallback={<QueryFallback query={query} skeleton={<SkeletonRows count={2} />} />}
      initialValue={invoice.contract_id ?? undefined}
      confirmIcon={purpose === 'send' ? 'paper-plane-outline' : undefined}
      getConfirmLabel={(selected) =>
        selected ? t(purpose, { insurer: selected.label }) : t('noSelection')
      }
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
