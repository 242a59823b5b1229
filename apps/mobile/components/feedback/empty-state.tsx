import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants';

import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';
import { Button, type Action } from '../buttons/button';
import { Card } from '../layout/card';

const MAX_TEXT_WIDTH = 270;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
  secondaryAction?: Action;
}

/** A card that says why there is nothing to show and what to do next. */
export function EmptyState({
  icon,
  tone = 'success',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View style={[styles.ring, { borderColor: colors.surfaceElevated }]}>
        <Icon name={icon} size={34} color={tone} />
      </View>
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text role="heading" variant="sheetTitle" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="secondary" align="center">
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: 28 },
  ring: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 9,
  },
  texts: { width: '100%', alignSelf: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  actions: { gap: spacing.sm },
});
