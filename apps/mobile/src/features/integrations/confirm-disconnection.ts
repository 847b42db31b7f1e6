import type { Dialogs } from '../../dependencies/dialogs.ts';

interface IntegrationNames {
  sourceName: string;
  dataName: string;
}

/** Asks whether to disconnect, then whether to remove the imported data. Resolves to `null` on cancel. */
export async function confirmDisconnection(
  dialogs: Dialogs,
  { sourceName, dataName }: IntegrationNames,
): Promise<{ shouldRemoveData: boolean } | null> {
  const isConfirmed = await dialogs.requestConfirmation({
    title: `Disconnect ${sourceName}?`,
    message: `New ${dataName} will stop arriving in your journal.`,
    confirmLabel: 'Disconnect',
    cancelLabel: 'Cancel',
  });
  if (!isConfirmed) return null;
  return { shouldRemoveData: await confirmDataRemoval(dialogs, { sourceName, dataName }) };
}

export function confirmDataRemoval(
  dialogs: Dialogs,
  { sourceName, dataName }: IntegrationNames,
): Promise<boolean> {
  return dialogs.requestConfirmation({
    title: `Remove imported ${dataName}?`,
    message: `You can keep them in your journal or remove them. Nothing changes in ${sourceName}.`,
    confirmLabel: 'Remove',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
}
