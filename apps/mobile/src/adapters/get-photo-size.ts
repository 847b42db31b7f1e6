import { PHOTO_LONG_SIDE_PX } from '@food-journal/core';

interface Size {
  width: number;
  height: number;
}

/** Returns the size at which an upright image is stored: at most `PHOTO_LONG_SIDE_PX`, and never upscaled. */
export function getPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_SIDE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
