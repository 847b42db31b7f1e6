import { requireNativeModule } from 'expo';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

const JPEG_QUALITY_PERCENT = 80;

/** Implemented in `modules/jpeg-encoder`. */
interface JpegEncoderModule {
  saveJpeg(image: ImageRef, qualityPercent: number): Promise<string>;
}

/** Writes `image` to a temporary JPEG in which transparent pixels are white, and returns its URI. */
export async function saveJpeg(image: ImageRef): Promise<string> {
  // The manipulator cannot set a background. The default is white on iOS and black on Android.
  if (Platform.OS === 'android') {
    return requireNativeModule<JpegEncoderModule>('JpegEncoder').saveJpeg(image, JPEG_QUALITY_PERCENT);
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY_PERCENT / 100 });
  return uri;
}
