import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@/components';

/** With `onScan`, the first step is a button, for a Home screen that has no other scan button. */
export function HowItWorks({ onScan }: { onScan?: () => void }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Section title={t('howItWorks.title')}>
      <RowGroup>
        <ListRow
          icon="scan-outline"
          title={t('scan')}
          subtitle={t('howItWorks.scan')}
          onPress={onScan}
        />
        <ListRow
          icon="paper-plane-outline"
          title={t('howItWorks.submit.title')}
          subtitle={t('howItWorks.submit.subtitle')}
        />
        <ListRow
          icon="wallet-outline"
          title={t('howItWorks.reimburse.title')}
          subtitle={t('howItWorks.reimburse.subtitle')}
        />
      </RowGroup>
    </Section>
  );
}
