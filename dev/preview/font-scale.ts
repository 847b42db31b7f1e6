import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

function applyFontScale(windowSize: ScaledSize): void {
  windowSize.fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
}

/** Makes `fontScale`, which react-native-web fixes at 1, follow the page's root font size. */
export function trackFontScale(): void {
  applyFontScale(Dimensions.get('window'));
  Dimensions.addEventListener('change', ({ window: windowSize }) => applyFontScale(windowSize));
}
