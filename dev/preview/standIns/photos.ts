import { parse } from 'exifr/dist/lite.esm.js';

import type { ExifTags } from '../../../src/core/photos/photoMetadata';
import { photos as nativePhotos } from '../../../src/platform/native/photos';
import type { PhotoAdapters, PickedPhoto } from '../../../src/platform/photos';
import { readBlob } from './blobStore';
import { fileSystem } from './fileSystem';

interface ParsedTags extends ExifTags {
  latitude?: number;
  longitude?: number;
}

/** Returns the file's tags as the iOS picker does: flat, with unsigned decimal coordinates. */
async function readExifTags(uri: string): Promise<ExifTags> {
  const content = await (await readBlob(uri)).arrayBuffer();
  // exifr's result is untyped, and it rejects a format such as PNG, for which a phone has no tags.
  const parsedTags = (await parse(content, { reviveValues: false }).catch(() => undefined)) as
    ParsedTags | undefined;
  const { latitude = NaN, longitude = NaN, ...tags } = parsedTags ?? {};
  return { ...tags, GPSLatitude: Math.abs(latitude), GPSLongitude: Math.abs(longitude) };
}

/** Copies a photo into the cache directory and adds its tags, as a phone's picker does. */
async function exportPhoto({ uri }: PickedPhoto): Promise<PickedPhoto> {
  const copyUri = fileSystem.getCacheUri(`ImagePicker/${crypto.randomUUID()}`);
  await fileSystem.copyFile(uri, copyUri);
  return { uri: copyUri, exif: await readExifTags(uri) };
}

/** In a browser both pickers are file dialogs, which return temporary URIs and no EXIF. */
export const photos: PhotoAdapters = {
  ...nativePhotos,
  requestCameraPermission: async () =>
    localStorage.getItem('hasCameraPermission') === 'false' ? 'blocked' : 'granted',
  launchCamera: async () => Promise.all((await nativePhotos.launchCamera()).map(exportPhoto)),
  launchLibrary: async (maxCount) =>
    Promise.all((await nativePhotos.launchLibrary(maxCount)).map(exportPhoto)),
};
