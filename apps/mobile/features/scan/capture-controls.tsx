import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Button,
  PillButton,
  Touchable,
  useBottomPadding,
  useIsLargeText,
  useIsNarrowWindow,
  useTheme,
} from '@/components';
import { radii, spacing } from '@/constants';
import { isPdf } from '@/features/upload-queue/scan';
import { ScanPageThumbnail } from '@/features/upload-queue/scan-page-image';
import type { ScanEditor } from './use-scan-editor';

const SHUTTER_SIZE = 76;
const NARROW_SHUTTER_SIZE = 64;
const THUMBNAIL_WIDTH = 48;

interface CaptureControlsProps {
  editor: ScanEditor;
  canCapture: boolean;
  onCapture: () => void;
  onOpenPages: () => void;
}

/** The controls below the camera: other sources, the pages so far, the shutter and "Done". */
export function CaptureControls({
  editor,
  canCapture,
  onCapture,
  onOpenPages,
}: CaptureControlsProps): ReactElement {
  const { t } = useTranslation('scan');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const shutterSize = useIsNarrowWindow() ? NARROW_SHUTTER_SIZE : SHUTTER_SIZE;
  const paddingBottom = useBottomPadding();
  const { pages, replacedPage, isBusy } = editor;
  const lastPhoto = pages.filter((page) => !isPdf(page)).at(-1);
  const finishAction = pages.length > 0 && {
    label: t('finish', { count: pages.length }),
    disabled: isBusy,
    onPress: editor.finishScan,
  };

  return (
    <View style={[styles.controls, { paddingBottom }]}>
      <View style={styles.sources}>
        <PillButton
          icon="images-outline"
          label={t('gallery')}
          disabled={isBusy}
          onPress={editor.pickPhotos}
        />
        <PillButton
          icon="document-outline"
          label={t('pdf')}
          disabled={isBusy}
          onPress={editor.pickPdf}
        />
        {replacedPage && lastPhoto && (
          <PillButton
            label={t('cancelRetake')}
            disabled={isBusy}
            onPress={() => editor.setReplacedUploadId(null)}
          />
        )}
      </View>
      <View style={styles.shutterRow}>
        <View style={styles.leadingSlot}>
          {lastPhoto && (
            <Touchable
              aria-label={t('openPages', { count: pages.length })}
              disabled={isBusy}
              onPress={onOpenPages}
            >
              <ScanPageThumbnail page={lastPhoto} width={THUMBNAIL_WIDTH} />
            </Touchable>
          )}
        </View>
        <Touchable
          aria-label={t('shutter')}
          aria-busy={isBusy}
          disabled={!canCapture || isBusy}
          dimmed={!canCapture}
          onPress={onCapture}
          style={[styles.shutter, { width: shutterSize, borderColor: colors.text }]}
        >
          <View style={[styles.shutterFill, { backgroundColor: colors.text }]}>
            {isBusy && <ActivityIndicator color={colors.background} />}
          </View>
        </Touchable>
        <View style={styles.trailingSlot}>
          {finishAction && !isLargeText && <PillButton variant="primary" {...finishAction} />}
        </View>
      </View>
      {finishAction && isLargeText && <Button {...finishAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  sources: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  shutterRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  leadingSlot: { flex: 1, alignItems: 'flex-start' },
  trailingSlot: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    aspectRatio: 1,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.full,
  },
  shutterFill: { flex: 1, justifyContent: 'center', borderRadius: radii.full },
});
