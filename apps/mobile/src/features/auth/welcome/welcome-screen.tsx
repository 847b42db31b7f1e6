import { normalizeEmail, signInSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../../api/request-error.ts';
import { Button } from '../../../ui/button.tsx';
import { Introduction } from '../../../ui/introduction.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { InviteCodeLink } from '../../human-coaching/join/invite-code-link.tsx';
import { EmailField } from '../fields/email-field.tsx';
import { PasswordField } from '../fields/password-field.tsx';
import { RequestFailure } from '../fields/request-failure.tsx';
import { useRequestSignInMail, useSignIn } from '../queries.ts';
import { useSession } from '../session-provider.tsx';
import { PhotoFan } from './photo-fan.tsx';

const INTRODUCTION = {
  title: 'Notice how food makes you feel',
  message: 'One photo a meal. No rules, no guilt, no ads.',
};
const EXPIRED_SESSION_INTRODUCTION = {
  title: 'Please sign in again',
  message: 'Your session has ended. Anything waiting to sync is safe on this phone.',
};
// The password field and the two buttons that follow the e-mail field.
const KEYBOARD_CLEARANCE = 3 * (spacing.md + sizes.control) + spacing.md;

export function WelcomeScreen() {
  const router = useRouter();
  const { hasExpired } = useSession();
  const signIn = useSignIn();
  const mailRequest = useRequestSignInMail();
  const { control, clearErrors, getValues, handleSubmit, setFocus, trigger } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const handleSignIn = handleSubmit((credentials) => {
    mailRequest.reset();
    signIn.mutate(credentials);
  });

  async function handleMailRequest() {
    signIn.reset();
    clearErrors('password');
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const params = { email: normalizeEmail(getValues('email')) };
    mailRequest.mutate(params, { onSuccess: () => router.push({ pathname: '/check-email', params }) });
  }

  function openCreateAccount() {
    router.push({ pathname: '/create-account', params: { email: getValues('email') } });
  }

  return (
    <Screen keyboardClearance={KEYBOARD_CLEARANCE}>
      <PhotoFan />
      <Introduction {...(hasExpired ? EXPIRED_SESSION_INTRODUCTION : INTRODUCTION)} align="center" />
      <View style={styles.form}>
        <EmailField
          control={control}
          name="email"
          label="E-mail"
          isLabelHidden
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          purpose="current"
          isLabelHidden
          onSubmitEditing={() => void handleSignIn()}
        />
        <RequestFailure error={signIn.error ?? mailRequest.error} />
        <Button label="Sign in" isLoading={signIn.isPending} onPress={() => void handleSignIn()} />
        {hasErrorCode(signIn.error, 'invalid_credentials') && (
          <Text variant="label" color="textSecondary" align="center">
            Forgotten your password? A link signs you in, and you can then set a new one.
          </Text>
        )}
        <Button
          label="E-mail me a sign-in link"
          variant="secondary"
          isLoading={mailRequest.isPending}
          onPress={() => void handleMailRequest()}
        />
        <Touchable onPress={openCreateAccount} style={styles.createAccount}>
          <Text variant="label" color="textSecondary" align="center">
            New here?{' '}
            <Text variant="labelStrong" color="accent">
              Create an account
            </Text>
          </Text>
        </Touchable>
      </View>
      <InviteCodeLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md },
  // The touch target supplies the space around the text.
  createAccount: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.lg,
  },
});
