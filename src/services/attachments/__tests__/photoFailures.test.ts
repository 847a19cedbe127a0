import { createJpeg } from '../../../../test/fixtures/images';
import { FieldDriver } from '../../../../test/support/attachmentField';
import { getSqlConnection } from '../../../../test/support/testContext';

const DISK_FULL_ERROR = new Error('write failed: ENOSPC (No space left on device)');

let driver: FieldDriver;

beforeEach(async () => {
  driver = await FieldDriver.createDriver({ minCount: 2, maxCount: 2 });
});

afterEach(() => jest.restoreAllMocks());

function selectMissingPhoto({ photos, fileSystem }) {
  fileSystem.files.delete(photos.selectPhoto(createJpeg()));
}

function selectPhotoOnFullDisk({ photos, fileSystem }) {
  photos.selectPhoto(createJpeg());
  jest.spyOn(fileSystem, 'writeBytes').mockRejectedValueOnce(DISK_FULL_ERROR);
}

async function addFailedPhoto() {
  selectPhotoOnFullDisk(driver.phone);
  await driver.openPicker('camera');
  return (await driver.readState()).failedPhotos[0];
}

/** Fails the statements that fire `event` as a full disk does, until the result is called. */
function failStatements(event: string) {
  const { sqlite } = getSqlConnection(driver.context);
  sqlite.exec(`CREATE TRIGGER disk_full BEFORE ${event}
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  return () => sqlite.exec('DROP TRIGGER disk_full');
}

describe.each([
  ['photo_missing', selectMissingPhoto],
  ['photo_empty', ({ photos }) => photos.selectPhoto(new Uint8Array())],
  ['photo_undecodable', ({ photos }) => photos.selectPhoto(new Uint8Array([1, 2, 3]))],
  ['storage_full', selectPhotoOnFullDisk],
])('a photo that fails with %s', (errorCode, selectFailingPhoto) => {
  beforeEach(async () => {
    selectFailingPhoto(driver.phone);
    driver.phone.photos.selectPhoto(createJpeg({ width: 32 }));
    await driver.openPicker('library');
    await driver.services.photoQueue.waitUntilIdle();
  });

  it('is reported with that code', async () => {
    expect((await driver.readState()).failedPhotos).toMatchObject([{ errorCode }]);
  });

  it('does not affect the next photo of its batch', async () => {
    expect((await driver.readState()).attachments).toMatchObject([{ width: 32 }]);
  });

  it('does not count towards minCount', async () => {
    await expect(driver.submitSurvey()).rejects.toMatchObject({ code: 'invalid_answer' });
  });
});

it('reports a truncated encoder output as a full disk', async () => {
  const { fileSystem, photos } = driver.phone;
  const uri = fileSystem.getCacheUri('truncated.jpg');
  fileSystem.files.set(uri, createJpeg().slice(0, 300));
  jest.spyOn(photos, 'encodeJpeg').mockResolvedValueOnce({ uri, width: 64, height: 48 });

  await driver.addPhoto();

  expect((await driver.readState()).failedPhotos).toMatchObject([{ errorCode: 'storage_full' }]);
});

it('adds a failed photo when it is retried after a restart', async () => {
  const photo = await addFailedPhoto();
  await driver.restartApp();

  await driver.services.photoQueue.retryPhoto(photo);

  expect(await driver.readState()).toMatchObject({
    attachments: [{ id: photo.id, locationSource: 'device' }],
    failedPhotos: [],
  });
});

it('does not exceed maxCount on a retry', async () => {
  const photo = await addFailedPhoto();
  await driver.addPhoto();
  await driver.addPhoto();

  await driver.services.photoQueue.retryPhoto(photo);

  expect((await driver.readState()).failedPhotos).toMatchObject([{ errorCode: 'field_full' }]);
});

it('deletes the original of a discarded photo', async () => {
  const photo = await addFailedPhoto();

  await driver.services.photoQueue.discardPhoto(photo.id);

  expect(driver.listFileUris()).toEqual([]);
});

it('repeats a move of the original that failed', async () => {
  jest.spyOn(driver.phone.fileSystem, 'moveFile').mockRejectedValueOnce(DISK_FULL_ERROR);

  expect(await driver.addPhoto('camera')).toMatchObject({ kind: 'photo' });
});

it('reports a failure that SQLite has no space to record', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  failStatements('UPDATE OF error_code ON queued_photos');

  expect(await addFailedPhoto()).toMatchObject({ errorCode: 'storage_full' });
});

it('recovers a camera photo that SQLite had no space to queue', async () => {
  const restoreSpace = failStatements('INSERT ON queued_photos');
  await expect(driver.addPhoto('camera')).rejects.toThrow();
  restoreSpace();

  await driver.restartApp();

  expect((await driver.readState()).attachments).toHaveLength(1);
});

it('refuses Submit while a photo is being processed', async () => {
  jest.spyOn(driver.phone.photos, 'encodeJpeg').mockReturnValue(new Promise(() => undefined));
  driver.phone.photos.selectPhoto(createJpeg());
  await driver.openPicker('library');

  await expect(driver.submitSurvey()).rejects.toMatchObject({ code: 'photos_processing' });
});

it('refuses Submit while a failed photo can be retried', async () => {
  driver = await FieldDriver.createDriver();
  await addFailedPhoto();

  await expect(driver.submitSurvey()).rejects.toMatchObject({ code: 'photo_not_saved' });
});

it('allows Submit after the failed photo is discarded', async () => {
  driver = await FieldDriver.createDriver();
  const photo = await addFailedPhoto();

  await driver.services.photoQueue.discardPhoto(photo.id);

  await expect(driver.submitSurvey()).resolves.toBeUndefined();
});
