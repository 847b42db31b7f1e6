import { INVITE_CODE_LENGTH, inviteCodeInputSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import Ticket from 'lucide-react-native/icons/ticket';
import { useForm } from 'react-hook-form';
import { getErrorText } from '../../../api/error-text.ts';
import { Button } from '../../../ui/button.tsx';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Introduction } from '../../../ui/introduction.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useValidateInviteCode } from './queries.ts';

/** A screen that asks for a code, and calls `onValidCode` once the server has accepted it. */
export function InviteCodeForm({ onValidCode }: { onValidCode: (code: string) => void }) {
  const validation = useValidateInviteCode();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(inviteCodeInputSchema),
    defaultValues: { code: '' },
  });
  const submitCode = handleSubmit(({ code }) =>
    validation.mutate(code, { onSuccess: () => onValidCode(code) }),
  );

  return (
    <Screen
      header={<BackHeader />}
      footer={<Button label="Continue" isLoading={validation.isPending} onPress={() => void submitCode()} />}
    >
      <Introduction title="Enter your coach’s code" message="Nothing is shared until you agree." />
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        icon={Ticket}
        placeholder="K7M4XQ"
        invalidMessage={`A code has ${INVITE_CODE_LENGTH} letters and numbers.`}
        refusalMessage={validation.isError ? getErrorText(validation.error) : undefined}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitCode()}
      />
    </Screen>
  );
}
