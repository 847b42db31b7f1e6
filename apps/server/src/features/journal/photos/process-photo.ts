import { MAX_PHOTO_PIXELS, PHOTO_LONG_SIDE_PX } from '@food-journal/core';
import sharp from 'sharp';
import { ApiError } from '../../../http/api-error.ts';
import type { PhotoImages } from './photo-storage.ts';

const THUMBNAIL_SIDE_PX = 320;
const JPEG_QUALITY = 82;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Decodes a JPEG and encodes each variant upright, in sRGB and without metadata. */
export async function processPhoto(jpeg: Buffer): Promise<PhotoImages> {
  // Checked first, so that no other of sharp's decoders ever sees an upload.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError(
      'unsupported_media_type',
      'body must be a JPEG image; convert HEIC, PNG and other formats first',
    );
  }
  const { width, height } = await sharp(jpeg, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `photo must be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels, not ${width} x ${height}`,
    );
  }

  const full = await sharp(jpeg, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_LONG_SIDE_PX, PHOTO_LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwInvalidPhoto);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'outside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { full, thumbnail };
}

function throwInvalidPhoto(cause: unknown): never {
  throw new ApiError('invalid_photo', 'body is a corrupt or truncated JPEG image', { cause });
}
