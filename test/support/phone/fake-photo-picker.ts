import type { PhotoPicker, PhotoPickResult } from '@food-journal/mobile/dependencies/photo-picker.ts';

export interface FakePhotoPicker extends PhotoPicker {
  /** The result of later picks; initially the photo at `photoPath`. */
  result: PhotoPickResult;
}

export function createFakePhotoPicker(photoPath: string): FakePhotoPicker {
  const photoPicker: FakePhotoPicker = {
    result: { status: 'picked', photo: { uri: photoPath, captureTime: null } },
    pickPhoto: async () => photoPicker.result,
  };
  return photoPicker;
}
