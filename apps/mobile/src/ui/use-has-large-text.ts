import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH_AT_DEFAULT_SCALE = 280;

/** Whether text is so large for the window width that a row of labels must become a column. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH_AT_DEFAULT_SCALE;
}
