import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Text, useTheme } from '@/components';
import { radii, spacing } from '@/constants';
import { PAGE_ASPECT_RATIO } from '@/features/pages/page-frame';
import type { Scan } from './scan';
import { ScanPageThumbnail } from './scan-page-image';
import type { ScanPhase } from './scan-phase';

const PAGE_WIDTH = 120;

const scanLineAnimation = {
  animationName: { to: { transform: [{ translateY: PAGE_WIDTH / PAGE_ASPECT_RATIO }] } },
  animationDuration: 1200,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

interface UploadSummaryProps {
  scan: Scan;
  phase: Exclude<ScanPhase, 'unfinished'>;
}

/** The scan's first or refused page above a sentence on what is happening to it. */
export function UploadSummary({ scan, phase }: UploadSummaryProps): ReactElement {
  const { t } = useTranslation('uploads');
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const page =
    scan.pages.find(({ uploadId }) => uploadId === scan.refusal?.uploadId) ?? scan.pages[0];

  return (
    <View style={styles.summary}>
      <View style={styles.page}>
        {page && <ScanPageThumbnail page={page} width={PAGE_WIDTH} />}
        {phase === 'extracting' && !isMotionReduced && (
          <Animated.View
            style={[styles.scanLine, { backgroundColor: colors.primary }, scanLineAnimation]}
          />
        )}
      </View>
      <Text role="heading" aria-live="polite" variant="sheetTitle" align="center">
        {t(`summary.${phase}.title`)}
      </Text>
      <Text variant="bodySmall" color="secondary" align="center" style={styles.message}>
        {t(`summary.${phase}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  page: { marginBottom: spacing.md },
  message: { maxWidth: 300 },
  scanLine: {
    position: 'absolute',
    left: -spacing.md,
    right: -spacing.md,
    height: 3,
    borderRadius: radii.full,
  },
});
