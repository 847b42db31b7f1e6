import { parseDecimal } from '@food-journal/core';
import { useState } from 'react';
import { useLocale } from '../format/locale-provider.tsx';
import { useFormatter } from '../format/use-formatter.ts';
import { TextField, type TextFieldProps } from './text-field.tsx';

const MAX_TEXT_LENGTH = 12;

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null | undefined;
  /** Receives `null` for blank text and `NaN` for text that is not a number. */
  onChange: (value: number | null) => void;
  /** Converts between the stored unit of `value` and the unit that the user types. */
  conversion?: { toStoredUnit: (amount: number) => number; fromStoredUnit: (value: number) => number };
}

export function NumberField({ value, onChange, conversion, ...props }: NumberFieldProps) {
  const { languageTag } = useLocale();
  const { formatNumberInput } = useFormatter();
  const [lastInput, setLastInput] = useState<{ text: string; value: number | null } | null>(null);

  function parseText(text: string): number | null {
    if (text.trim() === '') return null;
    const amount = parseDecimal(text, languageTag) ?? NaN;
    return conversion?.toStoredUnit(amount) ?? amount;
  }

  function getText(): string {
    // Formatting a typed value would remove a trailing separator while the user is still typing.
    if (lastInput !== null && Object.is(lastInput.value, value)) return lastInput.text;
    if (value === null || value === undefined) return '';
    return formatNumberInput(conversion?.fromStoredUnit(value) ?? value);
  }

  function handleChangeText(text: string) {
    const parsedValue = parseText(text);
    setLastInput({ text, value: parsedValue });
    onChange(parsedValue);
  }

  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      value={getText()}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
