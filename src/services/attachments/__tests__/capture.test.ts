import { hash } from 'node:crypto';

import { format } from 'date-fns/format';

import { SITE_LOCATION } from '../../../../test/fakeAdapters/fakeLocation';
import { readExif } from '../../../../test/fixtures/exifReader';
import { createJpeg, describePixels } from '../../../../test/fixtures/images';
import {
  ANDROID_REDACTED_TAGS,
  ANDROID_TAGS,
  IOS_TAGS,
} from '../../../../test/fixtures/pickerTags';
import { FieldDriver } from '../../../../test/support/attachmentField';

const HOUR_MS = 3_600_000;
const NEXT_SITE = { lat: -35.8, lon: 150.2, accuracyM: 3 };
const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

let driver: FieldDriver;

beforeEach(async () => {
  driver = await FieldDriver.createDriver({ maxCount: 3 });
});

function selectPhotos(widths: number[]) {
  widths.forEach((width) => driver.phone.photos.selectPhoto(createJpeg({ width })));
}

describe('the stored photo', () => {
  it.each([
    ['iOS', IOS_TAGS],
    ['Android', ANDROID_TAGS],
  ])('holds the GPS and time of an %s picker result in its own EXIF', async (_platform, tags) => {
    const photo = await driver.addPhoto('library', tags);

    expect(await readExif(driver.readStoredFile(photo.localPath))).toMatchObject({
      latitude: expect.closeTo(-35.71204, 5),
      longitude: expect.closeTo(150.17731, 5),
      DateTimeOriginal: '2027:01:08 11:04:09',
      Orientation: 1,
    });
  });

  it('is the JPEG output of the encoder when the original is a PNG', async () => {
    const { fileSystem, photos } = driver.phone;
    const size = { width: 32, height: 16 };
    const uri = fileSystem.getCacheUri('encoded.jpg');
    fileSystem.files.set(uri, createJpeg(size));
    jest.spyOn(photos, 'encodeJpeg').mockResolvedValueOnce({ uri, ...size });

    const photo = await driver.addPhoto('library', {}, PNG_SIGNATURE);

    expect(photo.mime).toBe('image/jpeg');
    expect(describePixels(driver.readStoredFile(photo.localPath))).toMatchObject(size);
  });

  it('has the size and hash of its final bytes', async () => {
    const photo = await driver.addPhoto('library', IOS_TAGS);

    const content = driver.readStoredFile(photo.localPath);
    expect(photo).toMatchObject({ bytes: content.length, sha256: hash('sha256', content) });
  });

  it('has a long edge of at most 2048 pixels', async () => {
    const photo = await driver.addPhoto('library', {}, createJpeg({ width: 4096, height: 16 }));

    expect(photo).toMatchObject({ width: 2048, height: 8 });
  });

  it('is not upscaled', async () => {
    const photo = await driver.addPhoto('library', {}, createJpeg({ width: 64, height: 48 }));

    expect(photo).toMatchObject({ width: 64, height: 48 });
  });

  it('is, with its thumbnail, all that processing leaves on disk', async () => {
    const { localPath, thumbnailPath } = await driver.addPhoto();

    const { getDocumentUri } = driver.phone.fileSystem;
    expect(driver.listFileUris()).toEqual([localPath, thumbnailPath].map(getDocumentUri));
  });

  it('reaches the server unchanged', async () => {
    const photo = await driver.addPhoto('camera');

    await driver.syncSurvey();

    const { attachmentFiles } = driver.context.fakeServer.state;
    expect(attachmentFiles.get(photo.id)).toEqual(driver.readStoredFile(photo.localPath));
  });
});

describe('a camera photo', () => {
  it('gets the fix and its accuracy when it has no GPS', async () => {
    expect(await driver.addPhoto('camera', ANDROID_REDACTED_TAGS)).toMatchObject({
      ...SITE_LOCATION,
      source: 'camera',
      locationSource: 'device',
    });
  });

  it('keeps its own GPS', async () => {
    expect(await driver.addPhoto('camera', ANDROID_TAGS)).toMatchObject({
      lat: -35.71204,
      locationSource: 'exif',
    });
  });

  it('gets the time of the phone when it has none', async () => {
    const now = new Date('2027-02-01T03:04:05Z');
    jest.spyOn(driver.phone.clock, 'getCurrentTime').mockReturnValue(now);

    const photo = await driver.addPhoto('camera');

    expect(new Date(photo.takenAt)).toEqual(now);
  });

  it('is saved without a position when location is blocked', async () => {
    driver.phone.location.permission = 'blocked';

    expect(await driver.addPhoto('camera')).toMatchObject({ lat: null, locationSource: null });
  });

  it('does not get the position of a later site where it is confirmed', async () => {
    const { photos, clock, location } = driver.phone;
    const DateTimeOriginal = format(clock.getCurrentTime(), 'yyyy:MM:dd HH:mm:ss');
    const travel = photos.waitForLaunch().then(() => {
      clock.advanceTime(HOUR_MS);
      location.reportPosition(NEXT_SITE);
    });

    const [photo] = await Promise.all([driver.addPhoto('camera', { DateTimeOriginal }), travel]);

    expect(photo).toMatchObject({ lat: null, lon: null });
  });

  it.each(['denied', 'blocked'])('is refused when the permission is %s', async (permission) => {
    driver.phone.photos.cameraPermission = permission;

    await expect(driver.openPicker('camera')).rejects.toMatchObject({
      code: `camera_permission_${permission}`,
    });
  });

  it('is refused before the camera opens when the disk is nearly full', async () => {
    driver.phone.fileSystem.availableBytes = 1_000_000;

    await expect(driver.openPicker('camera')).rejects.toMatchObject({ code: 'storage_full' });
  });
});

describe('a library selection', () => {
  it('never gets the current position or time', async () => {
    const stopWatching = driver.context.appServices.locationService.watchLocation();

    const photo = await driver.addPhoto('library').finally(stopWatching);

    expect(photo).toMatchObject({ source: 'library', lat: null, lon: null, takenAt: null });
  });

  it('keeps its order', async () => {
    selectPhotos([16, 32, 48]);

    await driver.openPicker('library');

    const { attachments } = await driver.readState();
    expect(attachments.map(({ width }) => width)).toEqual([16, 32, 48]);
  });

  it('is truncated to the remaining count', async () => {
    await driver.addPhoto();
    selectPhotos([16, 32, 48]);

    expect(await driver.openPicker('library')).toEqual({ queuedCount: 2, excessCount: 1 });
  });

  it('is refused while queued photos fill the field', async () => {
    jest.spyOn(driver.phone.photos, 'encodeJpeg').mockReturnValue(new Promise(() => undefined));
    selectPhotos([16, 32, 48]);
    await driver.openPicker('library');

    await expect(driver.openPicker('library')).rejects.toMatchObject({ code: 'field_full' });
  });

  it('adds nothing when it is cancelled', async () => {
    await driver.openPicker('library');

    expect(await driver.readState()).toMatchObject({ attachments: [], failedPhotos: [] });
  });
});

it.each([
  ['camera', 'launchCamera'],
  ['library', 'launchLibrary'],
])('reports a failure of the %s picker', async (source, methodName) => {
  jest.spyOn(driver.phone.photos, methodName).mockRejectedValue(new Error('native failure'));

  await expect(driver.openPicker(source)).rejects.toMatchObject({ code: `${source}_unavailable` });
});
