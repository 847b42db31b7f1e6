import { Redirect, useLocalSearchParams } from 'expo-router';
import { hasErrorCode } from '../../../api/request-error.ts';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { LegalLinks } from '../../settings/legal-links.tsx';
import { useMailSignIn, useRequestSignInMail } from '../queries.ts';
import { CodeForm } from './code-form.tsx';
import { MailIntroduction } from './mail-introduction.tsx';
import { UnconfirmedAccountScreen } from './unconfirmed-account-screen.tsx';

export function CheckEmailScreen() {
  const { email, role } = useLocalSearchParams<{ email?: string; role?: 'journaler' | 'coach' }>();
  const signIn = useMailSignIn();
  const mailRequest = useRequestSignInMail();

  if (email === undefined) return <Redirect href="/welcome" />;
  if (signIn.variables && hasErrorCode(signIn.error, 'account_unconfirmed')) {
    return <UnconfirmedAccountScreen credential={signIn.variables} />;
  }

  return (
    <Screen header={<BackHeader />}>
      <MailIntroduction title="Check your inbox" email={email} />
      <CodeForm
        submitLabel="Continue"
        isSubmitting={signIn.isPending}
        error={signIn.error}
        onSubmit={(code) => signIn.mutate({ email, code })}
        onResend={() => mailRequest.mutateAsync({ email, role }, { onSuccess: signIn.reset })}
      />
      <LegalLinks message="A new address starts a new journal. By continuing, you agree to our terms." />
    </Screen>
  );
}
