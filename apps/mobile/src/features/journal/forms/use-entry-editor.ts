import { isEntryInFuture, type EntryChanges } from '@food-journal/core';
import { useState } from 'react';
import { getFailureText } from '../../../api/error-text.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';
import { createEntry, deleteEntry, updateEntry, type EntryFields } from '../data/entry-actions.ts';
import { ENTRY_APPEARANCES } from '../labels.ts';
import { STORAGE_ERROR_MESSAGE, useUndoToasts } from '../use-undo-toasts.ts';
import { useGuardedClose } from './use-guarded-close.ts';

export interface EntryEditor {
  /** `undefined` for a new entry. */
  entry: JournalEntry | undefined;
  isWriting: boolean;
  errorMessage: string | null;
  /**
   * Creates an entry from `fields`, or updates `entry` with `changes`, and closes the form.
   * `changes` defaults to those of `fields` that differ from the entry as it was when the form opened.
   */
  saveEntry: (fields: EntryFields, changes?: EntryChanges) => Promise<void>;
  deleteEntry: () => Promise<void>;
  closeForm: () => void;
}

/** What every entry form does: saving, deleting with Undo, and asking before unsaved edits are lost. */
export function useEntryEditor(entry: JournalEntry | undefined, hasUnsavedEdits: boolean): EntryEditor {
  const scope = useAccount();
  const { clock, haptics } = useDependencies();
  const { showAddedToast, showDeletedToast } = useUndoToasts();
  const closeForm = useGuardedClose(hasUnsavedEdits);
  const [initialEntry] = useState(entry);
  const [isWriting, setIsWriting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function writeAndClose(write: () => Promise<void>) {
    setIsWriting(true);
    try {
      await write();
      closeForm();
    } catch {
      setErrorMessage(STORAGE_ERROR_MESSAGE);
      setIsWriting(false);
    }
  }

  async function writeEntry(fields: EntryFields, changes: EntryChanges) {
    if (entry === undefined) {
      showAddedToast(ENTRY_APPEARANCES[fields.type].label, await createEntry(scope, fields));
      return;
    }
    // An update without changes still resubmits a rejected entry.
    if (Object.keys(changes).length > 0 || entry.syncStatus === 'rejected')
      await updateEntry(scope, entry, changes);
    haptics.playSuccess();
  }

  return {
    entry,
    isWriting,
    errorMessage,
    closeForm,
    async saveEntry(fields, changes) {
      if (isEntryInFuture(fields, clock.getCurrentTime())) setErrorMessage(getFailureText('entry_in_future'));
      else await writeAndClose(() => writeEntry(fields, changes ?? getChangedFields(initialEntry, fields)));
    },
    async deleteEntry() {
      if (entry)
        await writeAndClose(async () => showDeletedToast(entry.type, await deleteEntry(scope, entry.id)));
    },
  };
}

function getChangedFields(entry: JournalEntry | undefined, fields: EntryFields): EntryChanges {
  const initialValues = new Map(Object.entries(entry ?? {}));
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues.get(name)),
    ),
  );
}
