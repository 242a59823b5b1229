import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, FormCheckbox, ListRow, playSuccessHaptic, RowGroup, Section } from '@/components';
import { useUpdateProfile } from '@/features/profile/use-update-profile';
import { usePendingReferralCode } from '@/features/referrals/pending-referral-code';
import { ReferralCodeField } from '@/features/referrals/referral-code-field';
import { getProblem } from '@/lib/api/problem';
import { normalizeIdentifier } from '@/lib/format';
import { useFormSubmit } from '@/lib/forms';
import { StepScreen, type StepProps } from './step-screen';

function isReferralCodeRefusal(error: unknown): boolean {
  return getProblem(error)?.errors.some(({ field }) => field === 'referred_by_code') ?? false;
}

export function ConsentStep(props: StepProps): ReactElement {
  const { t } = useTranslation('onboarding', { keyPrefix: 'consent' });
  const { clearCode } = usePendingReferralCode();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const schema = z.object({
    health_data_consent: z.boolean().refine((isGiven) => isGiven, t('required')),
    referred_by_code: z.string().transform((code) => normalizeIdentifier(code) || undefined),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { health_data_consent: false, referred_by_code: '' },
  });

  const submit = useFormSubmit(form, async (changes) => {
    try {
      await updateProfile(changes);
    } catch (error) {
      if (!isReferralCodeRefusal(error)) throw error;
      // The field has named the code as unknown. It must not block the sign-up.
      await updateProfile({ health_data_consent: changes.health_data_consent });
    }
    clearCode();
    playSuccessHaptic();
  });

  return (
    <StepScreen {...props} title={t('title')} message={t('message')} submit={submit}>
      <Section>
        <Card>
          <FormCheckbox control={form.control} name="health_data_consent" label={t('statement')} />
        </Card>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('privacyNotice')}
            onPress={() => router.navigate('/legal/privacy')}
          />
        </RowGroup>
      </Section>
      <ReferralCodeField control={form.control} name="referred_by_code" />
    </StepScreen>
  );
}
