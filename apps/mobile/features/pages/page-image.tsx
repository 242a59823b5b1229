import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface PageImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  uri: string;
}

/** Every page is drawn through this component, because expo-image's disk cache is not encrypted. */
export function PageImage({ uri, ...props }: PageImageProps): ReactElement {
  return <Image {...props} source={{ uri }} cachePolicy="none" />;
}
