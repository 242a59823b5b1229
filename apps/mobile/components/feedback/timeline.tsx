import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants';

import { Icon, type IconName } from '../base/icon';
import { Subtitle } from '../base/subtitle';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';

export interface TimelineItem {
  title: string;
  subtitle?: string;
  state: 'done' | 'current' | 'failed' | 'upcoming';
}

const markers: Record<TimelineItem['state'], { name: IconName; color: Tone }> = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'time', color: 'warning' },
  failed: { name: 'close-circle', color: 'danger' },
  upcoming: { name: 'ellipse-outline', color: 'neutral' },
};

/** Events in order, joined by a line; place it in a `Card`. */
export function Timeline({ items }: { items: readonly TimelineItem[] }): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <View>
      {items.map(({ title, subtitle, state }, index) => {
        const hasNext = index < items.length - 1;
        const isUpcoming = state === 'upcoming';
        const label = [title, subtitle, isUpcoming && t('upcoming')].filter(Boolean).join(', ');
        return (
          <View key={index} accessible aria-label={label} style={styles.item}>
            <View style={styles.markerColumn}>
              <Icon {...markers[state]} size={22} />
              {hasNext && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <View style={[styles.texts, hasNext && styles.textsBeforeNext]}>
              <Text variant="rowTitle" color={isUpcoming ? 'muted' : 'text'}>
                {title}
              </Text>
              <Subtitle text={subtitle} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: radii.full },
  texts: { flex: 1 },
  textsBeforeNext: { minHeight: 40, paddingBottom: spacing.md },
});
