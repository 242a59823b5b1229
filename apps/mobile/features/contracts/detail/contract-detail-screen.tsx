import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen, StackHeader } from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { useFormat } from '@/lib/format';
import { useCategoryLabel } from '../categories';
import { ContractLoader } from '../contract-loader';
import { contractKeys, type Contract } from '../queries';
import { BudgetWindows } from './budget-windows';
import { ContractActions } from './contract-actions';
import { ContractTerms } from './contract-terms';

export function ContractDetailScreen(): ReactElement {
  const { t } = useTranslation('contracts');
  const getCategoryLabel = useCategoryLabel();
  const queryClient = useQueryClient();

  return (
    <ContractLoader>
      {(contract) => (
        <Screen
          header={
            <StackHeader
              title={getCategoryLabel(contract.type)}
              action={{
                icon: 'create-outline',
                label: t('form.editTitle'),
                onPress: () => router.navigate(`/contract/${contract.id}/edit`),
              }}
            />
          }
          onRefresh={() => queryClient.invalidateQueries({ queryKey: contractKeys.all })}
        >
          <OfflineBanner />
          <EndBanner contract={contract} />
          <BudgetWindows contract={contract} />
          <ContractTerms contract={contract} />
          <ContractActions contract={contract} />
        </Screen>
      )}
    </ContractLoader>
  );
}

function EndBanner({ contract }: { contract: Contract }): ReactElement | null {
  const { t } = useTranslation('contracts');
  const { formatDate } = useFormat();
  const hasEnded = contract.coverage_state === 'ended';

  if (contract.end_date !== null) {
    const date = formatDate(contract.end_date);
    const title = t(hasEnded ? 'detail.endedOn' : 'detail.endsOn', { date });
    return <Banner tone="info" title={title} message={t('detail.claimableUntilEnd')} />;
  }
  if (hasEnded) {
    return <Banner tone="info" title={t('detail.ended')} message={t('detail.notClaimable')} />;
  }
  return null;
}
