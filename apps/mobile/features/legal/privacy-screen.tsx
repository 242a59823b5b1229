import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, PageIntro, RowGroup, Screen, Section, StackHeader } from '@/components';
import type { Schemas } from '@/lib/api/schemas';
import { OperatorLoader } from './operator-loader';
import { TextCard } from './text-card';

const sections = [
  { key: 'account', icon: 'person-outline' },
  { key: 'healthData', icon: 'medkit-outline' },
  { key: 'extraction', icon: 'scan-outline' },
  { key: 'recipients', icon: 'paper-plane-outline' },
  { key: 'referrals', icon: 'people-outline' },
  { key: 'notifications', icon: 'notifications-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
  { key: 'security', icon: 'lock-closed-outline' },
  { key: 'retention', icon: 'time-outline' },
  { key: 'rights', icon: 'shield-checkmark-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('legal');

  function formatController(operator: Schemas['Operator']): string {
    const contact = operator.privacy_contact;
    const contactLine = contact && t('privacy.privacyContact', { contact });
    return [operator.name, operator.address, operator.email, contactLine]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <PageIntro title={t('privacy.heading')} message={t('privacy.summary')} />
      <Section>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('imprint.title')}
            subtitle={t('imprint.subtitle')}
            onPress={() => router.push('/legal/imprint')}
          />
        </RowGroup>
        <OperatorLoader>
          {(operator) => (
            <TextCard
              icon="business-outline"
              title={t('privacy.controller')}
              body={formatController(operator)}
            />
          )}
        </OperatorLoader>
        {sections.map(({ key, icon }) => (
          <TextCard
            key={key}
            icon={icon}
            title={t(`privacy.sections.${key}.title`)}
            body={t(`privacy.sections.${key}.body`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
