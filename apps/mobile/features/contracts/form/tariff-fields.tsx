import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider, FormDateField, FormSegmentedControl, FormTextField, Text } from '@/components';
import { contractSchema, type ContractFormControl } from './schema';
import { SubLimitFields } from './sub-limit-fields';

/** The optional details in which a tariff differs from one cap over 24 months at 100 %. */
export function TariffFields({ control }: { control: ContractFormControl }): ReactElement {
  const { t } = useTranslation('contracts');
  const [startDate, windowMode, months] = useWatch({
    control,
    name: ['start_date', 'window_mode', 'window_months'],
  });

  return (
    <>
      <Divider />
      <Text role="heading" variant="cardTitle">
        {t('form.tariffDetails')}
      </Text>
      <FormTextField
        control={control}
        name="reimbursement_percent"
        label={t('fields.rate')}
        hint={t('form.rateHint')}
        inputMode="numeric"
        trailing={<Text color="muted">%</Text>}
      />
      <FormSegmentedControl
        control={control}
        name="window_months"
        label={t('fields.windowMonths')}
        options={[12, 24].map((value) => ({ value, label: t('months', { months: value }) }))}
      />
      <FormSegmentedControl
        control={control}
        name="window_mode"
        label={t('fields.windowMode')}
        hint={t(`form.windowModeHints.${windowMode}`, { months })}
        options={contractSchema.shape.window_mode.options.map((value) => ({
          value,
          label: t(`windowModes.${value}`),
        }))}
      />
      <FormDateField
        control={control}
        name="end_date"
        label={t('fields.endDate')}
        placeholder={t('form.noEndDate')}
        minimumDate={startDate || undefined}
        clearable
      />
      <Divider />
      <SubLimitFields control={control} />
    </>
  );
}
