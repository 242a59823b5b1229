import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListRow, SwitchRow } from '@/components';
import { useUpdateProfile } from '@/features/profile/use-update-profile';
import { useProfile } from '@/features/session/profile';
import { useServices } from '@/services/context';
import { useErrorToast } from '@/lib/api/use-error-toast';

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

  if (!isAvailable) {
    return <ListRow icon="finger-print-outline" title={t('title')} subtitle={t('unavailable')} />;
  }

  const pendingValue = updateProfile.isPending ? updateProfile.variables.biometric_on : undefined;
  return (
    <SwitchRow
      icon="finger-print-outline"
      title={t('title')}
      subtitle={Platform.OS === 'android' ? t('androidSubtitle') : t('iosSubtitle')}
      value={pendingValue ?? profile.biometric_on}
      disabled={updateProfile.isPending}
      onChange={(isOn) => updateProfile.mutate({ biometric_on: isOn }, { onError: showErrorToast })}
    />
  );
}
