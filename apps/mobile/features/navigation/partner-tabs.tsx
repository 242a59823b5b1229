import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createTabIcon, TabBar } from '@/components';
import { useProfile } from '@/features/session/profile';

export function PartnerTabs(): ReactElement {
  const { t } = useTranslation('navigation', { keyPrefix: 'tabs' });
  const { role } = useProfile();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="dashboard"
        options={{ title: t('dashboard'), tabBarIcon: createTabIcon('stats-chart') }}
      />
      <Tabs.Protected guard={role === 'midwife'}>
        <Tabs.Screen
          name="referral"
          options={{ title: t('referral'), tabBarIcon: createTabIcon('qr-code') }}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="flyers"
        options={{ title: t('flyers'), tabBarIcon: createTabIcon('newspaper') }}
      />
    </Tabs>
  );
}
