import { getPhotoSize } from '@food-journal/mobile/adapters/get-photo-size.ts';
import type { PhotoFiles } from '@food-journal/mobile/dependencies/photo-files.ts';

interface LoadedPhoto {
  blob: Blob;
  uri: string;
}

async function encodePhoto(sourceUri: string): Promise<Blob> {
  const response = await fetch(sourceUri);
  const image = await createImageBitmap(await response.blob());
  const { width, height } = getPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('The browser has no 2D canvas context');

  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

/** Keeps photos in the Cache API, which persists across a reload, and in memory for the synchronous `getPhotoUri`. */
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
      await writePhoto(fileName, await encodePhoto(sourceUri));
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
    listFileNames: () => [...photosByFileName.keys()],
    getPhotoUri: (fileName) => photosByFileName.get(fileName)?.uri ?? '',
  };
}
