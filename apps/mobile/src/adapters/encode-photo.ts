import { PHOTO_LONG_SIDE_PX } from '@food-journal/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

function getTargetSize({ width, height }: ImageRef): { width: number; height: number } {
  // `resize` also upscales, so the scale is capped at 1.
  const scale = Math.min(1, PHOTO_LONG_SIDE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Writes the image at `sourceUri` to a temporary, upright JPEG without metadata, and returns its URI. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo holds about 50 MB of native memory, which the garbage collector does not see.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Decoding applies the EXIF orientation, so these dimensions are the upright ones.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(getTargetSize(original)).renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
