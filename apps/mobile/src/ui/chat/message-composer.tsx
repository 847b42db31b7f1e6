import { MAX_TEXT_LENGTH } from '@food-journal/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, TextInput, View } from 'react-native';
import { useMaxFontScale } from '../font-scale.tsx';
import { IconButton } from '../icon-button.tsx';
import { radius, sizes, spacing, typography, useColors } from '../theme.ts';

const MAX_INPUT_HEIGHT = 132;

interface MessageComposerProps {
  /** The accessible name of the input. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text, which is never empty. The caller clears `value` once it is stored. */
  onSend: (body: string) => void;
  /** Prevents sending but not typing. */
  isSendDisabled?: boolean;
  /** Prevents sending and typing. */
  isLocked?: boolean;
}

export function MessageComposer({
  label,
  placeholder,
  value,
  onChangeText,
  onSend,
  isSendDisabled = false,
  isLocked = false,
}: MessageComposerProps) {
  const colors = useColors();
  const maxFontScale = useMaxFontScale();
  const body = value.trim();
  const backgroundColor = isLocked ? colors.surfaceMuted : colors.surface;
  return (
    <View style={[styles.frame, { backgroundColor, borderColor: colors.border }]}>
      <TextInput
        multiline
        aria-label={label}
        readOnly={isLocked}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_TEXT_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.input, { color: colors.text }]}
      />
      <IconButton
        icon={ArrowUp}
        label="Send"
        variant="primary"
        isDisabled={isLocked || isSendDisabled || body === ''}
        onPress={() => onSend(body)}
      />
    </View>
  );
}

const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 0,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
  },
});
