import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createTabIcon, TabBar } from '@/components';

export function PatientTabs(): ReactElement {
  const { t } = useTranslation('navigation', { keyPrefix: 'tabs' });

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="home" options={{ title: t('home'), tabBarIcon: createTabIcon('home') }} />
      <Tabs.Screen
        name="invoices"
        options={{ title: t('invoices'), tabBarIcon: createTabIcon('receipt') }}
      />
      <Tabs.Screen
        name="contracts"
        options={{ title: t('contracts'), tabBarIcon: createTabIcon('shield-checkmark') }}
      />
      <Tabs.Screen
        name="bonus"
        options={{ title: t('bonus'), tabBarIcon: createTabIcon('gift') }}
      />
    </Tabs>
  );
}
