import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '@/components';
import { useProfile } from '@/features/session/profile';
import { useFormat } from '@/lib/format';
import { useInsuredPersons } from './queries';

interface InsuredPersonFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The field's value is a person's id, or an empty string for the account holder. */
  name: FieldPath<Values>;
  label: string;
  disabled?: boolean;
}

/** Chooses between the account holder and the family members. Renders nothing without any. */
export function InsuredPersonField<Values extends FieldValues, Output>(
  props: InsuredPersonFieldProps<Values, Output>,
): ReactElement | null {
  const { t } = useTranslation('family');
  const { formatDate } = useFormat();
  const profile = useProfile();
  const { data: persons = [] } = useInsuredPersons();

  if (persons.length === 0) {
    return null;
  }
  const options = [
    { value: '', label: profile.name ?? t('accountHolder'), description: t('accountHolder') },
    ...persons.map(({ id, name, birth_date }) => ({
      value: id,
      label: name,
      description: t('bornOn', { date: formatDate(birth_date) }),
    })),
  ];
  return <FormSelectField {...props} options={options} />;
}
