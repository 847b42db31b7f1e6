import type { PropsWithChildren } from 'react';
import { ConsentScreen } from './consent-screen.tsx';
import { usePendingInviteCode } from './pending-invite-code.tsx';

/** Shows the consent screen in place of `children` while a code from before sign-in is pending. */
export function PendingInviteGate({ children }: PropsWithChildren) {
  const { inviteCode, setInviteCode } = usePendingInviteCode();
  if (inviteCode === null) return children;

  const clearInviteCode = () => setInviteCode(null);
  return <ConsentScreen code={inviteCode} onLinked={clearInviteCode} onDecline={clearInviteCode} />;
}
