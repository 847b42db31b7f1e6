import { readCaptureTime } from '@food-journal/mobile/adapters/read-capture-time.ts';
import type { PhotoPicker } from '@food-journal/mobile/dependencies/photo-picker.ts';
import { PREVIEW_STORAGE_KEYS } from '@food-journal/fakes/phone/preview-storage-keys.ts';
import { dialogs } from './dialogs.ts';

/** Asks once and remembers the answer, as iOS does. */
async function requestCameraPermission(): Promise<boolean> {
  const permission = localStorage.getItem(PREVIEW_STORAGE_KEYS.cameraPermission);
  if (permission !== null) return permission === 'granted';

  const isGranted = await dialogs.requestConfirmation({
    title: '“Food Journal” would like to access the camera',
    message: 'In this preview, a file chooser stands in for the camera.',
    confirmLabel: 'Allow',
    cancelLabel: 'Don’t allow',
  });
  localStorage.setItem(PREVIEW_STORAGE_KEYS.cameraPermission, isGranted ? 'granted' : 'denied');
  return isGranted;
}

function chooseFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraPermission())) return { status: 'permission_denied' };

    const file = await chooseFile();
    if (file === null) return { status: 'cancelled' };

    const captureTime = source === 'library' ? readCaptureTime(await file.arrayBuffer()) : null;
    return { status: 'picked', photo: { uri: URL.createObjectURL(file), captureTime } };
  },
  releasePhoto: ({ uri }) => URL.revokeObjectURL(uri),
};
