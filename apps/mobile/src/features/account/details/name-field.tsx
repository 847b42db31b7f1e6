import { MAX_DISPLAY_NAME_LENGTH } from '@food-journal/core';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../ui/form-text-field.tsx';

export function NameField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  return (
    <FormTextField
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      returnKeyType="done"
      invalidMessage="That name has a character we can’t save."
      {...props}
    />
  );
}
