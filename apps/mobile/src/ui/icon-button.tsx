import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { radius, sizes, useColors, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

export type IconButtonVariant = 'muted' | 'plain' | 'primary' | 'secondary' | 'overlay';

const VARIANT_COLORS: Record<IconButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  muted: { foreground: 'text', background: 'surfaceMuted' },
  plain: { foreground: 'text' },
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentMuted' },
  overlay: { foreground: 'onScrim', background: 'scrim' },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, variant = 'muted', isDisabled, style }: IconButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
