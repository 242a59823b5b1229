import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { applyOpacity, radii, spacing } from '@/constants';

import { Icon } from '../base/icon';
import { Text } from '../base/text';
import { useTheme } from '../base/theme-provider';

const MAX_TEXT_WIDTH = 280;

interface SuccessMessageProps {
  title: string;
  message: string;
}

/** The check mark and headline of a confirmation screen. */
export function SuccessMessage({ title, message }: SuccessMessageProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const circleColor = { backgroundColor: applyOpacity(colors.graphic.success, 0.09) };

  return (
    <View style={styles.container}>
      <View style={[styles.circle, styles.outerCircle, circleColor]}>
        <View style={[styles.circle, styles.innerCircle, circleColor]}>
          <Icon name="checkmark" size={44} color="success" />
        </View>
      </View>
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text role="heading" variant="pageTitle" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, marginBottom: spacing.md },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  outerCircle: { width: 116, height: 116 },
  innerCircle: { width: 88, height: 88 },
  texts: { width: '100%', gap: spacing.sm },
});
