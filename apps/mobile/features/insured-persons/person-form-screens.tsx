import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SkeletonRows, StackHeader } from '@/components';
import { QueryFallback } from '@/features/offline/query-fallback';
import { PersonForm } from './person-form';
import { useInsuredPersons } from './queries';

export function NewPersonScreen(): ReactElement {
  return <PersonForm />;
}

export function EditPersonScreen(): ReactElement {
  const { t } = useTranslation('family');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInsuredPersons();
  const person = query.data?.find((item) => item.id === id);

  if (person) {
    return <PersonForm person={person} />;
  }
  return (
    <Screen header={<StackHeader title={t('form.title')} />}>
      {query.data ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: () => router.dismissTo('/family') }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows count={2} />} />
      )}
    </Screen>
  );
}
