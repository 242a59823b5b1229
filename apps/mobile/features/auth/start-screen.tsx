import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconContainer,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  Section,
  Text,
  useIsNarrowWindow,
} from '@/components';
import { spacing } from '@/constants';
import { TextLink } from './text-link';

const roleCards = [
  { role: 'patient', icon: 'person-outline' },
  { role: 'practice', icon: 'medkit-outline' },
  { role: 'midwife', icon: 'heart-outline' },
] as const;

export function StartScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'start' });
  const headlineVariant = useIsNarrowWindow() ? 'stepTitle' : 'display';

  return (
    <Screen backdrop>
      <View style={styles.logo}>
        <Logo showName />
      </View>
      <View style={styles.headline}>
        <Text role="heading" variant={headlineVariant}>
          {t('headline')}
          {'\n'}
          <Text variant={headlineVariant} color="success">
            {t('headlineAccent')}
          </Text>
        </Text>
        <Text color="secondary">{t('message')}</Text>
      </View>
      <Section title={t('question')}>
        {roleCards.map(({ role, icon }) => (
          <RowGroup key={role}>
            <ListRow
              leading={<IconContainer icon={icon} shape="circle" />}
              title={t(`${role}.title`)}
              titleVariant="cardTitle"
              subtitle={t(`${role}.subtitle`)}
              onPress={() => router.navigate({ pathname: '/sign-in', params: { role } })}
            />
          </RowGroup>
        ))}
      </Section>
      <View style={styles.legal}>
        <View style={styles.assurance}>
          <Icon name="lock-closed-outline" size={14} color="muted" />
          <Text variant="caption" color="muted" style={styles.assuranceText}>
            {t('assurance')}
          </Text>
        </View>
        <View style={styles.links}>
          <TextLink label={t('privacy')} onPress={() => router.navigate('/legal/privacy')} />
          <TextLink label={t('imprint')} onPress={() => router.navigate('/legal/imprint')} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexGrow: 1, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  headline: { gap: spacing.md, paddingBottom: spacing.lg },
  legal: { paddingTop: spacing.md, marginBottom: -spacing.lg },
  assurance: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  assuranceText: { flexShrink: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
