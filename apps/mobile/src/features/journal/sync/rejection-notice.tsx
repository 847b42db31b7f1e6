import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { getFailureText } from '../../../api/error-text.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import type { Action } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { formatJournalTime } from '../describe-entry.ts';
import { STORAGE_ERROR_MESSAGE } from '../use-undo-toasts.ts';
import { describeMutation, getRejectedEntry, type RejectedMutation } from './rejected-mutations.ts';

interface RejectionNoticeProps {
  mutation: RejectedMutation;
  /** Opens the form in which the user can correct the mutation. */
  onEdit?: () => void;
  onDiscarded?: () => void;
}

export function RejectionNotice({ mutation, onEdit, onDiscarded }: RejectionNoticeProps) {
  const { outbox } = useAccount();
  const { dialogs } = useDependencies();
  const formatter = useFormatter();
  const [hasStorageError, setHasStorageError] = useState(false);

  async function discardMutation() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this change?',
      message: 'It’s only on this phone, so it can’t be brought back.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await outbox.discard(mutation.id);
    onDiscarded?.();
  }

  function handleStorageError() {
    setHasStorageError(true);
  }

  function getTitle(): string {
    const title = `${describeMutation(mutation)} wasn’t saved`;
    const entry = getRejectedEntry(mutation);
    if (entry === null) return title;
    // The time tells several entries of one type apart.
    return `${title}\n${formatter.formatDate(entry.localDate, 'shortDayMonth')}, ${formatJournalTime(entry, formatter)}`;
  }

  const actions: Action[] = [];
  if (onEdit) actions.push({ label: 'Edit', onPress: onEdit });
  if (mutation.name !== 'unreadableRecord') {
    actions.push({
      label: 'Try again',
      onPress: () => void outbox.resubmit(mutation).catch(handleStorageError),
    });
  }
  actions.push({ label: 'Discard', onPress: () => void discardMutation().catch(handleStorageError) });

  return (
    <Notice
      icon={CircleAlert}
      title={getTitle()}
      message={hasStorageError ? STORAGE_ERROR_MESSAGE : getFailureText(mutation.rejectionCode)}
      actions={actions}
    />
  );
}
