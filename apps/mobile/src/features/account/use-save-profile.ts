import type { ProfileChanges } from '@food-journal/core';
import { getErrorText } from '../../api/error-text.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { updateProfile } from './profile-cache.ts';
import { useAccount } from './scope/account-provider.tsx';

/** Returns a function that queues `changes` and then calls `onSaved`, or shows why they were not stored. */
export function useSaveProfile(): (changes: ProfileChanges, onSaved?: () => void) => void {
  const scope = useAccount();
  const showToast = useShowToast();
  return function saveProfile(changes, onSaved) {
    updateProfile(scope, changes).then(onSaved, (error: unknown) =>
      showToast({ message: getErrorText(error) }),
    );
  };
}
