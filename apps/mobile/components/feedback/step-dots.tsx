import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants';

import { useTheme } from '../base/theme-provider';

interface StepDotsProps {
  /** Counts from 1. */
  step: number;
  stepCount: number;
}

/** Progress through a flow of a few steps. */
export function StepDots({ step, stepCount }: StepDotsProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const currentIndex = step - 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', { step, stepCount })}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: index < currentIndex ? colors.muted : colors.border },
            index === currentIndex && [styles.current, { backgroundColor: colors.graphic.success }],
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  current: { width: 18 },
});
