// General EXIF libraries add about 300 kB to each bundle, and the app needs two tags.

const EXIF_SIGNATURES = ['Exif\0\0II*\0', 'Exif\0\0MM\0*'];
const SIGNATURE_LENGTH = 10;
const TIFF_HEADER_OFFSET = 6;
const DIRECTORY_ENTRY_LENGTH = 12;

const EXIF_DIRECTORY_TAG = 0x8769;
const DATE_TIME_ORIGINAL = { tag: 0x9003, length: 'YYYY:MM:DD HH:mm:ss'.length };
const OFFSET_TIME_ORIGINAL = { tag: 0x9011, length: '+HH:mm'.length };

export interface ExifTimes {
  dateTimeOriginal?: string;
  offsetTimeOriginal?: string;
}

function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Returns the bytes from the TIFF header on. JPEG and HEIC embed it differently, but with the same signature. */
function findTiffData(image: Uint8Array): Uint8Array | null {
  const firstByte = 'E'.charCodeAt(0);
  for (let index = image.indexOf(firstByte); index !== -1; index = image.indexOf(firstByte, index + 1)) {
    const signature = readAscii(image, index, SIGNATURE_LENGTH);
    if (EXIF_SIGNATURES.includes(signature)) return image.subarray(index + TIFF_HEADER_OFFSET);
  }
  return null;
}

function readTimeTags(tiff: Uint8Array): ExifTimes {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.byteLength);
  const isLittleEndian = readAscii(tiff, 0, 2) === 'II';

  /** A directory is a 2-byte count, then entries of tag (2 bytes), type (2), count (4) and value offset (4). */
  function findValueOffset(directoryOffset: number, tag: number): number | undefined {
    const entryCount = view.getUint16(directoryOffset, isLittleEndian);
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
      const entryOffset = directoryOffset + 2 + entryIndex * DIRECTORY_ENTRY_LENGTH;
      if (view.getUint16(entryOffset, isLittleEndian) === tag)
        return view.getUint32(entryOffset + 8, isLittleEndian);
    }
    return undefined;
  }

  const exifDirectoryOffset = findValueOffset(view.getUint32(4, isLittleEndian), EXIF_DIRECTORY_TAG);
  if (exifDirectoryOffset === undefined) return {};

  const [dateTimeOriginal, offsetTimeOriginal] = [DATE_TIME_ORIGINAL, OFFSET_TIME_ORIGINAL].map(
    ({ tag, length }) => {
      const valueOffset = findValueOffset(exifDirectoryOffset, tag);
      return valueOffset === undefined ? undefined : readAscii(tiff, valueOffset, length);
    },
  );
  return { dateTimeOriginal, offsetTimeOriginal };
}

export function readExifTimes(image: Uint8Array): ExifTimes {
  const tiff = findTiffData(image);
  try {
    return tiff === null ? {} : readTimeTags(tiff);
  } catch (error) {
    // Damaged metadata has offsets past the end of the file; the image itself may still decode.
    if (error instanceof RangeError) return {};
    throw error;
  }
}
