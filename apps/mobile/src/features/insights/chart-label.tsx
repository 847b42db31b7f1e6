import { Text, type TextProps } from '../../ui/text.tsx';

// A label has a seventh of a card's width; the values of a touched day scale fully.
const MAX_LABEL_FONT_SCALE = 1.3;

export function ChartLabel({
  text,
  ...props
}: { text: string } & Pick<TextProps, 'style' | 'variant' | 'color'>) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...props}
    >
      {text}
    </Text>
  );
}
