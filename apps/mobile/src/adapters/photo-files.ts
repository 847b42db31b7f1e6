import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../dependencies/photo-files.ts';
import { encodePhoto } from './encode-photo.ts';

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
    getPhotoUri: (fileName) => getFile(fileName).uri,
  };
}
