import type { EndpointInput } from '@food-journal/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { getErrorText } from '../../../api/error-text.ts';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useShowToast } from '../../../ui/toast.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { CodeForm } from '../../auth/mail/code-form.tsx';
import { MailIntroduction } from '../../auth/mail/mail-introduction.tsx';
import { useProfile } from '../use-profile.ts';
import { useCredentialChange, useRequestConfirmationMail } from './queries.ts';

/** Takes the mailed code, or the `token` of the mailed link as a route parameter. */
export function ConfirmEmailScreen() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { email, isEmailConfirmed } = useProfile();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const confirmation = useCredentialChange('confirmEmail');
  const mailRequest = useRequestConfirmationMail();

  function closeWithToast(message: string) {
    showToast({ message });
    goBack();
  }

  function confirmEmail(credential: EndpointInput<'confirmEmail'>) {
    confirmation.mutate(credential, {
      onSuccess: () => closeWithToast('Your e-mail address is confirmed.'),
      onError(error) {
        // A confirmed user who opens an old sign-in link has no code to type.
        if (isEmailConfirmed && credential.token !== undefined) closeWithToast(getErrorText(error));
      },
    });
  }

  const confirmLinkToken = useEffectEvent(confirmEmail);
  useEffect(() => {
    if (token !== undefined) confirmLinkToken({ token });
  }, [token]);

  if (email === null) return <Redirect href="/email" />;
  return (
    <Screen header={<BackHeader />}>
      <MailIntroduction title="Confirm it’s you" email={email} />
      <CodeForm
        submitLabel="Confirm"
        isSubmitting={confirmation.isPending}
        error={confirmation.error}
        onSubmit={(code) => confirmEmail({ code })}
        onResend={() => mailRequest.mutateAsync(undefined, { onSuccess: confirmation.reset })}
      />
    </Screen>
  );
}
