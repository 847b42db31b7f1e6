import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../ui/form-text-field.tsx';

export function EmailField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  return (
    <FormTextField
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      invalidMessage="Enter an e-mail address, like name@example.com."
      {...props}
    />
  );
}
