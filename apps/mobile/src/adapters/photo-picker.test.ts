import { createTestImage } from '@food-journal/test/support/images.ts';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photo-picker.ts';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///tmp/camera.jpg' }] });
});

describe('camera', () => {
  test('returns the photo without a capture time', async () => {
    expect(await photoPicker.pickPhoto('camera')).toEqual({
      status: 'picked',
      photo: { uri: 'file:///tmp/camera.jpg', captureTime: null },
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
    [{ errorCode: 'permission' }, 'permission_denied'],
  ])('maps the response %j to %s', async (response, expectedStatus) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: expectedStatus });
  });

  test('rejects with the message of any other error', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('Activity error');
  });

  test('needs the camera permission on iOS only', async () => {
    jest.mocked(request).mockResolvedValue('blocked');

    const { status } = await photoPicker.pickPhoto('camera');

    expect(status).toBe(Platform.select({ ios: 'permission_denied', android: 'picked' }));
  });
});

describe('library', () => {
  async function pickCaptureTime(image: Uint8Array) {
    const file = new File(Paths.cache, 'library-photo');
    file.write(new Uint8Array(image));
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: file.uri }] });
    return (await photoPicker.pickPhoto('library')).photo.captureTime;
  }

  test('reads the capture time with its UTC offset', async () => {
    const image = await createTestImage({
      DateTimeOriginal: '2027:01:14 12:40:00',
      OffsetTimeOriginal: '-03:30',
    });

    expect(await pickCaptureTime(image)).toEqual({
      occurredAt: '2027-01-14T16:10:00.000Z',
      utcOffsetMinutes: -210,
    });
  });

  test('reads a capture time without an offset in the device’s time zone', async () => {
    const image = await createTestImage({ DateTimeOriginal: '2027:01:14 12:40:00' });

    expect(await pickCaptureTime(image)).toEqual({
      occurredAt: '2027-01-14T12:40:00.000Z',
      utcOffsetMinutes: 0,
    });
  });

  test('ignores the zero date of a camera whose clock was never set', async () => {
    const image = await createTestImage({ DateTimeOriginal: '0000:00:00 00:00:00' });

    expect(await pickCaptureTime(image)).toBeNull();
  });

  test('has no capture time for a file without readable metadata', async () => {
    expect(await pickCaptureTime(Buffer.from('not an image'))).toBeNull();
  });

  test('has no capture time when the metadata points past the end of the file', async () => {
    expect(await pickCaptureTime(Buffer.from('Exif\0\0MM\0*\x7f\0\0\0'))).toBeNull();
  });

  test('asks for no permission', async () => {
    await pickCaptureTime(await createTestImage({}));

    expect(request).not.toHaveBeenCalled();
  });
});

describe('releasing a photo', () => {
  function writeFile(directory, name: string): File {
    const file = new File(directory, name);
    file.write('photo');
    return file;
  }

  test('deletes the picked file', () => {
    const pickedFile = writeFile(Paths.cache, 'rn_image_picker_lib_temp_1.jpg');

    photoPicker.releasePhoto({ uri: pickedFile.uri, captureTime: null });

    expect(pickedFile.exists).toBe(false);
  });

  test('deletes the second copy that the picker makes on Android', () => {
    const pickedFile = writeFile(Paths.cache, 'rn_image_picker_lib_temp_1.jpg');
    const secondCopy = writeFile(Paths.cache, 'rn_image_picker_lib_temp_2.jpg');

    photoPicker.releasePhoto({ uri: pickedFile.uri, captureTime: null });

    expect(secondCopy.exists).toBe(Platform.OS !== 'android');
  });

  test('keeps the other files of the cache directory', () => {
    const pickedFile = writeFile(Paths.cache, 'rn_image_picker_lib_temp_1.jpg');
    const otherFile = writeFile(Paths.cache, 'export.zip');

    photoPicker.releasePhoto({ uri: pickedFile.uri, captureTime: null });

    expect(otherFile.exists).toBe(true);
  });
});
