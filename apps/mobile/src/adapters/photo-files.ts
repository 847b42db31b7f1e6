import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { PhotoFiles } from '../dependencies/photo-files.ts';
import { getPhotoSize } from './get-photo-size.ts';
import { saveJpeg } from './save-jpeg.ts';

/** Writes the image at `sourceUri` to a temporary, upright JPEG without metadata, and returns its URI. */
async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo holds about 50 MB of native memory, which the garbage collector does not see.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Decoding applies the EXIF orientation, so these dimensions are the upright ones.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(getPhotoSize(original)).renderAsync();
    nativeObjects.push(resized);
    return await saveJpeg(resized);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export function createPhotoFiles(): PhotoFiles {
  // The system may purge the cache directory, and a photo can wait days for a connection.
  const directory = new Directory(Paths.document, 'photos');

  function getFile(fileName: string): File {
    return new File(directory, fileName);
  }

  return {
    async importPhoto(sourceUri, fileName) {
      const temporaryFile = new File(await encodePhoto(sourceUri));
      directory.create({ idempotent: true });
      await temporaryFile.move(getFile(fileName), { overwrite: true });
    },
    async copyPhoto(sourceFileName, fileName) {
      await getFile(sourceFileName).copy(getFile(fileName), { overwrite: true });
    },
    async readPhoto(fileName) {
      const file = getFile(fileName);
      return file.exists ? await file.bytes() : null;
    },
    async deletePhoto(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    listFileNames: () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    getPhotoUri: (fileName) => getFile(fileName).uri,
  };
}
