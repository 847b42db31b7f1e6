import type { ZonedInstant } from '@food-journal/core';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file in any format that the platform can decode. */
  uri: string;
  /** When a library photo was taken; `null` for the camera and for a photo without that metadata. */
  captureTime: ZonedInstant | null;
}

export type PhotoPickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Deletes the temporary files of `photo`, which are full size and can hold its location. */
  releasePhoto(photo: PickedPhoto): void;
}
