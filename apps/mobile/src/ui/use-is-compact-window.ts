import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 750;

/** Whether the window, relative to the text size, is so small that decoration must give way to the controls. */
export function useIsCompactWindow(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
