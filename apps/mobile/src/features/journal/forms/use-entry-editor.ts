import { getJournalTime, isEntryInFuture, type EntryChanges } from '@food-journal/core';
import { useState } from 'react';
import { getFailureText } from '../../../api/error-text.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import type { JournalEntry } from '../data/apply-pending-mutations.ts';
import { createEntry, deleteEntry, updateEntry, type EntryFields } from '../data/entry-actions.ts';
import { useCurrentDate } from '../data/use-current-date.ts';
import { getWallClock } from '../entry-time.ts';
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
  saveEntry: (fields: EntryFields, changes?: EntryChanges) => void;
  deleteEntry: () => void;
  closeForm: () => void;
}

/** What every entry form does: saving, deleting with Undo, and asking before unsaved edits are lost. */
export function useEntryEditor(entry: JournalEntry | undefined, hasUnsavedEdits: boolean): EntryEditor {
  const scope = useAccount();
  const { clock, haptics } = useDependencies();
  const { showAddedToast, showDeletedToast } = useUndoToasts();
  const showToast = useShowToast();
  const { formatDate } = useFormatter();
  const currentDate = useCurrentDate();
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
    const { localDate } = getWallClock(getJournalTime(fields));
    // An entry on an earlier date is not necessarily on the day that the form closes to.
    const dateText = localDate === currentDate ? null : formatDate(localDate, 'shortWeekdayDayMonth');
    const { label } = ENTRY_APPEARANCES[fields.type];
    if (entry === undefined) {
      showAddedToast(
        dateText ? `${label} added to ${dateText}` : `${label} added`,
        await createEntry(scope, fields),
      );
      return;
    }
    // An update without changes still resubmits a rejected entry.
    if (Object.keys(changes).length > 0 || entry.syncStatus === 'rejected')
      await updateEntry(scope, entry, changes);
    haptics.playSuccess();
    if (dateText) showToast({ message: `${label} saved to ${dateText}` });
  }

  return {
    entry,
    isWriting,
    errorMessage,
    closeForm,
    saveEntry(fields, changes) {
      if (isEntryInFuture(fields, clock.getCurrentTime())) setErrorMessage(getFailureText('entry_in_future'));
      else void writeAndClose(() => writeEntry(fields, changes ?? getChangedFields(initialEntry, fields)));
    },
    deleteEntry() {
      if (entry)
        void writeAndClose(async () => showDeletedToast(entry.type, await deleteEntry(scope, entry.id)));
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
