import { format } from 'date-fns';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import { UserError } from '../../domain/UserError';
import { CameraDeniedError, type Pickers } from '../files';
import { removePath, toFilePath } from './directories';
import { moveToTemporaryFile } from './temporaryFiles';

/** A letter page at 250 dpi, which OCR reads well. A limit on the area keeps a long screenshot legible. */
const MAX_PIXEL_COUNT = 6_000_000;
const JPEG_QUALITY = 0.8;

export const pickPhoto: Pickers['pickPhoto'] = async source => {
  const { didCancel, assets } = await (source === 'camera'
    ? takePhoto()
    : launchImageLibrary({ mediaType: 'photo' }));
  if (didCancel) {
    return null;
  }
  const originalUri = assets?.[0]?.uri;
  if (!originalUri) {
    throw new UserError('That photo couldn’t be opened. Try again, or choose another.');
  }
  try {
    const name = `Photo ${format(Date.now(), 'yyyy-MM-dd HH.mm.ss')}.jpg`;
    return await moveToTemporaryFile({ uri: await encodeJpeg(originalUri), name, mimeType: 'image/jpeg' });
  } finally {
    await removePath(toFilePath(originalUri));
  }
};

/** Android's camera app needs no permission. On iOS, launchCamera does not check it and shows a black picture. */
async function takePhoto(): Promise<ImagePickerResponse> {
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== 'granted') {
    throw new CameraDeniedError('The camera permission is not granted');
  }
  const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
  if (response.errorCode === 'camera_unavailable') {
    throw new CameraDeniedError('The device has no camera');
  }
  return response;
}

/** Returns the URI of an upright JPEG without EXIF data. A picked file can be HEIC, whatever its name says. */
async function encodeJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (original.width * original.height));
  if (scale < 1) {
    context.resize({ width: Math.floor(original.width * scale) });
  }
  const output = await context.renderAsync();
  const jpeg = await output.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, output].forEach(nativeObject => nativeObject.release());
  return jpeg.uri;
}
