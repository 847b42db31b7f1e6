import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, sizes, spacing, useColors, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentMuted' },
  plain: { foreground: 'accent' },
  destructive: { foreground: 'destructive', background: 'surfaceMuted' },
};

/** A labelled action that a component renders as a button or menu item. */
export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  trailingIcon?: LucideIcon;
  /** Replaces `label` for screen readers, where several buttons have the same text. */
  'aria-label'?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  trailingIcon,
  onPress,
  variant = 'primary',
  size = 'regular',
  'aria-label': accessibleName,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const iconSize = size === 'small' ? 'sm' : 'md';
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={iconSize} color={foreground} />}
      <Text
        variant={size === 'small' ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xxl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
