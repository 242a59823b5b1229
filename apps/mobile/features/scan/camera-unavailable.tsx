import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components';
import { spacing } from '@/constants';

interface CameraUnavailableProps {
  cause: 'permissionDenied' | 'cameraFailed';
  /** Opens the system settings, or starts the camera again. */
  onResolve: () => void;
  onPickPhotos: () => void;
}

/** Stands in place of the camera's picture, explains why, and offers the gallery. */
export function CameraUnavailable({
  cause,
  onResolve,
  onPickPhotos,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation('scan');

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
        action={{ label: t(`${cause}.action`), onPress: onResolve }}
        secondaryAction={{ label: t('chooseFromGallery'), onPress: onPickPhotos }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
