import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH_FOR_DECORATION = 350;

/** Whether text needs the space of decorative icons, at this window width and font scale. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH_FOR_DECORATION;
}
