import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { playLightHaptic, useToast } from '@/components';
import { useRequestPushPermission } from '@/features/push/use-request-push-permission';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';

interface ReferralSharing {
  copyCode: () => void;
  /** Opens the share sheet with an invitation that discloses the commission. */
  shareCode: () => void;
}

export function useReferralSharing(referralCode: Schemas['ReferralCode']): ReferralSharing {
  const { t } = useTranslation('referrals', { keyPrefix: 'sharing' });
  const { formatShortMoney } = useFormat();
  const showToast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const { code, url, commission_eur: commission } = referralCode;

  async function copyText(text: string, confirmation: string): Promise<void> {
    try {
      await setStringAsync(text);
      playLightHaptic();
      showToast({ tone: 'success', message: confirmation });
    } catch {
      showToast({ tone: 'danger', message: t('copyFailed') });
    }
  }

  async function shareInvitation(): Promise<void> {
    const disclosure = commission && t('disclosure', { amount: formatShortMoney(commission) });
    const message = [t('invitation', { code, url }), disclosure].filter(Boolean).join('\n\n');
    try {
      await Share.share({ message });
    } catch {
      await copyText(message, t('invitationCopied'));
    }
    // A push will report the commission that may follow.
    requestPushPermission();
  }

  return {
    copyCode: () => void copyText(code, t('codeCopied')),
    shareCode: () => void shareInvitation(),
  };
}
