import { emailChangeSchema, normalizeEmail, signInSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { EmailField } from '../../auth/fields/email-field.tsx';
import { PasswordField } from '../../auth/fields/password-field.tsx';
import { getRefusalMessage, RequestFailure } from '../../auth/fields/request-failure.tsx';
import { useProfile } from '../use-profile.ts';
import { useCredentialChange } from './queries.ts';

export function EmailScreen() {
  const router = useRouter();
  const { hasPassword } = useProfile();
  return (
    <Screen header={<BackHeader title="E-mail address" />}>
      {hasPassword ? (
        <EmailForm />
      ) : (
        <EmptyState
          icon={Lock}
          title="Set a password first"
          message="It keeps your journal within reach while a new address is waiting to be confirmed."
          action={{ label: 'Set a password', onPress: () => router.push('/password') }}
        />
      )}
    </Screen>
  );
}

function EmailForm() {
  const router = useRouter();
  const { email, isEmailConfirmed } = useProfile();
  const change = useCredentialChange('changeEmail');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(isEmailConfirmed ? signInSchema : emailChangeSchema),
    defaultValues: { email: email ?? '', password: '' },
  });
  const typedEmail = useWatch({ control, name: 'email' });
  // The server sends no code for the current address.
  const isChanged = normalizeEmail(typedEmail) !== email;

  const handleSave = handleSubmit((input) => {
    if (isChanged) change.mutate(input, { onSuccess: () => router.replace('/confirm-email') });
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        hint="We’ll send a code to confirm it."
        refusalMessage={getRefusalMessage(change.error, 'email_taken')}
        autoFocus
        returnKeyType={isEmailConfirmed ? 'next' : 'go'}
        submitBehavior="submit"
        onSubmitEditing={() => (isEmailConfirmed ? setFocus('password') : void handleSave())}
      />
      {isEmailConfirmed && (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          purpose="current"
          onSubmitEditing={() => void handleSave()}
        />
      )}
      <RequestFailure error={change.error} fieldErrorCodes={['email_taken']} />
      <Button
        label="Save and send code"
        isDisabled={!isChanged}
        isLoading={change.isPending}
        onPress={() => void handleSave()}
      />
    </>
  );
}
