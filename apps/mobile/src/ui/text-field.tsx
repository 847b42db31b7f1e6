import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { FieldError } from './field-error.tsx';
import { MAX_FONT_SCALE } from './font-scale.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, sizes, spacing, typography, useColors } from './theme.ts';

const BORDER_WIDTH = 1;
const MAX_MULTILINE_HEIGHT = 160;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the input. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** A unit after the value. */
  suffix?: string;
  /** A control after the value, such as an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const frameColors =
    isFocused || error !== undefined
      ? { borderColor: colors.accent, boxShadow: `0 0 0 ${BORDER_WIDTH}px ${colors.accent}` }
      : { borderColor: colors.border };

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="labelStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface },
          frameColors,
          trailing !== undefined && styles.frameWithControl,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }]}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.input,
  },
  frameWithControl: { paddingRight: spacing.xs },
  // lineHeight is omitted: on iOS it moves the text of a single-line input off the centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: {
    maxHeight: MAX_MULTILINE_HEIGHT,
    paddingTop: 15,
    paddingBottom: 15,
    textAlignVertical: 'top',
  },
});
