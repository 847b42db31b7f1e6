import type { EndpointInput } from '@food-journal/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHeader } from '../../../ui/header.tsx';
import { Introduction } from '../../../ui/introduction.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useShowToast } from '../../../ui/toast.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { CodeForm } from '../../auth/mail/code-form.tsx';
import { useProfile } from '../use-profile.ts';
import { useCredentialChange, useRequestConfirmationMail } from './queries.ts';

/** Takes the mailed code, or the `token` of the mailed link as a route parameter. */
export function ConfirmEmailScreen() {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { email } = useProfile();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const confirmation = useCredentialChange('confirmEmail');
  const mailRequest = useRequestConfirmationMail();

  function confirmEmail(credential: EndpointInput<'confirmEmail'>) {
    confirmation.mutate(credential, {
      onSuccess() {
        showToast({ message: 'Your e-mail address is confirmed.' });
        goBack();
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
      <Introduction
        title="Confirm it’s you"
        message={`Type the code we sent to ${email}, or open the link in the same e-mail.`}
      />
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
