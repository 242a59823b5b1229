import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField, type Option } from '@/components';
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
  const options = usePersonOptions();
  return options.length > 1 ? <FormSelectField {...props} options={options} /> : null;
}

/** The account holder, whose value is an empty string, followed by the family members. */
export function usePersonOptions(): Option<string>[] {
  const { t } = useTranslation('family');
  const { formatDate } = useFormat();
  const profile = useProfile();
  const { data: persons = [] } = useInsuredPersons();

  return [
    { value: '', label: profile.name ?? t('accountHolder'), description: t('accountHolder') },
    ...persons.map(({ id, name, birth_date }) => ({
      value: id,
      label: name,
      description: t('bornOn', { date: formatDate(birth_date) }),
    })),
  ];
}
