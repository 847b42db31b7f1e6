import type {
  PhotoPicker,
  PhotoPickResult,
  PickedPhoto,
} from '@food-journal/mobile/dependencies/photo-picker.ts';

export interface FakePhotoPicker extends PhotoPicker {
  /** The result of later picks; initially the photo at `photoPath`. */
  result: PhotoPickResult;
  releasedPhotos: PickedPhoto[];
}

export function createFakePhotoPicker(photoPath: string): FakePhotoPicker {
  const photoPicker: FakePhotoPicker = {
    result: { status: 'picked', photo: { uri: photoPath, captureTime: null } },
    releasedPhotos: [],
    pickPhoto: async () => photoPicker.result,
    releasePhoto: (photo) => void photoPicker.releasedPhotos.push(photo),
  };
  return photoPicker;
}
