import { normalizeEmail, signUpSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../../ui/button.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Introduction } from '../../../ui/introduction.tsx';
import { ListSection, SwitchRow } from '../../../ui/list.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { usePendingInviteCode } from '../../human-coaching/join/pending-invite-code.tsx';
import { PendingInviteNotice } from '../../human-coaching/join/pending-invite-notice.tsx';
import { LegalLinks } from '../../settings/legal-links.tsx';
import { EmailField } from '../fields/email-field.tsx';
import { PasswordField } from '../fields/password-field.tsx';
import { getRefusalMessage, RequestFailure } from '../fields/request-failure.tsx';
import { useRequestSignInMail, useSignUp } from '../queries.ts';

// The password's hint, the role switch and the main button.
const KEYBOARD_CLEARANCE = 210;

/** The `email` route parameter is the text that the user had typed on Welcome. */
export function CreateAccountScreen() {
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  // A coach account cannot redeem a code, so the code's notice replaces the role switch.
  const { inviteCode } = usePendingInviteCode();
  const signUp = useSignUp();
  const mailRequest = useRequestSignInMail();
  const { control, clearErrors, getValues, handleSubmit, setFocus, trigger } = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: { email, password: '', role: 'journaler' },
  });
  const { field: roleField } = useController({ control, name: 'role' });

  const handleSignUp = handleSubmit((account) => {
    mailRequest.reset();
    signUp.mutate(account);
  });

  async function handleMailRequest() {
    signUp.reset();
    clearErrors('password');
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const params = { email: normalizeEmail(getValues('email')), role: roleField.value };
    mailRequest.mutate(params, { onSuccess: () => router.push({ pathname: '/check-email', params }) });
  }

  return (
    <Screen header={<BackHeader />} keyboardClearance={KEYBOARD_CLEARANCE}>
      <Introduction
        title="Start your journal"
        message="It’s private to you, unless you choose to share it."
      />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        refusalMessage={getRefusalMessage(signUp.error, 'email_taken')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        purpose="new"
        onSubmitEditing={() => void handleSignUp()}
      />
      {inviteCode === null ? (
        <ListSection>
          <SwitchRow
            icon={Users}
            tone="water"
            title="I’m a health coach"
            subtitle="Invite clients and support them between sessions"
            isOn={roleField.value === 'coach'}
            onChange={(isCoach) => roleField.onChange(isCoach ? 'coach' : 'journaler')}
          />
        </ListSection>
      ) : (
        <PendingInviteNotice code={inviteCode} />
      )}
      <RequestFailure error={signUp.error ?? mailRequest.error} fieldErrorCodes={['email_taken']} />
      <Button label="Create account" isLoading={signUp.isPending} onPress={() => void handleSignUp()} />
      <Button
        label="Use an e-mailed link instead"
        variant="secondary"
        isLoading={mailRequest.isPending}
        onPress={() => void handleMailRequest()}
      />
      <LegalLinks message="By continuing, you agree to our terms." />
    </Screen>
  );
}
