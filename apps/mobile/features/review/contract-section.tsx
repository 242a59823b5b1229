import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Field, ListRow, RowGroup, SelectField, SkeletonRows } from '@/components';
import { ContractRow } from '@/features/contracts/contract-row';
import { useContracts } from '@/features/contracts/queries';
import { useUpdateInvoice, type Invoice } from '@/features/invoices/queries';
import { useInvoiceContract } from '@/features/invoices/use-invoice-contract';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useErrorMessage } from '@/lib/api/error-messages';
import { ContractPickerSheet } from './contract-picker-sheet';
import { EstimateRow } from './estimate-row';
import { isTextField } from './review-schema';
import type { ReviewForm } from './use-review-form';
import { useSubLimitOptions } from './use-sub-limit-options';

interface ContractSectionProps {
  invoice: Invoice;
  review: ReviewForm;
  disabled: boolean;
}

/** The server's contract suggestion. It is hidden while an unsaved edit could change it. */
export function ContractSection({ invoice, review, disabled }: ContractSectionProps): ReactElement {
  const { t } = useTranslation(['review', 'errors']);
  const getErrorMessage = useErrorMessage();
  const contractsQuery = useContracts();
  const contract = useInvoiceContract(invoice);
  const updateMutation = useUpdateInvoice(invoice.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { unsavedFields } = review;
  const isOutdated = unsavedFields.some((name) => !isTextField(name));
  const estimate = unsavedFields.includes('amount_eur') ? null : invoice.expected_reimbursement_eur;
  const matchCount = invoice.matching_contract_ids.length;
  const openPicker = matchCount > 1 && !disabled ? () => setIsPickerOpen(true) : undefined;

  function renderSuggestion(): ReactElement {
    if (updateMutation.isPending || (isOutdated && review.isSaving)) {
      return <SkeletonRows count={1} />;
    }
    if (isOutdated || !invoice.service_date || !invoice.category) {
      const subtitle = t(isOutdated ? 'contract.unsaved' : 'contract.incomplete');
      return (
        <RowGroup>
          <ListRow icon="shield-outline" title={t('contract.undecided')} subtitle={subtitle} />
        </RowGroup>
      );
    }
    if (contract) {
      return (
        <RowGroup>
          <ContractRow contract={contract} onPress={openPicker} />
          {estimate !== null && <EstimateRow amount={estimate} />}
        </RowGroup>
      );
    }
    if (invoice.contract_id) {
      return <QueryFallback query={contractsQuery} skeleton={<SkeletonRows count={1} />} />;
    }
    if (matchCount === 0) {
      return (
        <Banner
          tone="warning"
          title={t('errors:codes.no_matching_contract')}
          message={t('noContract.message')}
          action={{
            label: t('noContract.action'),
            onPress: () => router.navigate('/contract/new'),
          }}
        />
      );
    }
    return (
      <RowGroup>
        <ListRow
          icon="shield-half-outline"
          title={t('contract.choose')}
          subtitle={t('contract.matchCount', { matchCount })}
          onPress={openPicker}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <Field
        label={t('contract.label')}
        error={updateMutation.error ? getErrorMessage(updateMutation.error) : undefined}
      >
        {renderSuggestion()}
      </Field>
      {contract && contract.sub_limits.length > 0 && !isOutdated && (
        <SubLimitField invoice={invoice} review={review} disabled={disabled} />
      )}
      {isPickerOpen && (
        <ContractPickerSheet
          invoice={invoice}
          purpose="choose"
          onConfirm={(contractId) => {
            setIsPickerOpen(false);
            updateMutation.mutate({ contract_id: contractId });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function SubLimitField({ invoice, review, disabled }: ContractSectionProps): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'subLimit' });
  const getErrorMessage = useErrorMessage();
  const options = useSubLimitOptions(invoice);
  const updateMutation = useUpdateInvoice(invoice.id);
  const storedValue = review.isSubLimitAnswered(invoice) ? invoice.sub_limit_id : undefined;

  return (
    <SelectField<string | null>
      label={t('label')}
      hint={t('hint')}
      error={updateMutation.error ? getErrorMessage(updateMutation.error) : undefined}
      options={options}
      value={updateMutation.isPending ? updateMutation.variables.sub_limit_id : storedValue}
      disabled={disabled}
      onChange={(subLimitId) => {
        if (subLimitId === null) review.declineSubLimits();
        updateMutation.mutate({ sub_limit_id: subLimitId });
      }}
    />
  );
}
