import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameFields } from '@/features/profile/name-fields';
import { personSchema, useProfileForm } from '@/features/profile/profile-form';
import { StepScreen, type StepProps } from './step-screen';

export function PersonStep(props: StepProps): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'person' });
  const { form, submit } = useProfileForm(personSchema, () =>
    props.navigation.showStep(props.step + 1),
  );

  return (
    <StepScreen {...props} title={t('title')} message={t('message')} submit={submit}>
      <NameFields form={form} />
    </StepScreen>
  );
}
