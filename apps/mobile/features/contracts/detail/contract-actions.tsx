import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, navigateBack, RowGroup, useToast } from '@/components';
import { useErrorMessage } from '@/lib/api/error-messages';
import { useDeleteContract, useSaveContract, type Contract } from '../queries';
import { EndContractSheet, type ContractSheetProps } from './end-contract-sheet';

/** The rows that end, reactivate and delete a contract, each after a confirmation. */
export function ContractActions({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const [openSheet, setOpenSheet] = useState<'end' | 'reactivate' | 'delete' | null>(null);
  const sheetProps = { contract, onClose: () => setOpenSheet(null) };
  const canReactivate = contract.status === 'ended' || contract.coverage_state === 'ended';

  return (
    <>
      <RowGroup>
        {canReactivate ? (
          <ListRow
            icon="refresh-outline"
            title={t('reactivate.action')}
            onPress={() => setOpenSheet('reactivate')}
          />
        ) : (
          <ListRow
            icon="stop-circle-outline"
            title={t('end.action')}
            onPress={() => setOpenSheet('end')}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('delete.action')}
          titleColor="danger"
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'end' && <EndContractSheet {...sheetProps} />}
      {openSheet === 'reactivate' && <ReactivateContractSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteContractSheet {...sheetProps} />}
    </>
  );
}

function ReactivateContractSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { t } = useTranslation('contracts');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { mutate, isPending, error } = useSaveContract();

  function reactivateContract(): void {
    mutate(
      { id: contract.id, isNew: false, fields: { status: 'active', end_date: null } },
      {
        onSuccess: () => {
          onClose();
          showToast({ message: t('reactivate.done') });
        },
      },
    );
  }

  return (
    <ConfirmSheet
      visible
      title={t('reactivate.title')}
      message={t('reactivate.message')}
      confirmLabel={t('reactivate.confirm')}
      busy={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={reactivateContract}
      onClose={onClose}
    />
  );
}

function DeleteContractSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { mutate, isPending, error } = useDeleteContract(contract.id);

  function leaveScreen(): void {
    navigateBack();
    showToast({ message: t('delete.done') });
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      busy={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: leaveScreen })}
      onClose={onClose}
    />
  );
}
