import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { ANDROID_TAGS, IOS_TAGS } from '../../../../test/fixtures/pickerTags';
import { photos } from '../photos';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const IOS_ASSET = {
  type: 'image',
  uri: 'file:///var/mobile/Containers/Data/Application/A1/Library/Caches/ImagePicker/B2.heic',
  assetId: null,
  fileName: 'IMG_0412.heic',
  fileSize: 1_804_211,
  mimeType: 'image/heic',
  width: 3024,
  height: 4032,
  exif: IOS_TAGS,
};
const ANDROID_ASSET = {
  ...IOS_ASSET,
  uri: 'file:///data/user/0/au.banksia.survey/cache/ImagePicker/b2.jpeg',
  rotation: null,
  exif: ANDROID_TAGS,
};
const CANCELLED_RESULT = { canceled: true, assets: null };
const JPEG_OPTIONS = { maxEdge: 2048, quality: 0.8 };

/** Mocks the manipulator for an image of `uprightSize`. Returns the native objects it creates. */
function mockManipulator(uprightSize, saveError = undefined) {
  let size = uprightSize;
  const context = {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      const result = { uri: 'file:///cache/ImageManipulator/c3.jpg', ...size };
      const saveAsync = () => (saveError ? Promise.reject(saveError) : Promise.resolve(result));
      const image = { ...size, saveAsync: jest.fn(saveAsync), release: jest.fn() };
      nativeObjects.push(image);
      return image;
    },
  };
  const nativeObjects = [context];
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return nativeObjects;
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('converts the camera permission %j', async (response, expectedPermission) => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await photos.requestCameraPermission()).toBe(expectedPermission);
});

it.each([
  ['iOS', IOS_ASSET, IOS_TAGS],
  ['Android', ANDROID_ASSET, ANDROID_TAGS],
  ['untagged', { ...IOS_ASSET, exif: null }, {}],
])('returns the file and tags of an %s asset', async (_description, asset, exif) => {
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await photos.launchCamera()).toEqual([{ uri: asset.uri, exif }]);
});

describe('launchLibrary', () => {
  beforeEach(() => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELLED_RESULT);
  });

  it('returns no photos when the user cancels', async () => {
    expect(await photos.launchLibrary(3)).toEqual([]);
  });

  it.each([
    [1, false],
    [3, true],
  ])('asks for at most %i unmodified photos', async (selectionLimit, allowsMultipleSelection) => {
    await photos.launchLibrary(selectionLimit);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ selectionLimit, allowsMultipleSelection, quality: 1, exif: true }),
    );
  });
});

it.each([
  [null, 0],
  [{ canceled: false, assets: [ANDROID_ASSET] }, 1],
])('claims the photos of pending result %#', async (result, photoCount) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

  expect(await photos.claimPendingPhotos()).toHaveLength(photoCount);
});

describe('encodeJpeg', () => {
  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [2048, 1000, 2048, 1000],
    [600, 400, 600, 400],
    [16_000, 2, 2048, 1],
  ])('saves %i × %i as %i × %i', async (sourceWidth, sourceHeight, width, height) => {
    mockManipulator({ width: sourceWidth, height: sourceHeight });

    expect(await photos.encodeJpeg(IOS_ASSET.uri, JPEG_OPTIONS)).toMatchObject({ width, height });
  });

  it('requests JPEG output for a HEIC source', async () => {
    const nativeObjects = mockManipulator({ width: 600, height: 400 });

    await photos.encodeJpeg(IOS_ASSET.uri, JPEG_OPTIONS);

    const [, image] = nativeObjects;
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases the context and both bitmaps when saving fails', async () => {
    const nativeObjects = mockManipulator({ width: 4032, height: 3024 }, new Error('ENOSPC'));

    await expect(photos.encodeJpeg(IOS_ASSET.uri, JPEG_OPTIONS)).rejects.toThrow('ENOSPC');

    expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });
});
