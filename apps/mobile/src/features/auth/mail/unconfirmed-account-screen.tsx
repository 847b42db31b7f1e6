import { signInSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Introduction } from '../../../ui/introduction.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { PasswordField } from '../fields/password-field.tsx';
import { RequestFailure } from '../fields/request-failure.tsx';
import { useMailSignIn, type MailSignInInput } from '../queries.ts';

const passwordFormSchema = signInSchema.pick(['password']);

/** Shown when a valid link or code belongs to an address that its account never confirmed. */
export function UnconfirmedAccountScreen({ credential }: { credential: MailSignInInput }) {
  const { dialogs } = useDependencies();
  const signIn = useMailSignIn();
  const newAccount = useMailSignIn();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  const handleSignIn = handleSubmit(({ password }) => signIn.mutate({ ...credential, password }));

  async function handleNewAccount() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Start a new, empty journal?',
      message:
        'Your address moves to the new journal. Nobody will be able to sign in to the existing one with it.',
      confirmLabel: 'Start new',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) newAccount.mutate({ ...credential, shouldCreateNewAccount: true });
  }

  return (
    <Screen header={<BackHeader />}>
      <Introduction
        title="Is this your journal?"
        message="A journal was started with this address, but the address was never confirmed. Enter its password to open it."
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        purpose="current"
        onSubmitEditing={() => void handleSignIn()}
      />
      <RequestFailure error={signIn.error} />
      <Button label="Open my journal" isLoading={signIn.isPending} onPress={() => void handleSignIn()} />
      <Card style={styles.alternative}>
        <Text variant="bodyStrong">Not yours?</Text>
        <Text variant="label" color="textSecondary">
          Someone may have typed your address by mistake. Their journal stays private, and you can start your
          own.
        </Text>
        <RequestFailure error={newAccount.error} />
        <Button
          label="Start a new journal"
          variant="secondary"
          isLoading={newAccount.isPending}
          onPress={() => void handleNewAccount()}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  alternative: { gap: spacing.md, marginTop: spacing.lg },
});
