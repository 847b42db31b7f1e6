import { useLocalSearchParams, useRouter } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorText } from '../../../api/error-text.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ErrorState } from '../../../ui/error-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useColors } from '../../../ui/theme.ts';
import { useMailSignIn } from '../queries.ts';
import { useSession } from '../session-provider.tsx';
import { UnconfirmedAccountScreen } from './unconfirmed-account-screen.tsx';

/** The target of a mailed link. It signs in, or confirms the address when a session already exists. */
export function SignInLinkScreen() {
  const router = useRouter();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const isSignedIn = useSession().session !== null;
  const [wasSignedIn] = useState(isSignedIn);

  useEffect(() => {
    // dismissTo reuses the signed-in stack beneath this screen; a second one would open a second outbox.
    if (isSignedIn) router.dismissTo(wasSignedIn ? { pathname: '/confirm-email', params: { token } } : '/');
  }, [isSignedIn, wasSignedIn, router, token]);

  return wasSignedIn ? null : <LinkSignIn token={token} />;
}

function LinkSignIn({ token }: { token: string }) {
  const router = useRouter();
  const colors = useColors();
  const { mutate: signIn, error } = useMailSignIn();

  useEffect(() => signIn({ token }), [signIn, token]);

  if (error === null) {
    return (
      <Screen>
        <EmptyState icon={MailOpen} title="Signing you in…">
          <ActivityIndicator aria-label="Signing in" color={colors.accent} />
        </EmptyState>
      </Screen>
    );
  }
  if (hasErrorCode(error, 'account_unconfirmed')) return <UnconfirmedAccountScreen credential={{ token }} />;

  return (
    <Screen header={<BackHeader />}>
      {hasErrorCode(error, 'invalid_mail_credential') ? (
        <EmptyState
          icon={Link2Off}
          title="This link has expired"
          message="Each link works once, and only the newest one works."
          action={{ label: 'Get a new link', onPress: () => router.dismissTo('/welcome') }}
        />
      ) : (
        <ErrorState
          title="Couldn’t sign you in"
          message={getErrorText(error)}
          onRetry={() => signIn({ token })}
        />
      )}
    </Screen>
  );
}
