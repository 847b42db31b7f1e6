import { encodePhoto } from '@food-journal/mobile/adapters/encode-photo.ts';
import type { PhotoFiles } from '@food-journal/mobile/dependencies/photo-files.ts';

interface LoadedPhoto {
  blob: Blob;
  uri: string;
}

/** Keeps photos in the Cache API, which survives a reload, and in memory for the synchronous `getPhotoUri`. */
export async function loadPhotoFiles(): Promise<PhotoFiles> {
  const cache = await caches.open('photos');
  const photosByFileName = new Map<string, LoadedPhoto>();

  function loadPhoto(fileName: string, blob: Blob): void {
    photosByFileName.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writePhoto(fileName: string, blob: Blob): Promise<void> {
    await cache.put(`/${fileName}`, new Response(blob));
    loadPhoto(fileName, blob);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) loadPhoto(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    async importPhoto(sourceUri, fileName) {
      const response = await fetch(await encodePhoto(sourceUri));
      await writePhoto(fileName, await response.blob());
    },
    async copyPhoto(sourceFileName, fileName) {
      const photo = photosByFileName.get(sourceFileName);
      if (!photo) throw new Error(`sourceFileName ${sourceFileName} does not exist`);
      await writePhoto(fileName, photo.blob);
    },
    async readPhoto(fileName) {
      const photo = photosByFileName.get(fileName);
      return photo ? new Uint8Array(await photo.blob.arrayBuffer()) : null;
    },
    async deletePhoto(fileName) {
      await cache.delete(`/${fileName}`);
      photosByFileName.delete(fileName);
    },
    getPhotoUri: (fileName) => photosByFileName.get(fileName)?.uri ?? '',
  };
}
