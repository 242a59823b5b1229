import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  SkeletonRows,
  StackHeader,
  Text,
} from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useFormat } from '@/lib/format';
import { useInsuredPersons, type InsuredPerson } from './queries';

export function FamilyScreen(): ReactElement {
  const { t } = useTranslation('family');
  const query = useInsuredPersons();

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={<Button icon="add" label={t('add')} onPress={() => router.navigate('/family/new')} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      {query.data ? (
        <FamilyList persons={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows count={2} />} />
      )}
    </Screen>
  );
}

function FamilyList({ persons }: { persons: InsuredPerson[] }): ReactElement {
  const { t } = useTranslation('family');
  const { formatDate } = useFormat();

  if (persons.length === 0) {
    return (
      <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <>
      <RowGroup>
        {persons.map(({ id, name, birth_date }) => (
          <ListRow
            key={id}
            icon="person-outline"
            title={name}
            subtitle={t('bornOn', { date: formatDate(birth_date) })}
            onPress={() => router.navigate(`/family/${id}`)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        {t('hint')}
      </Text>
    </>
  );
}
