import { MAIL_CODE_LENGTH, MAIL_LIFETIME_MINUTES } from '@food-journal/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { getErrorText } from '../../../api/error-text.ts';
import { Button } from '../../../ui/button.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { useShowToast } from '../../../ui/toast.tsx';

interface CodeFormProps {
  submitLabel: string;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: (code: string) => void;
  onResend: () => Promise<unknown>;
}

/** The field for a mailed code. It submits as soon as the code is complete. */
export function CodeForm({ submitLabel, isSubmitting, error, onSubmit, onResend }: CodeFormProps) {
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const [isResending, setIsResending] = useState(false);

  function handleChangeText(text: string) {
    // The input has no maxLength, which would cut a pasted code that contains spaces.
    const digits = text.replace(/\D/g, '').slice(0, MAIL_CODE_LENGTH);
    setCode(digits);
    if (digits.length === MAIL_CODE_LENGTH && digits !== code) onSubmit(digits);
  }

  function handleResend() {
    setIsResending(true);
    setCode('');
    void onResend()
      .then(() => 'A new code is on its way.', getErrorText)
      .then((message) => showToast({ message }))
      .finally(() => setIsResending(false));
  }

  return (
    <>
      <TextField
        label={`${MAIL_CODE_LENGTH}-digit code`}
        icon={KeyRound}
        hint={`It works for ${MAIL_LIFETIME_MINUTES} minutes. Nothing yet? Look in your spam folder.`}
        error={error ? getErrorText(error) : undefined}
        value={code}
        onChangeText={handleChangeText}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <Button
        label={submitLabel}
        isDisabled={code.length < MAIL_CODE_LENGTH}
        isLoading={isSubmitting}
        onPress={() => onSubmit(code)}
      />
      <Button label="Send a new code" variant="plain" isLoading={isResending} onPress={handleResend} />
    </>
  );
}
