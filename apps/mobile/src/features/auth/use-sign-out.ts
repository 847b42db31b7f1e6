import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { formatCount } from '../../format/text.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import { useSession } from './session-provider.tsx';

/** Returns a function that removes the account's data and token from this phone. */
export function useForgetAccount(): () => Promise<void> {
  const { eraseData } = useAccount();
  const { endSession } = useSession();
  const { fileSharing, notifications } = useDependencies();

  return async function forgetAccount() {
    await eraseData().finally(() => endSession({ hasExpired: false }));
    // After endSession, because a mounted journal would schedule its reminders again.
    await Promise.all([notifications.replaceSchedule([]), fileSharing.deleteSharedFiles()]);
  };
}

/** Returns a function that signs out, after a warning when that would discard unsent changes. */
export function useSignOut(): () => Promise<void> {
  const { api, outbox } = useAccount();
  const { dialogs } = useDependencies();
  const forgetAccount = useForgetAccount();

  function confirmDiscard(mutationCount: number): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Sign out before syncing?',
      message: `This phone has ${formatCount(mutationCount, 'change')} that your journal hasn’t received yet. Signing out now discards what’s waiting.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async function signOut() {
    const mutationCount = outbox.getMutations().length;
    if (mutationCount > 0 && !(await confirmDiscard(mutationCount))) return;
    await forgetAccount();
    // Signing out must work offline. The token is already deleted, so a session that remains just expires.
    await Promise.allSettled([api.callEndpoint('deleteSession', {})]);
  };
}
