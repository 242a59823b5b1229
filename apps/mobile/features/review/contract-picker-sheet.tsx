import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RadioRow, RowGroup, Sheet, SkeletonRows } from '@/components';
import { categoryIcons } from '@/features/contracts/categories';
import { useContractSummary } from '@/features/contracts/contract-row';
import { useContracts } from '@/features/contracts/queries';
import type { Invoice } from '@/features/invoices/queries';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useFormat } from '@/lib/format';

interface ContractPickerSheetProps {
  invoice: Invoice;
  /** Whether confirming sends the invoice or only stores the choice. */
  purpose: 'send' | 'choose';
  onConfirm: (contractId: string) => void;
  onClose: () => void;
}

/** Chooses one of the contracts that match the invoice. It is open for as long as it is mounted. */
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
  const [selectedId, setSelectedId] = useState(invoice.contract_id);
  const { matching_contract_ids: matchingIds, service_date } = invoice;
  const contracts = query.data?.filter(({ id }) => matchingIds.includes(id));
  const selected = contracts?.find(({ id }) => id === selectedId);

  return (
    <Sheet
      visible
      title={t('title')}
      subtitle={t('subtitle', {
        count: matchingIds.length,
        date: service_date && formatDate(service_date),
      })}
      onClose={onClose}
      footer={
        <Button
          icon={selected && purpose === 'send' ? 'paper-plane-outline' : undefined}
          label={selected ? t(purpose, { insurer: selected.insurer_name }) : t('noSelection')}
          disabled={!selected}
          onPress={() => selected && onConfirm(selected.id)}
        />
      }
    >
      {contracts ? (
        <RowGroup>
          {contracts.map((contract) => (
            <RadioRow
              key={contract.id}
              icon={categoryIcons[contract.type]}
              title={contract.insurer_name}
              subtitle={getContractSummary(contract)}
              selected={contract === selected}
              onPress={() => setSelectedId(contract.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows count={matchingIds.length} />} />
      )}
    </Sheet>
  );
}
