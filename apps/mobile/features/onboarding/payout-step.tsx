import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BonusFields } from '@/features/bonus/bonus-fields';
import { bonusSchema, buildBonusRequest, getBonusValues } from '@/features/bonus/bonus-form';
import { useBonusProgram, useSaveBonusProgram } from '@/features/bonus/queries';
import { IbanField } from '@/features/profile/iban-field';
import { useUpdateProfile } from '@/features/profile/use-update-profile';
import { useProfile } from '@/features/session/profile';
import { formatIban } from '@/lib/format';
import { allowBlank, ibanSchema, useFormSubmit } from '@/lib/forms';
import { StepScreen, type StepProps } from './step-screen';

const schema = bonusSchema.safeExtend({ iban: allowBlank(ibanSchema) });

export function PayoutStep(props: StepProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'iban' });
  const profile = useProfile();
  const { data: program } = useBonusProgram();
  const { mutateAsync: saveProgram } = useSaveBonusProgram();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(schema),
    // After an interrupted onboarding, the saved program arrives later than the first render.
    values: { ...getBonusValues(program), iban: formatIban(profile.iban ?? '') },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  const submit = useFormSubmit(form, async (values) => {
    await Promise.all([
      updateProfile({ iban: values.iban }),
      values.insurer !== '' && saveProgram(buildBonusRequest(values, program?.start_bonus_eur)),
    ]);
    props.navigation.showStep(props.step + 1);
  });

  return (
    <StepScreen {...props} title={t('title')} message={t('message')} submit={submit}>
      <IbanField control={form.control} name="iban" hint={t('optionalHint')} />
      <FormProvider {...form}>
        <BonusFields />
      </FormProvider>
    </StepScreen>
  );
}
