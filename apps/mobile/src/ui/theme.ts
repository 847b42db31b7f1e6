import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';
import type { FontName } from './fonts.ts';

const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F1ECE4',
  surfaceSelected: '#FFFFFF',
  border: '#E6DFD5',
  text: '#221C20',
  textSecondary: '#6B6168',
  onAccent: '#FFFFFF',
  accent: '#5C2D57',
  accentMuted: '#F1E6EF',
  mood: '#9C4E14',
  moodMuted: '#FBEBD9',
  water: '#1F6A9B',
  waterMuted: '#E1EFF8',
  sleep: '#4B4AA3',
  sleepMuted: '#E9E8F8',
  movement: '#74600E',
  movementMuted: '#F5EFD2',
  glucose: '#1D6F72',
  glucoseMuted: '#DFF0EF',
  destructive: '#A3261F',
  scrim: '#221C2099',
  onScrim: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#161316',
  surface: '#231F23',
  surfaceMuted: '#2E292E',
  surfaceSelected: '#564D55',
  border: '#383238',
  text: '#F5F0EC',
  textSecondary: '#B0A6AD',
  onAccent: '#2A1228',
  accent: '#E2B6DC',
  accentMuted: '#3A2838',
  mood: '#F3B57C',
  moodMuted: '#3B2A1B',
  water: '#8CC6EE',
  waterMuted: '#1A2D3A',
  sleep: '#B3B2F5',
  sleepMuted: '#282744',
  movement: '#DFCB72',
  movementMuted: '#332E17',
  glucose: '#7FD0CF',
  glucoseMuted: '#183131',
  destructive: '#F2A19B',
  scrim: '#000000A6',
  onScrim: '#FFFFFF',
};

// A scrim cannot visibly darken the dark background, so a sheet is one step lighter than the screen under it.
const darkSheetColors: Colors = {
  ...darkColors,
  background: '#262126',
  surface: '#332D33',
  surfaceMuted: '#3A343A',
  surfaceSelected: '#625961',
  border: '#4D454D',
  accentMuted: '#483245',
  moodMuted: '#483422',
  waterMuted: '#223949',
  sleepMuted: '#333254',
  movementMuted: '#403A1E',
  glucoseMuted: '#1F3E3E',
};

export const themes = { light: lightColors, dark: darkColors };

/** The app root subscribes to the system's colour scheme once, instead of every text and icon. */
export const ColorsContext = createContext<Colors>(themes.light);

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useSheetColors(): Colors {
  return useColors() === lightColors ? lightColors : darkSheetColors;
}

/** A foreground colour that has a matching muted background. */
export type Tone = 'neutral' | 'accent' | 'mood' | 'water' | 'sleep' | 'movement' | 'glucose';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export function getToneColors(tone: Tone): ColorPair {
  if (tone === 'neutral') return { foreground: 'textSecondary', background: 'surfaceMuted' };
  return { foreground: tone, background: `${tone}Muted` };
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screenMargin: 20 } as const;

export const radius = { small: 10, input: 14, card: 20, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, floatingButton: 60 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const shadows = {
  card: '0 2px 10px rgba(34, 28, 32, 0.05)',
  raised: '0 1px 4px rgba(34, 28, 32, 0.14)',
  floating: '0 6px 18px rgba(34, 18, 32, 0.28)',
} as const;

export const TRANSITION_MS = 200;
export const DISABLED_OPACITY = 0.4;

export const typography = {
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 32, lineHeight: 38 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle & { fontFamily: FontName }>;

export type TextVariant = keyof typeof typography;
