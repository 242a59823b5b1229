import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, type IconName, type Option } from '@/components';
import type { Preferences } from './preferences';
import { usePreferences } from './preferences-provider';
import { useErrorToast } from '@/lib/api/use-error-toast';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });

  return (
    <PreferenceRow
      name="theme"
      icon="contrast-outline"
      title={t('title')}
      options={[
        { value: 'system', label: t('system'), icon: 'phone-portrait-outline' },
        { value: 'light', label: t('light'), icon: 'sunny-outline' },
        { value: 'dark', label: t('dark'), icon: 'moon-outline' },
      ]}
    />
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'language' });

  return (
    <PreferenceRow
      name="language"
      icon="language-outline"
      title={t('title')}
      options={[
        { value: 'system', label: t('system') },
        { value: 'de', label: t('de') },
        { value: 'en', label: t('en') },
      ]}
    />
  );
}

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  title: string;
  options: Option<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>): ReactElement {
  const { preferences, updatePreferences } = usePreferences();
  const showErrorToast = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === preferences[name]);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={title}
        options={options}
        value={preferences[name]}
        onChange={(value) => void updatePreferences({ [name]: value }).catch(showErrorToast)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
