import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@food-journal/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';

const PROPS_BY_PURPOSE = {
  current: { autoComplete: 'current-password', invalidMessage: 'Enter your password.' },
  new: {
    autoComplete: 'new-password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
    invalidMessage: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  },
} as const;

type PasswordFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {
  purpose: keyof typeof PROPS_BY_PURPOSE;
};

export function PasswordField<Values extends FieldValues, Output>({
  purpose,
  ...props
}: PasswordFieldProps<Values, Output>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...PROPS_BY_PURPOSE[purpose]}
      {...props}
    />
  );
}
