import { readFile } from 'node:fs/promises';
import type { PhotoFiles } from '@food-journal/mobile/dependencies/photo-files.ts';

/** `importPhoto` takes the path of a JPEG and stores its bytes unchanged. */
export function createMemoryPhotoFiles(): PhotoFiles {
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    async importPhoto(sourceUri, fileName) {
      photos.set(fileName, new Uint8Array(await readFile(sourceUri)));
    },
    async copyPhoto(sourceFileName, fileName) {
      const photo = photos.get(sourceFileName);
      if (!photo) throw new Error(`sourceFileName ${sourceFileName} does not exist`);
      photos.set(fileName, photo);
    },
    readPhoto: async (fileName) => photos.get(fileName) ?? null,
    deletePhoto: async (fileName) => void photos.delete(fileName),
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    listFileNames: () => [...photos.keys()],
  };
}
