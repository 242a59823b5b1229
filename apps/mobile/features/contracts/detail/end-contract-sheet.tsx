import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FormDateField, useToast } from '@/components';
import { applyFieldErrors, useErrorMessage } from '@/lib/api/error-messages';
import { clampCalendarDate, useToday } from '@/lib/format';
import { useSaveContract, type Contract } from '../queries';

export interface ContractSheetProps {
  contract: Contract;
  onClose: () => void;
}

/** Asks for the last covered day, which keeps earlier treatment claimable. */
export function EndContractSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { t } = useTranslation('contracts');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const today = useToday();
  const { mutate, isPending } = useSaveContract();
  const form = useForm({
    defaultValues: { end_date: contract.end_date ?? clampCalendarDate(today, contract.start_date) },
  });
  const endDate = useWatch({ control: form.control, name: 'end_date' });

  function endContract(): void {
    mutate(
      { id: contract.id, isNew: false, fields: { status: 'ended', end_date: endDate || null } },
      {
        onSuccess: () => {
          onClose();
          showToast({ message: t('end.done') });
        },
        onError: (error) => {
          if (!applyFieldErrors(error, form)) {
            form.setError('root', { message: getErrorMessage(error) });
          }
        },
      },
    );
  }

  return (
    <ConfirmSheet
      visible
      title={t('end.title')}
      message={t('end.message')}
      confirmLabel={t('end.confirm')}
      busy={isPending}
      error={form.formState.errors.root?.message}
      onConfirm={form.handleSubmit(endContract)}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name="end_date"
        label={t('fields.endDate')}
        hint={t(endDate ? 'end.hint' : 'end.hintWithoutDate')}
        minimumDate={contract.start_date}
        clearable
      />
    </ConfirmSheet>
  );
}
