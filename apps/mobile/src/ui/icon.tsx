import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { iconSizes, useColors, type ColorName } from './theme.ts';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the control or text beside it supplies the accessible name. */
export function Icon({ icon: Glyph, size = 'md', color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={colors[color]} />
    </View>
  );
}
