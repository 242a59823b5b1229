import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { useOptionalProfile } from '@/features/session/profile';
import { useIsOnline } from './connectivity';

/** Renders nothing while online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const isPatient = useOptionalProfile()?.role === 'patient';

  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('title')}
      message={isPatient ? t('patientMessage') : t('message')}
    />
  );
}
