import type { PropsWithChildren, ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField, FormSwitchRow, FormTextField, RowGroup, Text } from '@/components';
import { OTHER_INSURER, type BonusValues } from './bonus-form';
import { statutoryInsurers } from './statutory-insurers';

const MAX_MEMBER_NO_LENGTH = 30;

// Members search for "TK", which the official name does not contain.
const insurerOptions = statutoryInsurers.map((name) => ({
  value: name,
  label: name === 'Techniker Krankenkasse' ? `${name} (TK)` : name,
}));

/** The fields of `bonusSchema`, inside a `FormProvider`. `children` are further fields. */
export function BonusFields({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('bonus', { keyPrefix: 'fields' });
  const { control } = useFormContext<BonusValues>();
  const [insurer, isActive] = useWatch({ control, name: ['insurer', 'active'] });

  return (
    <>
      <FormSelectField
        control={control}
        name="insurer"
        label={t('insurer')}
        options={[...insurerOptions, { value: OTHER_INSURER, label: t('other'), pinned: true }]}
        searchable
      />
      {insurer === OTHER_INSURER && (
        <FormTextField
          control={control}
          name="insurer_name"
          label={t('insurerName')}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="active"
          icon="gift-outline"
          title={t('active')}
          subtitle={t('activeHint')}
        />
      </RowGroup>
      {isActive && (
        <FormTextField
          control={control}
          name="member_no"
          label={t('memberNumber')}
          hint={t('memberNumberHint')}
          maxLength={MAX_MEMBER_NO_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {children}
      <Text variant="footnote" color="muted">
        {t('credit')}
      </Text>
    </>
  );
}
