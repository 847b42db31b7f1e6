import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useSession } from '../../auth/session-provider.tsx';
import type { AccountScope } from './account-scope.ts';

/** Returns a function that removes the account's data and token from this phone. */
export function useEraseLocalAccount(): (scope: AccountScope) => Promise<void> {
  const { endSession } = useSession();
  const { clearImageCache, fileSharing } = useDependencies();

  return async function eraseLocalAccount({ eraseData }) {
    await eraseData().finally(() => endSession({ hasExpired: false }));
    // After endSession, because a mounted journal would cache its photos again.
    await Promise.all([clearImageCache(), fileSharing.deleteSharedFiles()]);
  };
}

/** Returns the function to call once the server has deleted the account. */
export function useCompleteDeletion(): (scope: AccountScope) => Promise<void> {
  const eraseLocalAccount = useEraseLocalAccount();
  const showToast = useShowToast();

  return async function completeDeletion(scope) {
    await eraseLocalAccount(scope);
    showToast({ message: 'Your account has been deleted.' });
  };
}
