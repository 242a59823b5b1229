import { useIsFocused } from 'expo-router';
import { use, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  MenuSheet,
  navigateBack,
  playLightHaptic,
  ScreenFrame,
  SheetCoverContext,
  StackHeader,
} from '@/components';
import { spacing } from '@/constants';
import { MAX_PAGE_COUNT, type ScanTarget } from '@/features/upload-queue/scan';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/context';
import { CameraUnavailable } from './camera-unavailable';
import { CaptureControls } from './capture-controls';
import { CapturedPagesSheet } from './captured-pages-sheet';
import { EdgeGuide } from './edge-guide';
import { useCameraPermission } from './use-camera-permission';
import { useScanEditor } from './use-scan-editor';

/** Captures the pages of one scan. Leaving it in any way other than "Discard" keeps them. */
export function Scanner({ target }: { target: ScanTarget }): ReactElement {
  const { t } = useTranslation(['scan', 'uploads']);
  const { camera } = useServices();
  const editor = useScanEditor(target);
  const isLocked = Boolean(use(SheetCoverContext));
  const isVisible = useIsFocused() && !isLocked;
  const isPermitted = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [openSheet, setOpenSheet] = useState<'pages' | 'leave' | null>(null);

  // The preview unmounts while it is hidden, and the next one reports its own readiness.
  if (!isVisible && cameraState === 'ready') {
    setCameraState('starting');
  }

  const { pages, replacedPage, failure } = editor;
  const isFull = pages.length === MAX_PAGE_COUNT && !replacedPage;
  const hasPreview = isPermitted === true && cameraState !== 'failed' && isVisible;
  const title = replacedPage
    ? t('retakeTitle', { pageNumber: pages.indexOf(replacedPage) + 1 })
    : t('title', {
        pageNumber: Math.min(pages.length + 1, MAX_PAGE_COUNT),
        maxPageCount: MAX_PAGE_COUNT,
      });

  function capturePhoto(): void {
    if (cameraRef.current) {
      playLightHaptic();
      editor.capturePhoto(cameraRef.current);
    }
  }

  return (
    <ScreenFrame
      header={
        <StackHeader
          leading="close"
          title={title}
          onBack={pages.length > 0 ? () => setOpenSheet('leave') : navigateBack}
          action={{
            icon: isTorchOn ? 'flash' : 'flash-outline',
            label: isTorchOn ? t('turnTorchOff') : t('turnTorchOn'),
            disabled: !hasPreview,
            onPress: () => setIsTorchOn(!isTorchOn),
          }}
        />
      }
    >
      <View style={styles.viewfinder}>
        {hasPreview && (
          <>
            <camera.Preview
              ref={cameraRef}
              isTorchOn={isTorchOn}
              onReady={() => setCameraState('ready')}
              onError={() => setCameraState('failed')}
            />
            <EdgeGuide hint={isFull ? t('fullHint') : t('edgeHint')} />
          </>
        )}
        {isPermitted === false && (
          <CameraUnavailable
            cause="permissionDenied"
            onResolve={() => camera.openSettings()}
            onPickPhotos={editor.pickPhotos}
          />
        )}
        {cameraState === 'failed' && (
          <CameraUnavailable
            cause="cameraFailed"
            onResolve={() => setCameraState('starting')}
            onPickPhotos={editor.pickPhotos}
          />
        )}
        {failure && (
          <View style={styles.failure}>
            <Banner tone="danger" message={t(`failures.${failure}`)} />
          </View>
        )}
      </View>
      <CaptureControls
        editor={editor}
        canCapture={hasPreview && cameraState === 'ready' && !isFull}
        onCapture={capturePhoto}
        onOpenPages={() => setOpenSheet('pages')}
      />
      {openSheet === 'pages' && (
        <CapturedPagesSheet editor={editor} onClose={() => setOpenSheet(null)} />
      )}
      <MenuSheet
        visible={openSheet === 'leave'}
        title={t('leave.title')}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            icon: 'time-outline',
            label: t('leave.keep'),
            description: t('leave.keepDescription'),
            onPress: navigateBack,
          },
          {
            icon: 'trash-outline',
            label: t('leave.discard'),
            description: editor.needsDiscardWarning
              ? t('uploads:discard.replacementWarning')
              : undefined,
            destructive: true,
            onPress: editor.discardScan,
          },
        ]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  failure: { position: 'absolute', top: spacing.xxl, left: spacing.xxl, right: spacing.xxl },
});
