import { inviteCodes } from '../dev/accounts.json';
import { readExif } from '../test/fixtures/exifReader';
import {
  createJpeg,
  describePixels,
  ORIENTATIONS,
  UPRIGHT_QUADRANTS,
} from '../test/fixtures/images';
import {
  addLibraryPhotos,
  addPhotoFiles,
  createJpegFile,
  createSceneFile,
  getPhotoTiles,
  takePhoto,
} from './pages/photoField';
import { submitAndDownloadPhotos } from './pages/photoUpload';
import { WizardPage } from './pages/wizardPage';
import { expect, test } from './support/fixtures';

const FIELD = 'Main building';

test.beforeEach(async ({ app }) => {
  await app.registerWithInvite(inviteCodes.valid);
  await new WizardPage(app).fillRapidAssessment('52 Gully Road');
});

test('all eight orientations reach the server upright and within 2048 pixels', async ({ app }) => {
  const files = ORIENTATIONS.map((orientation) =>
    createJpegFile(createJpeg({ width: 2560, height: 80, orientation })),
  );
  await addPhotoFiles(app, FIELD, files);

  const photos = await submitAndDownloadPhotos(app);

  expect(photos.map(describePixels)).toEqual(
    ORIENTATIONS.map(() => ({ width: 2048, height: 64, quadrants: UPRIGHT_QUADRANTS })),
  );
});

test('camera and library photos reach the server with GPS in their EXIF', async ({ app }) => {
  await takePhoto(app, FIELD);
  await addPhotoFiles(app, FIELD, [createSceneFile(1, { lat: -36.5, lon: 149.25 })]);

  const photos = await submitAndDownloadPhotos(app);

  expect(await Promise.all(photos.map(readExif))).toMatchObject([
    { latitude: expect.closeTo(-35.71204, 5), longitude: expect.closeTo(150.17731, 5) },
    { latitude: -36.5, longitude: 149.25, DateTimeOriginal: '2027:01:08 11:04:00' },
  ]);
});

test.describe('the viewer', () => {
  test.beforeEach(async ({ app }) => {
    await addLibraryPhotos(app, FIELD, 2);
    await getPhotoTiles(app, FIELD).first().click();
    await app.page.getByRole('img', { name: 'Photo' }).first().waitFor();
  });

  test('moves to the next photo on a swipe', async ({ app, page }) => {
    await page.mouse.move(340, 300);
    await page.mouse.down();
    await page.mouse.move(40, 300, { steps: 12 });
    await page.mouse.up();

    await expect(app.getText('2 of 2')).toBeVisible();
  });

  test('zooms on a double tap', async ({ page }) => {
    const image = page.getByRole('img', { name: 'Photo' }).first();

    await page.mouse.dblclick(195, 300);

    await expect
      .poll(async () => (await image.boundingBox())?.width ?? 0)
      .toBeGreaterThan(2 * page.viewportSize().width);
  });
});
