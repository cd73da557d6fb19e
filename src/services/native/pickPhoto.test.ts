import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { listAllFileNames, writeCacheFile } from '../../../dev/testing/native/fakeFileSystem';
import { CameraDeniedError } from '../files';
import { pickPhoto } from './pickPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => ({ PERMISSIONS: { IOS: {} }, request: jest.fn() }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
});

/** Makes the library return a HEIC photo of that size, and returns its manipulation context. */
async function addLibraryPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: await writeCacheFile('encoded', format) });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    resize: jest.fn(),
    release() {},
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: await writeCacheFile('original.jpg', 'HEIC content') }] });
  return context;
}

it('returns the re-encoded JPEG', async () => {
  await addLibraryPhoto(800, 600);

  expect(await pickPhoto('library')).toMatchObject({
    name: expect.stringMatching(/\.jpg$/),
    mimeType: 'image/jpeg',
    byteCount: 'jpeg'.length,
  });
});

it('removes the copy that the picker made', async () => {
  await addLibraryPhoto(800, 600);

  const photo = await pickPhoto('library');

  expect(await listAllFileNames()).toEqual([photo.name]);
});

it('reduces a 24-megapixel photo to 6', async () => {
  const context = await addLibraryPhoto(4000, 6000);

  await pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith({ width: 2000 });
});

it('keeps the resolution of a long screenshot', async () => {
  const context = await addLibraryPhoto(1080, 5200);

  await pickPhoto('library');

  expect(context.resize).not.toHaveBeenCalled();
});

it('returns null when the user cancels', async () => {
  expect(await pickPhoto('camera')).toBeNull();
});

it('rejects with a CameraDeniedError on a device without a camera', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(pickPhoto('camera')).rejects.toThrow(CameraDeniedError);
});

it('rejects with a CameraDeniedError when iOS blocks the camera', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  await expect(pickPhoto('camera')).rejects.toThrow(CameraDeniedError);
});

it('opens the camera without a permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(request).mockResolvedValue('unavailable');

  await expect(pickPhoto('camera')).resolves.toBeNull();
});
