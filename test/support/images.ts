import sharp from 'sharp';

/** Returns a grey JPEG that has `exifTags`. */
export function createTestImage(
  exifTags: Record<string, string>,
  { width = 8, height = 8, orientation = 1 } = {},
) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .withMetadata({ orientation })
    .withExif({ IFD2: exifTags })
    .jpeg()
    .toBuffer();
}
