import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getReducedSize } from '../../core/photos/imageSize';
import type { PhotoAdapters, PickedPhoto } from '../photos';
import { convertCameraPermission } from './cameraPermission';

// At any lower quality the picker decodes and compresses each photo before it returns.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  exif: true,
};

function convertResult({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));
}

export const photos: PhotoAdapters = {
  requestCameraPermission: async () =>
    convertCameraPermission(await ImagePicker.requestCameraPermissionsAsync()),

  launchCamera: async () => convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

  async launchLibrary(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return convertResult(result);
  },

  async claimPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`pending picker result has code=${result.code}: ${result.message}`);
    }
    return result ? convertResult(result) : [];
  },

  async encodeJpeg(sourceUri, { maxEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let uprightImage: ImageRef | undefined;
    let reducedImage: ImageRef | undefined;
    try {
      // Only the decoded image has dimensions with the EXIF orientation applied on both platforms.
      uprightImage = await context.renderAsync();
      const reducedSize = getReducedSize(uprightImage, maxEdge);
      if (reducedSize) {
        reducedImage = await context.resize(reducedSize).renderAsync();
      }
      const image = reducedImage ?? uprightImage;
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      reducedImage?.release();
      uprightImage?.release();
      context.release();
    }
  },
};
