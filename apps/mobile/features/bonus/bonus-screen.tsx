import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  IconContainer,
  KeyValueRow,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SkeletonCard,
  StatusPill,
  TabHeader,
  Text,
} from '@/components';
import { spacing } from '@/constants';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useFormat } from '@/lib/format';
import { useBonusProgram, type BonusProgram } from './queries';

const explanations = [
  { key: 'enrol', icon: 'create-outline' },
  { key: 'collect', icon: 'fitness-outline' },
  { key: 'receive', icon: 'wallet-outline' },
] as const;

function openForm(): void {
  router.navigate('/bonus-program');
}

export function BonusScreen(): ReactElement {
  const { t } = useTranslation(['bonus', 'common']);
  const query = useBonusProgram();
  const program = query.data;
  const editAction = {
    icon: 'create-outline',
    label: t('common:edit'),
    onPress: openForm,
  } as const;

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={t('subtitle')}
          action={program ? editAction : undefined}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      {program === undefined ? (
        <QueryFallback query={query} skeleton={<SkeletonCard />} />
      ) : (
        <Section>
          {program?.active ? <ActiveCard program={program} /> : <InactiveCard />}
          {program && <ProgramDetails program={program} />}
        </Section>
      )}
      <Section title={t('explanation.title')}>
        <RowGroup>
          {explanations.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`explanation.${key}.title`)}
              subtitle={t(`explanation.${key}.subtitle`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function InactiveCard(): ReactElement {
  const { t } = useTranslation('bonus', { keyPrefix: 'inactive' });
  return (
    <EmptyState
      icon="gift-outline"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: openForm }}
    />
  );
}

function ActiveCard({ program }: { program: BonusProgram }): ReactElement {
  const { t } = useTranslation('bonus');
  const { formatMoney } = useFormat();
  const startBonus = program.start_bonus_eur;

  return (
    <Card>
      <View style={styles.summary}>
        <IconContainer icon="gift-outline" tone="success" shape="circle" />
        <View accessible>
          <Text variant="caption" color="muted" align="center">
            {t('startBonus')}
          </Text>
          <Text variant={startBonus ? 'amountHero' : 'sheetTitle'} align="center">
            {startBonus ? formatMoney(startBonus) : t('noStartBonus')}
          </Text>
        </View>
        <View>
          <StatusPill tone="success" label={t('active')} />
        </View>
      </View>
      {!startBonus && <Button variant="secondary" label={t('addStartBonus')} onPress={openForm} />}
    </Card>
  );
}

function ProgramDetails({ program }: { program: BonusProgram }): ReactElement {
  const { t } = useTranslation('bonus');
  const { formatLongDate, formatMoney } = useFormat();

  return (
    <RowGroup>
      <KeyValueRow label={t('insurer')} value={program.insurer_name} />
      {program.member_no && (
        <KeyValueRow label={t('fields.memberNumber')} value={program.member_no} />
      )}
      {program.activated_at && (
        <KeyValueRow label={t('recordedOn')} value={formatLongDate(program.activated_at)} />
      )}
      {!program.active && program.start_bonus_eur && (
        <KeyValueRow label={t('startBonus')} value={formatMoney(program.start_bonus_eur)} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
