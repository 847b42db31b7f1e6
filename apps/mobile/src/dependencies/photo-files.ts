/**
 * Photos that await upload. A file is addressed by name, because iOS changes the absolute path of the
 * document directory when the app updates.
 */
export interface PhotoFiles {
  /** Stores the image at `sourceUri` as an upright JPEG of at most `PHOTO_LONG_SIDE_PX`. */
  importPhoto(sourceUri: string, fileName: string): Promise<void>;
  copyPhoto(sourceFileName: string, fileName: string): Promise<void>;
  /** Resolves to `null` when the file does not exist. */
  readPhoto(fileName: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Does nothing when the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
  /** The files of every account on this phone. */
  listFileNames(): string[];
  getPhotoUri(fileName: string): string;
}
