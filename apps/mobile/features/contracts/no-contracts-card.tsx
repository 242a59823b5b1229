import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

interface NoContractsCardProps {
  title?: string;
  message?: string;
}

/** Leads to the contract form and to the advisor. The default texts address a new patient. */
export function NoContractsCard({ title, message }: NoContractsCardProps): ReactElement {
  const { t } = useTranslation('contracts');
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      title={title ?? t('empty.title')}
      message={message ?? t('empty.message')}
      action={{ icon: 'add', label: t('add'), onPress: () => router.navigate('/contract/new') }}
      secondaryAction={{ label: t('empty.advisor'), onPress: () => router.navigate('/advisor') }}
    />
  );
}
