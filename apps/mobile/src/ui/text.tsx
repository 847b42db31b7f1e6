import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, useMaxFontScale } from './font-scale.tsx';
import { typography, useColors, type ColorName, type TextVariant } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const maxFontScale = useMaxFontScale();
  const isHeading = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? COMPACT_MAX_FONT_SCALE : maxFontScale}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
