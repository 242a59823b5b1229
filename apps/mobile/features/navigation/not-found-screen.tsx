import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, navigateBack, Screen } from '@/components';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('navigation', { keyPrefix: 'notFound' });

  return (
    <Screen centered>
      <EmptyState
        icon="compass-outline"
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: navigateBack }}
      />
    </Screen>
  );
}
