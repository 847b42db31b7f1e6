import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from './theme.ts';

export const MAX_FONT_SCALE = 2;
// Headings start large; at MAX_FONT_SCALE a long word would exceed a 320 pt screen.
const MAX_HEADING_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const isHeading = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
