import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { ErrorState, IconButton, Skeleton, Text, useTheme } from '@/components';
import { spacing } from '@/constants';
import { useErrorMessage } from '@/lib/api/error-messages';
import { PAGE_ASPECT_RATIO } from './page-frame';
import { PageImage } from './page-image';
import { usePageImage, type PageImageSource } from './use-page-image';

const MAX_ZOOM_SCALE = 4;

interface Size {
  width: number;
  height: number;
}

interface PageGalleryProps {
  sources: PageImageSource[];
  /** The visible page. After the first render it may change only through `onIndexChange`. */
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages to swipe through and to zoom by pinch or double tap. It fills its parent. */
export function PageGallery({ sources, index, onIndexChange }: PageGalleryProps): ReactElement {
  const { t } = useTranslation('pages');
  const galleryRef = useRef<GalleryRefType>(null);
  const [viewportSize, setViewportSize] = useState<Size>(useWindowDimensions());
  const visibleSource = sources[index];
  const hasSeveralPages = sources.length > 1;

  function showPage(nextIndex: number): void {
    galleryRef.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  return (
    <>
      <View style={styles.viewport} onLayout={(event) => setViewportSize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={sources}
          initialIndex={index}
          keyExtractor={(source) => source.id}
          renderItem={(source, pageIndex) => (
            <GalleryPage source={source} pageNumber={pageIndex + 1} viewportSize={viewportSize} />
          )}
          gap={spacing.lg}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          windowSize={3}
          onIndexChange={onIndexChange}
        />
        {visibleSource && <LoadFailure source={visibleSource} />}
      </View>
      <View style={styles.controls}>
        {hasSeveralPages && (
          <IconButton
            icon="chevron-back"
            label={t('previousPage')}
            disabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
        )}
        {visibleSource && <ZoomHint source={visibleSource} />}
        {hasSeveralPages && (
          <IconButton
            icon="chevron-forward"
            label={t('nextPage')}
            disabled={index === sources.length - 1}
            onPress={() => showPage(index + 1)}
          />
        )}
      </View>
    </>
  );
}

interface GalleryPageProps {
  source: PageImageSource;
  pageNumber: number;
  viewportSize: Size;
}

function GalleryPage({ source, pageNumber, viewportSize }: GalleryPageProps): ReactElement {
  const { t } = useTranslation('pages');
  const { data: uri } = usePageImage(source);
  const [aspectRatio, setAspectRatio] = useState(PAGE_ASPECT_RATIO);
  const size = fitContainer(aspectRatio, viewportSize);

  if (!uri) {
    return <Skeleton {...size} />;
  }
  return (
    <PageImage
      accessible
      accessibilityLabel={t('pageImage', { pageNumber })}
      uri={uri}
      // A bitmap that is scaled down to the view would blur when zoomed.
      allowDownscaling={false}
      contentFit="contain"
      onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
      style={size}
    />
  );
}

function ZoomHint({ source }: { source: PageImageSource }): ReactElement {
  const { t } = useTranslation('pages');
  const { isError } = usePageImage(source);
  return (
    <Text variant="caption" color="muted" align="center" style={styles.hint}>
      {!isError && t('zoomHint')}
    </Text>
  );
}

/** Stands above the gallery, whose gesture layer would take the presses of a button inside it. */
function LoadFailure({ source }: { source: PageImageSource }): ReactElement | null {
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { error, refetch } = usePageImage(source);

  if (!error) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.failure, { backgroundColor: colors.background }]}>
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  hint: { flexGrow: 1, flexShrink: 1 },
  failure: { justifyContent: 'center', padding: spacing.gutter },
});
