import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '../dependencies/photo-picker.ts';
import { readCaptureTime } from './read-capture-time.ts';

const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

function parseResponse({ didCancel, errorCode, errorMessage, assets }: ImagePickerResponse): PhotoPickResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'permission_denied' };
  if (errorCode === 'camera_unavailable') return { status: 'camera_unavailable' };

  const uri = assets?.[0]?.uri;
  if (uri === undefined) throw new Error(`The image picker returned no file: ${errorMessage ?? 'no error'}`);
  return { status: 'picked', photo: { uri, captureTime: null } };
}

async function takePhoto(): Promise<PhotoPickResult> {
  // On iOS the picker does not check the permission and would show a black viewfinder. Android opens the
  // system camera app, which needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: 'camera_unavailable' };
    if (permission !== RESULTS.GRANTED) return { status: 'permission_denied' };
  }
  return parseResponse(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }));
}

async function choosePhoto(): Promise<PhotoPickResult> {
  // 'current' returns the original file with its EXIF data. The picker's own timestamp (`includeExtra`)
  // would require access to the whole photo library on iOS.
  const result = parseResponse(
    await launchImageLibrary({ mediaType: 'photo', assetRepresentationMode: 'current' }),
  );
  if (result.status !== 'picked') return result;

  const { uri } = result.photo;
  const captureTime = readCaptureTime(await new File(uri).arrayBuffer());
  return { status: 'picked', photo: { uri, captureTime } };
}

function releasePhoto({ uri }: PickedPhoto): void {
  // On Android the picker makes a second copy of a library photo and does not return its URI. With an old
  // gallery app, `uri` can also be the user's own file.
  const temporaryFiles =
    Platform.OS === 'android'
      ? Paths.cache.list().filter(({ name }) => name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX))
      : [new File(uri)];
  for (const file of temporaryFiles) file.delete();
}

export const photoPicker: PhotoPicker = {
  pickPhoto: (source) => (source === 'camera' ? takePhoto() : choosePhoto()),
  releasePhoto,
};
