import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { PhotoImages } from '@food-journal/server/features/journal/photos/photo-storage.ts';
import { processPhoto } from '@food-journal/server/features/journal/photos/process-photo.ts';
import { DISHES } from './dishes.ts';

export const DEFAULT_DEMO_PHOTO_DIRECTORY = fileURLToPath(new URL('photos', import.meta.url));

/** The processed images of each dish, by `photoName`. */
export type DemoPhotos = Map<string, PhotoImages>;

/** A dish gets the JPEG in `directory` that has its name, otherwise any of them. */
export async function loadDemoPhotos(directory: string): Promise<DemoPhotos> {
  const fileNames = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name));
  const photos = DISHES.map(async ({ photoName }, dishIndex) => {
    const fileName =
      fileNames.find((name) => path.parse(name).name === photoName) ??
      fileNames[dishIndex % fileNames.length];
    if (fileName === undefined) throw new Error(`The demo photo directory ${directory} has no JPEG file`);
    return [photoName, await processPhoto(await readFile(path.join(directory, fileName)))] as const;
  });
  return new Map(await Promise.all(photos));
}
