import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, PageIntro, playSuccessHaptic, SubmitButton } from '@/components';
import { IbanField } from '@/features/profile/iban-field';
import { NameFields } from '@/features/profile/name-fields';
import { profileSchemasByRole, useProfileForm } from '@/features/profile/profile-form';
import { useProfile } from '@/features/session/profile';
import { ConsentStep } from './consent-step';
import { OnboardingHeader } from './onboarding-header';
import { PayoutStep } from './payout-step';
import { PersonStep } from './person-step';
import { useStepNavigation } from './use-step-navigation';

/** The route guard leaves this screen once the server reports the profile as complete. */
export function OnboardingScreen(): ReactElement {
  const { role } = useProfile();
  return role === 'patient' ? <PatientOnboarding /> : <PartnerOnboarding role={role} />;
}

function PatientOnboarding(): ReactElement {
  const navigation = useStepNavigation();
  // Every step stays mounted, so that its form keeps what was typed while another one shows.
  return (
    <>
      <PersonStep step={1} navigation={navigation} />
      <PayoutStep step={2} navigation={navigation} />
      <ConsentStep step={3} navigation={navigation} />
    </>
  );
}

function PartnerOnboarding({ role }: { role: 'practice' | 'midwife' }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { form, submit } = useProfileForm(profileSchemasByRole[role], playSuccessHaptic);

  return (
    <FormScreen
      header={<OnboardingHeader />}
      footer={<SubmitButton {...submit} label={t('finish')} />}
    >
      <PageIntro
        overline={t('partner.overline')}
        title={t('partner.title')}
        message={t(`partner.message.${role}`)}
      />
      <NameFields form={form} />
      {role === 'midwife' && <IbanField control={form.control} name="iban" />}
    </FormScreen>
  );
}
