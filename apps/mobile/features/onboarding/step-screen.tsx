import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, PageIntro, StepDots, SubmitButton } from '@/components';
import type { FormSubmit } from '@/lib/forms';
import { OnboardingHeader } from './onboarding-header';
import type { StepNavigation } from './use-step-navigation';

const STEP_COUNT = 3;

export interface StepProps {
  step: number;
  navigation: StepNavigation;
}

interface StepScreenProps extends StepProps {
  title: string;
  message: string;
  submit: FormSubmit;
  children: ReactNode;
}

/** One step of a patient's onboarding. Renders nothing unless it is the current step. */
export function StepScreen({
  step,
  navigation,
  title,
  message,
  submit,
  children,
}: StepScreenProps): ReactElement | null {
  const { t } = useTranslation(['onboarding', 'common']);

  if (step !== navigation.currentStep) {
    return null;
  }
  return (
    <FormScreen
      header={
        <OnboardingHeader onBack={step > 1 ? () => navigation.showStep(step - 1) : undefined}>
          <StepDots step={step} stepCount={STEP_COUNT} />
        </OnboardingHeader>
      }
      footer={
        <SubmitButton {...submit} label={t(step === STEP_COUNT ? 'finish' : 'common:continue')} />
      }
    >
      <PageIntro
        overline={t('common:step', { step, stepCount: STEP_COUNT })}
        title={title}
        message={message}
      />
      {children}
    </FormScreen>
  );
}
