import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Screen, Section, StackHeader } from '@/components';
import { OfflineBanner } from '@/features/offline/offline-banner';
import { useProfile } from '@/features/session/profile';
import { ExportRow } from './export-row';
import { LockRow } from './lock-row';
import { LanguageRow, ThemeRow } from './preference-rows';
import { SignOutSheet } from './sign-out-sheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const isPatient = profile.role === 'patient';
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <OfflineBanner />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={profile.name ?? profile.email}
          subtitle={profile.email}
          onPress={() => router.push('/settings/profile')}
        />
        {isPatient && (
          <ListRow
            icon="people-outline"
            title={t('family.title')}
            subtitle={t('family.subtitle')}
            onPress={() => router.push('/family')}
          />
        )}
      </RowGroup>

      <Section title={t('appSection')}>
        <RowGroup>
          <LockRow />
          <ThemeRow />
          <LanguageRow />
        </RowGroup>
      </Section>

      <Section title={t('dataSection')}>
        <RowGroup>
          <ExportRow />
          <ListRow
            icon="document-text-outline"
            title={t('legal.title')}
            subtitle={t('legal.subtitle')}
            onPress={() => router.push('/legal/privacy')}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.title')}
            titleColor="danger"
            subtitle={isPatient ? t('deletion.subtitle') : t('deletion.partnerSubtitle')}
            onPress={() => router.push('/settings/delete')}
          />
        </RowGroup>
      </Section>

      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsSignOutOpen(true)}
      />
      <SignOutSheet visible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
