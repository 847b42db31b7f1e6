import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { formatCount } from '../../format/text.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import { useEraseLocalAccount } from '../account/scope/use-erase-local-account.ts';
import { useProfile } from '../account/use-profile.ts';
import { useSession } from './session-provider.tsx';
import { revokeSession } from './session-revocation.ts';

/** Returns a function that signs out, after a warning when that would lose the account or unsent changes. */
export function useSignOut(): () => Promise<void> {
  const scope = useAccount();
  const { email } = useProfile();
  const { session } = useSession();
  const dependencies = useDependencies();
  const eraseLocalAccount = useEraseLocalAccount();

  function confirmLockout(): Promise<boolean> {
    return dependencies.dialogs.requestConfirmation({
      title: 'Sign out without an e-mail address?',
      message:
        'Your account has no address, so you won’t be able to sign in again. Add one first to keep your journal.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  function confirmDiscard(mutationCount: number): Promise<boolean> {
    return dependencies.dialogs.requestConfirmation({
      title: 'Sign out before syncing?',
      message: `This phone has ${formatCount(mutationCount, 'change')} that your journal hasn’t received yet. Signing out now discards what’s waiting.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async function signOut() {
    if (session === null) return;
    if (email === null && !(await confirmLockout())) return;
    const mutationCount = scope.outbox.getMutations().length;
    if (mutationCount > 0 && !(await confirmDiscard(mutationCount))) return;
    // In this order, because a request that met the revoked session would report it as expired.
    await eraseLocalAccount(scope).finally(() => revokeSession(dependencies, session.token));
  };
}
