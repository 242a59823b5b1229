import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH_FOR_COLUMNS = 300;

/** Whether the font scale is too large for the window to show texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH_FOR_COLUMNS;
}
