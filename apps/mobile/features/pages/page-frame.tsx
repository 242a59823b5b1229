import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from '@/components';
import { radii, sizes } from '@/constants';
import { PageImage } from './page-image';
import { usePageImage, type PageImageSource } from './use-page-image';

export const PAGE_ASPECT_RATIO = 3 / 4;

interface PageFrameProps {
  width: number;
  /** Without it, and until it has loaded, the frame shows a document icon. */
  source?: PageImageSource;
}

/** A small, decorative picture of a page. */
export function PageFrame({ width, source }: PageFrameProps): ReactElement {
  const { colors } = useTheme();
  const frameStyle = {
    width,
    height: Math.round(width / PAGE_ASPECT_RATIO),
    borderRadius: Math.min(Math.round(width / 7), radii.icon),
    backgroundColor: colors.surfaceElevated,
    borderColor: colors.border,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <Icon name="document-outline" size={Math.round(width / 2.4)} color="muted" />
      {source && <CoverImage source={source} />}
    </View>
  );
}

function CoverImage({ source }: { source: PageImageSource }): ReactNode {
  const { data: uri } = usePageImage(source);
  return uri ? <PageImage uri={uri} contentFit="cover" style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: sizes.border,
  },
});
