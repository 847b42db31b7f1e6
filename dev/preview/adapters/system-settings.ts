import { PREVIEW_STORAGE_KEYS } from '@food-journal/fakes/phone/preview-storage-keys.ts';
import { dialogs } from './dialogs.ts';

export async function openSystemSettings(): Promise<void> {
  const shouldAllowCamera = await dialogs.requestConfirmation({
    title: 'System settings',
    message: 'On a phone, this opens the settings for Food Journal.',
    confirmLabel: 'Allow camera',
    cancelLabel: 'Close',
  });
  if (shouldAllowCamera) localStorage.setItem(PREVIEW_STORAGE_KEYS.cameraPermission, 'granted');
}
