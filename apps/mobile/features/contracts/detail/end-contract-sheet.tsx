import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FormDateField, useToast } from '@/components';
import { clampCalendarDate, useToday } from '@/lib/format';
import { useFormSubmit } from '@/lib/forms';
import { useSaveContract, type Contract } from '../queries';

export interface ContractSheetProps {
  contract: Contract;
  onClose: () => void;
}

/** Asks for the last covered day, which keeps earlier treatment claimable. */
export function EndContractSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { t } = useTranslation('contracts');
  const showToast = useToast();
  const today = useToday();
  const { mutateAsync } = useSaveContract();
  const form = useForm({
    defaultValues: { end_date: contract.end_date ?? clampCalendarDate(today, contract.start_date) },
  });
  const endDate = useWatch({ control: form.control, name: 'end_date' });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async () => {
    const fields = { status: 'ended', end_date: endDate || null } as const;
    await mutateAsync({ id: contract.id, isNew: false, fields });
    onClose();
    showToast({ message: t('end.done') });
  });

  return (
    <ConfirmSheet
      visible
      title={t('end.title')}
      message={t('end.message')}
      confirmLabel={t('end.confirm')}
      busy={isSubmitting}
      error={errorMessage}
      onConfirm={submitForm}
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
