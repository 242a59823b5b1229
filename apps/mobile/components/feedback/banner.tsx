import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, sizes, spacing, type Tone } from '@/constants';

import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { useAnnouncement } from '../base/use-announcement';
import type { Action } from '../buttons/button';
import { PillButton } from '../buttons/pill-button';
import { toneIcons } from './tone-icons';

const BORDER_OPACITY = 0.35;

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Action;
}

/** A notice within the page. Screen readers announce a `danger` banner when it appears. */
export function Banner({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = applyOpacity(colors.graphic[tone], BORDER_OPACITY);
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors.tint[tone], borderColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.content}>
        <View accessible role={isError ? 'alert' : undefined}>
          {title ? (
            <Text variant="bannerTitle" color={tone === 'neutral' ? 'text' : tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <View style={styles.action}>
            <PillButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.banner,
    borderWidth: sizes.border,
  },
  content: { flex: 1, justifyContent: 'center' },
  action: { alignItems: 'flex-start', marginTop: spacing.xs, marginBottom: -spacing.xs },
});
