import type { EntryType } from '@food-journal/core';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useAccount } from '../account/scope/account-provider.tsx';
import { UNDO_DURATION_MS, undoCreateEntry } from './data/entry-actions.ts';
import { ENTRY_APPEARANCES } from './labels.ts';

export const STORAGE_ERROR_MESSAGE =
  'That couldn’t be saved on this phone. Free up some space and try again.';

/** Confirms a one-tap entry or a deletion with a toast that offers Undo. */
export function useUndoToasts() {
  const scope = useAccount();
  const showToast = useShowToast();
  const { haptics } = useDependencies();

  function showUndoToast(message: string, undo: () => Promise<void>) {
    haptics.playSuccess();
    showToast({
      message,
      durationMs: UNDO_DURATION_MS,
      action: {
        label: 'Undo',
        onPress: () => void undo().catch(() => showToast({ message: STORAGE_ERROR_MESSAGE })),
      },
    });
  }

  function showAddedToast(message: string, entryId: string) {
    showUndoToast(message, () => undoCreateEntry(scope, entryId));
  }

  function showDeletedToast(type: EntryType, undoDelete: () => Promise<boolean>) {
    showUndoToast(`${ENTRY_APPEARANCES[type].label} deleted`, async () => {
      if (!(await undoDelete())) showToast({ message: 'It’s too late to undo that.' });
    });
  }

  return { showAddedToast, showDeletedToast };
}
