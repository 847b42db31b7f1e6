export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoImages = Record<PhotoVariant, Buffer>;

export interface PhotoKey {
  userId: string;
  mealId: string;
}

export interface PhotoStorage {
  /** Replaces each variant atomically, and resolves once the bytes are on disk. */
  writePhoto(key: PhotoKey, images: PhotoImages): Promise<void>;
  /** Resolves to `null` when the file does not exist. */
  readPhoto(key: PhotoKey, variant: PhotoVariant): Promise<Buffer | null>;
  /** Deletes every variant; a missing file is not an error. */
  deletePhoto(key: PhotoKey): Promise<void>;
  deleteUserPhotos(userId: string): Promise<void>;
  listUserIds(): Promise<string[]>;
  /** Deletes the user's files that belong to none of `mealIds` and were last modified before `modifiedBefore`. */
  deleteOtherFiles(userId: string, mealIds: string[], modifiedBefore: Date): Promise<void>;
}
