import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormSegmentedControl, FormTextField } from '@/components';
import { useCategoryOptions } from '@/features/contracts/categories';
import { InsuredPersonField } from '@/features/insured-persons/insured-person-field';
import type { Invoice } from '@/features/invoices/queries';
import { useToday } from '@/lib/format';
import { AmountCard } from './amount-card';
import type { ReviewForm } from './use-review-form';

const MIN_TRUSTED_CONFIDENCE = 0.7;

const confidenceKeys = {
  amount_eur: 'amount',
  provider_name: 'provider',
  service_date: 'date',
} as const;

interface ReviewFieldsProps {
  invoice: Invoice;
  review: ReviewForm;
  disabled: boolean;
}

export function ReviewFields({ invoice, review, disabled }: ReviewFieldsProps): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'fields' });
  const today = useToday();
  const categoryOptions = useCategoryOptions();
  const { form, unsavedFields, saveField } = review;
  const { control } = form;

  function getWarning(name: keyof typeof confidenceKeys): string | undefined {
    const confidence = invoice.confidence?.[confidenceKeys[name]] ?? 1;
    if (confidence >= MIN_TRUSTED_CONFIDENCE || unsavedFields.includes(name)) return undefined;
    return t(invoice[name] === null ? 'notFound' : 'lowConfidence');
  }

  return (
    <>
      <AmountCard
        invoice={invoice}
        control={control}
        warning={getWarning('amount_eur')}
        disabled={disabled}
        onBlur={() => saveField('amount_eur')}
      />
      <FormTextField
        control={control}
        name="provider_name"
        label={t('provider')}
        warning={getWarning('provider_name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        editable={!disabled}
        onBlur={() => saveField('provider_name')}
      />
      <FormDateField
        control={control}
        name="service_date"
        label={t('serviceDate')}
        warning={getWarning('service_date')}
        maximumDate={today}
        disabled={disabled}
      />
      <FormSegmentedControl
        control={control}
        name="category"
        label={t('category')}
        options={categoryOptions}
        disabled={disabled}
      />
      <InsuredPersonField
        control={control}
        name="insured_person_id"
        label={t('person')}
        disabled={disabled}
      />
    </>
  );
}
