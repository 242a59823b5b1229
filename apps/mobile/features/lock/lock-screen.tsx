import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Logo, Screen, Text } from '@/components';
import { spacing } from '@/constants';

// The same width as the logo on the splash screen.
const LOGO_SIZE = 96;

interface LockScreenProps {
  /** When false, the screen only covers the content and shows the logo. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation('lock');
  const unlockButton = <Button icon="lock-open-outline" label={t('unlock')} onPress={onUnlock} />;

  return (
    <Screen centered backdrop={isLocked} footer={isLocked && unlockButton}>
      <View style={styles.content}>
        <Logo size={LOGO_SIZE} />
        {isLocked && (
          <View style={styles.texts}>
            <Text role="heading" variant="sheetTitle" align="center">
              {t('title')}
            </Text>
            <Text color="secondary" align="center">
              {t('message')}
            </Text>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xl },
});
