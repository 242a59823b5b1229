import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Columns, Icon, Text, useIsNarrowWindow, type IconName } from '@/components';
import { spacing, type TextColor } from '@/constants';
import type { Schemas } from '@/lib/api/schemas';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/i18n';

interface PatientTilesProps {
  dashboard: Schemas['Dashboard'];
  onPress: () => void;
}

export function PatientTiles({ dashboard, onPress }: PatientTilesProps): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'tiles' });
  const { formatMonth } = useFormat();
  const currentMonth = dashboard.monthly_stats.at(-1);
  const increase = currentMonth?.referrals
    ? t('increase', { increase: currentMonth.referrals, month: formatMonth(currentMonth.month) })
    : null;

  return (
    <Columns>
      <Tile
        icon="people-outline"
        label={t('referrals')}
        count={dashboard.referral_count}
        caption={increase ?? t('inTotal')}
        captionColor={increase ? 'success' : 'muted'}
        onPress={onPress}
      />
      <Tile
        icon="shield-checkmark-outline"
        label={t('activePatients')}
        count={dashboard.active_patient_count}
        caption={t('withContract')}
        captionColor="muted"
        onPress={onPress}
      />
    </Columns>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  count: number;
  caption: string;
  captionColor: TextColor;
  onPress: () => void;
}

function Tile({ icon, label, count, caption, captionColor, onPress }: TileProps): ReactElement {
  const value = count.toLocaleString(useLanguage());
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card
      accessibilityLabel={`${label}: ${value}, ${caption}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.heading}>
        <Text variant="caption" color="muted" style={styles.label}>
          {label}
        </Text>
        {!isNarrowWindow && <Icon name={icon} size={18} color="muted" />}
      </View>
      <Text variant="amountLarge">{value}</Text>
      <Text variant="caption" color={captionColor}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.inset },
  heading: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
