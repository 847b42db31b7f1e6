import { createContext, use, type PropsWithChildren } from 'react';

export const MAX_FONT_SCALE = 2;
/** The limit for headings, which start large, and for bars, which take their height from the content. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}

/** Wraps a header or footer that does not scroll, so that large text leaves most of the screen to the content. */
export function CompactFontScale({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
