import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField, FormDateField, FormSegmentedControl, FormTextField } from '@/components';
import { InsuredPersonField } from '@/features/insured-persons/insured-person-field';
import { useCategoryOptions } from '../categories';
import type { ContractFormControl } from './schema';

interface BasicFieldsProps {
  control: ContractFormControl;
  onFocusField: (name: 'policy_no' | 'insurer_claims_email') => void;
}

/** The fields that every contract needs. */
export function BasicFields({ control, onFocusField }: BasicFieldsProps): ReactElement {
  const { t } = useTranslation('contracts');
  const categoryOptions = useCategoryOptions();
  const months = useWatch({ control, name: 'window_months' });

  return (
    <>
      <FormSegmentedControl
        control={control}
        name="type"
        label={t('fields.type')}
        options={categoryOptions}
      />
      <InsuredPersonField control={control} name="insured_person_id" label={t('fields.person')} />
      <FormTextField
        control={control}
        name="insurer_name"
        label={t('fields.insurer')}
        placeholder={t('form.insurerPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => onFocusField('policy_no')}
      />
      <FormTextField
        control={control}
        name="policy_no"
        label={t('fields.policyNumber')}
        placeholder={t('form.policyNumberPlaceholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => onFocusField('insurer_claims_email')}
      />
      <FormTextField
        control={control}
        name="insurer_claims_email"
        label={t('fields.claimsEmail')}
        hint={t('form.claimsEmailHint')}
        inputMode="email"
        autoCapitalize="none"
        // Autofill would offer the user's own address.
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormDateField control={control} name="start_date" label={t('fields.startDate')} />
      <FormAmountField
        control={control}
        name="budget_cap_eur"
        label={t('fields.cap')}
        placeholder={t('budget.noCap')}
        hint={t('form.capHint', { months })}
      />
    </>
  );
}
