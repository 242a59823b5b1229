import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SwitchRow } from '@/components';
import { useUpdateProfile } from '@/features/profile/use-update-profile';
import { useProfile } from '@/features/session/profile';
import { useServices } from '@/services/context';
import { useErrorToast } from './use-error-toast';

export function LockRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'lock' });
  const { localAuthentication } = useServices();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const showErrorToast = useErrorToast();

  // As a query, it is checked again when the user returns from the phone's settings.
  const { data: isAvailable = true } = useQuery({
    queryKey: ['local_authentication'],
    queryFn: () => localAuthentication.isAvailable(),
    meta: { isPersisted: false },
  });

  const pendingValue = updateProfile.isPending ? updateProfile.variables.biometric_on : undefined;
  const methods = Platform.OS === 'android' ? t('androidSubtitle') : t('iosSubtitle');
  return (
    <SwitchRow
      icon="finger-print-outline"
      title={t('title')}
      subtitle={isAvailable ? methods : t('unavailable')}
      value={isAvailable && (pendingValue ?? profile.biometric_on)}
      disabled={!isAvailable || updateProfile.isPending}
      onChange={(isOn) => updateProfile.mutate({ biometric_on: isOn }, { onError: showErrorToast })}
    />
  );
}
