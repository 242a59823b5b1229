import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, Section, SkeletonCard, TabHeader } from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { ContractCard } from './contract-card';
import { NoContractsCard } from './no-contracts-card';
import { useContracts, type Contract } from './queries';

export function ContractsScreen(): ReactElement {
  const { t } = useTranslation('contracts');
  const query = useContracts();

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={t('subtitle')}
          action={{
            icon: 'add',
            label: t('form.newTitle'),
            onPress: () => router.navigate('/contract/new'),
          }}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      {query.data ? (
        <ContractList contracts={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCard />} />
      )}
    </Screen>
  );
}

function ContractList({ contracts }: { contracts: Contract[] }): ReactElement {
  const { t } = useTranslation('contracts');

  if (contracts.length === 0) {
    return <NoContractsCard />;
  }
  return (
    <>
      <ContractSection contracts={contracts.filter((item) => item.coverage_state !== 'ended')} />
      <ContractSection
        title={t('endedSection')}
        contracts={contracts.filter((item) => item.coverage_state === 'ended')}
      />
      <RowGroup>
        <ListRow
          icon="chatbubbles-outline"
          title={t('advisor.title')}
          subtitle={t('advisor.subtitle')}
          onPress={() => router.navigate('/advisor')}
        />
      </RowGroup>
    </>
  );
}

interface ContractSectionProps {
  title?: string;
  contracts: Contract[];
}

function ContractSection({ title, contracts }: ContractSectionProps): ReactElement | null {
  if (contracts.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {contracts.map((contract) => (
        <ContractCard key={contract.id} contract={contract} />
      ))}
    </Section>
  );
}
