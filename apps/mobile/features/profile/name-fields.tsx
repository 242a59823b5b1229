import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField } from '@/components';
import { useProfile } from '@/features/session/profile';
import { useToday } from '@/lib/format';
import type { ProfileForm } from './profile-form';

/** The user's name, followed by a patient's birth date or a partner's practice name. */
export function NameFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation('profile');
  const isPatient = useProfile().role === 'patient';
  const today = useToday();

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={isPatient ? t('nameHint') : undefined}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType={isPatient ? 'done' : 'next'}
        onSubmitEditing={isPatient ? undefined : () => form.setFocus('practice_name')}
      />
      {isPatient ? (
        <FormDateField
          control={form.control}
          name="birth_date"
          label={t('birthDate')}
          maximumDate={today}
          birthDate
        />
      ) : (
        <FormTextField
          control={form.control}
          name="practice_name"
          label={t('practiceName')}
          hint={t('practiceNameHint')}
          autoCapitalize="words"
          textContentType="organizationName"
          returnKeyType="done"
        />
      )}
    </>
  );
}
