import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack, ScreenFrame, useToast } from '@/components';
import { useOptionalProfile } from '@/features/session/profile';
import { normalizeIdentifier } from '@/lib/format';
import { usePendingReferralCode } from './pending-referral-code';
import { isWellFormedCode } from './referral-code';

/** Keeps the code of a referral link for onboarding, and returns to where the user was. */
export function ReferralLinkScreen(): ReactElement {
  const { t } = useTranslation('referrals', { keyPrefix: 'link' });
  const showToast = useToast();
  const code = normalizeIdentifier(useLocalSearchParams<{ code: string }>().code);
  const { saveCode } = usePendingReferralCode();
  const profile = useOptionalProfile();
  const canUseCode = !profile || (profile.role === 'patient' && !profile.onboarding_complete);

  useFocusEffect(
    useCallback(() => {
      async function handleLink(): Promise<void> {
        if (!canUseCode) {
          showToast({ tone: 'info', message: t('onlyAtSignUp') });
        } else if (isWellFormedCode(code)) {
          await saveCode(code);
          showToast({ tone: 'success', message: t('saved', { code }) });
        } else {
          showToast({ tone: 'warning', message: t('malformed') });
        }
      }
      void handleLink()
        .catch(() => showToast({ tone: 'warning', message: t('notSaved', { code }) }))
        .then(navigateBack);
    }, [canUseCode, code, saveCode, showToast, t]),
  );

  return <ScreenFrame />;
}
