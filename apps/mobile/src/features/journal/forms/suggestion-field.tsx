import { MAX_LABEL_LENGTH } from '@food-journal/core';
import { useState } from 'react';
import { View } from 'react-native';
import { SingleChoiceChips } from '../../../ui/chip-group.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { spacing } from '../../../ui/theme.ts';
import { createTextOptions } from '../labels.ts';

interface SuggestionFieldProps {
  label: string;
  inputLabel: string;
  suggestions: readonly string[];
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** A text value that is either one of `suggestions` or typed freely. */
export function SuggestionField({
  label,
  inputLabel,
  suggestions,
  value,
  onChange,
  error,
}: SuggestionFieldProps) {
  // Typed text stays in the input even while it equals a suggestion, as "Full" does in "Full of energy".
  const [isTyped, setIsTyped] = useState(false);

  function handleSelect(suggestion: string | null) {
    setIsTyped(false);
    onChange(suggestion ?? '');
  }

  function handleChangeText(text: string) {
    setIsTyped(true);
    onChange(text);
  }

  return (
    <View style={{ gap: spacing.xs }}>
      <SingleChoiceChips
        label={label}
        options={createTextOptions(suggestions)}
        value={value}
        onChange={handleSelect}
      />
      <TextField
        label={inputLabel}
        isLabelHidden
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        value={isTyped || !suggestions.includes(value) ? value : ''}
        onChangeText={handleChangeText}
        error={error}
      />
    </View>
  );
}
