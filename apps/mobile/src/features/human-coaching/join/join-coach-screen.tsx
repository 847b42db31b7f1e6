import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { ConsentScreen } from './consent-screen.tsx';
import { InviteCodeForm } from './invite-code-form.tsx';

/** Joining after sign-in, from the Paywall or Settings. */
export function JoinCoachScreen() {
  const router = useRouter();
  const goBack = useGoBack();
  const [code, setCode] = useState<string | null>(null);
  if (code === null) return <InviteCodeForm onValidCode={setCode} />;
  return <ConsentScreen code={code} onLinked={() => router.dismissTo('/')} onDecline={goBack} />;
}
