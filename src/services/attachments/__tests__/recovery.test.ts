import { setImmediate as flushPromises } from 'node:timers/promises';

import { range } from 'es-toolkit/math/range';

import { SITE_LOCATION } from '../../../../test/fakeAdapters/fakeLocation';
import { createJpeg } from '../../../../test/fixtures/images';
import { FieldDriver } from '../../../../test/support/attachmentField';
import { getSqlConnection } from '../../../../test/support/testContext';

const HOUR_MS = 3_600_000;
const OPERATION_COUNT = 20;
const NEXT_SITE = { lat: -35.8, lon: 150.2, accuracyM: 3 };

let driver: FieldDriver;

beforeEach(async () => {
  // A terminated process never clears its GPS timers.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  driver = await FieldDriver.createDriver();
});

afterEach(() => jest.useRealTimers());

/** Terminates the app after `operationCount` statements and file changes. Returns their log. */
function terminateAfterOperations(operationCount: number): string[] {
  const { fileSystem } = driver.phone;
  const operationLog = [];
  const operations = [
    [getSqlConnection(driver.context), 'executeQuery'],
    ...['moveFile', 'writeBytes', 'deleteFile'].map((methodName) => [fileSystem, methodName]),
  ];
  for (const [adapter, methodName] of operations) {
    const runOperation = adapter[methodName].bind(adapter);
    adapter[methodName] = (...parameters) => {
      const result = runOperation(...parameters);
      if (operationLog.push(methodName) === operationCount) {
        driver.phone.terminateProcess();
      }
      return result;
    };
  }
  return operationLog;
}

/** Resolves while the camera is open. */
function openCamera(): Promise<void> {
  const launch = driver.phone.photos.waitForLaunch();
  driver.phone.photos.selectPhoto(createJpeg());
  void driver.openPicker('camera');
  return launch;
}

describe('a termination after the camera returns', () => {
  it.each(range(1, OPERATION_COUNT + 1))('after operation %i loses nothing', async (count) => {
    await openCamera();
    terminateAfterOperations(count);
    await flushPromises();

    await driver.restartApp();

    const { attachments } = await driver.readState();
    expect(attachments).toHaveLength(1);
    expect(driver.readStoredFile(attachments[0].localPath)).toHaveLength(attachments[0].bytes);
  });

  it('is tested after every operation, starting with the move of the original', async () => {
    await openCamera();
    const operationLog = terminateAfterOperations(Infinity);

    await flushPromises();

    expect(operationLog).toHaveLength(OPERATION_COUNT);
    expect(operationLog[0]).toBe('moveFile');
  });
});

describe('when Android destroys the activity while the camera is open', () => {
  beforeEach(async () => {
    driver.context.appServices.locationService.watchLocation();
    await flushPromises();
    driver.phone.photos.isActivityDestroyed = true;
    await openCamera();
  });

  it('adds the photo to its field after a restart', async () => {
    await driver.restartApp();

    expect((await driver.readState()).attachments).toMatchObject([driver.field]);
  });

  it('adds the photo on return to the foreground if the process survived', async () => {
    driver.phone.lifecycle.setForeground(true);
    await flushPromises();
    driver.phone.location.reportPosition(SITE_LOCATION);

    expect((await driver.readState()).attachments).toMatchObject([driver.field]);
  });

  it('uses the position where the camera opened, not that of a later restart', async () => {
    driver.phone.clock.advanceTime(HOUR_MS);
    driver.phone.location.reportPosition(NEXT_SITE);

    await driver.restartApp();

    expect((await driver.readState()).attachments).toMatchObject([SITE_LOCATION]);
  });

  it('does not claim the result of a picker that another account opened later', async () => {
    await driver.phone.deviceStorage.setItem('lastCaptureRequestId', 'other-request');

    await driver.restartApp();

    expect((await driver.readState()).attachments).toEqual([]);
  });
});

describe('when the app is terminated while it decodes a photo', () => {
  let encodeJpeg: jest.SpyInstance;

  beforeEach(async () => {
    const { photos } = driver.phone;
    encodeJpeg = jest.spyOn(photos, 'encodeJpeg').mockReturnValue(new Promise(() => undefined));
    [16, 32, 48].forEach((width) => photos.selectPhoto(createJpeg({ width })));
    await driver.openPicker('library');
    await flushPromises();
  });

  it('has already moved every original out of the cache', () => {
    expect(driver.listFileUris()).toEqual(Array(3).fill(expect.stringContaining('/documents/')));
  });

  it('has started no other photo', () => {
    expect(encodeJpeg).toHaveBeenCalledTimes(1);
  });

  it('processes the waiting photos in order after a restart', async () => {
    encodeJpeg.mockRestore();

    await driver.restartApp();

    const { attachments } = await driver.readState();
    expect(attachments.map(({ width }) => width)).toEqual([16, 32, 48]);
  });

  it('marks the photo as failed after three terminations', async () => {
    await driver.restartApp().then(flushPromises);
    await driver.restartApp().then(flushPromises);
    encodeJpeg.mockRestore();

    await driver.restartApp();

    expect(await driver.readState()).toMatchObject({
      attachments: [{ width: 32 }, { width: 48 }],
      failedPhotos: [{ errorCode: 'photo_not_saved' }],
    });
  });
});
