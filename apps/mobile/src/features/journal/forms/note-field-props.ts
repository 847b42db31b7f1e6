import { MAX_TEXT_LENGTH } from '@food-journal/core';
import type { TextFieldProps } from '../../../ui/text-field.tsx';

export const NOTE_FIELD_PROPS = {
  label: 'Note',
  placeholder: 'Add a note',
  isLabelHidden: true,
  multiline: true,
  maxLength: MAX_TEXT_LENGTH,
} satisfies TextFieldProps;
