import { readFileSync } from 'node:fs';

import { expect, type FileChooser, type Locator } from '@playwright/test';
import piexif from 'piexifjs';

import { insertExif, PDF_BYTES } from '../../test/fixtures/images';
import type { AppPage } from './appPage';

// The browser build of the image library resizes in JavaScript.
const PROCESSING_TIMEOUT_MS = 180_000;
const SCENE_COUNT = 6;

type Files = Parameters<FileChooser['setFiles']>[0];

export function createJpegFile(content: Uint8Array) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(content) };
}

/** Returns one of the demo scenes, with GPS tags in the south-east quadrant if `position` is set. */
export function createSceneFile(sceneIndex: number, position?: { lat: number; lon: number }) {
  const { GPSIFD, GPSHelper } = piexif;
  const sceneNumber = (sceneIndex % SCENE_COUNT) + 1;
  const scene = readFileSync(`server/dev/seed/scenes/site-scene-${sceneNumber}.jpg`);
  if (!position) {
    return createJpegFile(scene);
  }
  const GPS = {
    [GPSIFD.GPSLatitudeRef]: 'S',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(position.lat),
    [GPSIFD.GPSLongitudeRef]: 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(position.lon),
  };
  const Exif = { [piexif.ExifIFD.DateTimeOriginal]: '2027:01:08 11:04:00' };
  return createJpegFile(insertExif(scene, { GPS, Exif }));
}

export function getPhotoTiles(app: AppPage, fieldLabel: string): Locator {
  return app.getButton(new RegExp(`^Photo \\d+ of ${fieldLabel}`));
}

/** Presses a button that opens a picker, and selects `files` in it. */
export async function selectFiles(app: AppPage, buttonName: string, files: Files): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(files);
}

/** Adds `files` to a photo field, and waits until they are saved. */
export async function addPhotoFiles(
  app: AppPage,
  fieldLabel: string,
  files: Extract<Files, readonly unknown[]>,
  buttonLabel = 'From library',
): Promise<void> {
  const buttonName = `${buttonLabel} for ${fieldLabel}`;
  const tiles = getPhotoTiles(app, fieldLabel);
  await app.getButton(buttonName).waitFor();
  const expectedCount = (await tiles.count()) + files.length;
  await selectFiles(app, buttonName, files);
  await expect(tiles).toHaveCount(expectedCount, { timeout: PROCESSING_TIMEOUT_MS });
}

export async function takePhoto(app: AppPage, fieldLabel: string): Promise<void> {
  const sceneIndex = await getPhotoTiles(app, fieldLabel).count();
  await addPhotoFiles(app, fieldLabel, [createSceneFile(sceneIndex)], 'Take photo');
}

export function addLibraryPhotos(app: AppPage, fieldLabel: string, count: number): Promise<void> {
  const files = Array.from({ length: count }, (_, sceneIndex) => createSceneFile(sceneIndex));
  return addPhotoFiles(app, fieldLabel, files);
}

/** Attaches "Site plan.pdf", and waits until it is saved. */
export async function addPdfFile(app: AppPage, fieldLabel: string): Promise<void> {
  const buffer = Buffer.from(PDF_BYTES);
  const file = { name: 'Site plan.pdf', mimeType: 'application/pdf', buffer };
  await selectFiles(app, `Add file for ${fieldLabel}`, file);
  await app.getButton('Remove Site plan.pdf').waitFor();
}
