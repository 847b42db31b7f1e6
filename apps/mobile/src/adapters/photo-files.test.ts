import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { createPhotoFiles } from './photo-files.ts';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/**
 * Makes the manipulator decode an image of `uprightSize`; the native one applies the EXIF orientation as it
 * decodes. A saved file contains its format and size as text. Returns the native objects that it creates.
 */
function stubDecodedImage(uprightSize: { width: number; height: number }) {
  let size = uprightSize;
  const context = {
    release: jest.fn(),
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    async renderAsync() {
      const image = { ...size, release: jest.fn(), saveAsync: saveImage };
      nativeObjects.push(image);
      return image;
    },
  };
  const nativeObjects = [context];

  async function saveImage({ format }) {
    const file = new File(Paths.cache, randomUUID());
    file.write(`${format} ${size.width}x${size.height}`);
    return { uri: file.uri };
  }

  jest.mocked(requireNativeModule).mockReturnValue({
    saveJpeg: async () => (await saveImage({ format: 'jpeg' })).uri,
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return nativeObjects;
}

async function readPhotoText(fileName: string): Promise<string> {
  return Buffer.from(await createPhotoFiles().readPhoto(fileName)).toString();
}

test.each([
  ['a 4032 × 3024 photo with orientation 6', { width: 3024, height: 4032 }, 'jpeg 960x1280'],
  ['a landscape photo', { width: 4032, height: 3024 }, 'jpeg 1280x960'],
  ['a photo below the size limit', { width: 640, height: 480 }, 'jpeg 640x480'],
])('stores %s at the expected size', async (_description, uprightSize, expectedText) => {
  stubDecodedImage(uprightSize);

  await createPhotoFiles().importPhoto('file:///tmp/source.jpg', 'sized.jpg');

  expect(await readPhotoText('sized.jpg')).toBe(expectedText);
});

test.each(['heic', 'png'])(
  're-encodes a .%s file as JPEG even when it needs no resizing',
  async (extension) => {
    stubDecodedImage({ width: 800, height: 600 });

    await createPhotoFiles().importPhoto(`file:///tmp/source.${extension}`, 'converted.jpg');

    expect(await readPhotoText('converted.jpg')).toBe('jpeg 800x600');
  },
);

test('encodes with the JpegEncoder module only on Android, where the default background is black', async () => {
  stubDecodedImage({ width: 800, height: 600 });
  jest.mocked(requireNativeModule).mockClear();

  await createPhotoFiles().importPhoto('file:///tmp/transparent.png', 'opaque.jpg');

  expect(jest.mocked(requireNativeModule).mock.calls).toEqual(
    Platform.OS === 'android' ? [['JpegEncoder']] : [],
  );
});

test('releases every native object of an import', async () => {
  const nativeObjects = stubDecodedImage({ width: 4032, height: 3024 });

  await createPhotoFiles().importPhoto('file:///tmp/source.jpg', 'released.jpg');

  expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('addresses a photo in the document directory', () => {
  expect(createPhotoFiles().getPhotoUri('meal.jpg')).toBe(`${Paths.document.uri}photos/meal.jpg`);
});

test('keeps a copy when its source is deleted', async () => {
  const photoFiles = createPhotoFiles();
  stubDecodedImage({ width: 800, height: 600 });
  await photoFiles.importPhoto('file:///tmp/source.jpg', 'original.jpg');

  await photoFiles.copyPhoto('original.jpg', 'copy.jpg');
  await photoFiles.deletePhoto('original.jpg');

  expect(await readPhotoText('copy.jpg')).toBe('jpeg 800x600');
});

test('lists the name of a stored photo', async () => {
  stubDecodedImage({ width: 800, height: 600 });

  await createPhotoFiles().importPhoto('file:///tmp/source.jpg', 'listed.jpg');

  expect(createPhotoFiles().listFileNames()).toContain('listed.jpg');
});

test('reads a missing photo as null', async () => {
  expect(await createPhotoFiles().readPhoto('missing.jpg')).toBeNull();
});

test('ignores the deletion of a missing photo', async () => {
  await expect(createPhotoFiles().deletePhoto('missing.jpg')).resolves.toBeUndefined();
});
