import { PDF_BYTES } from '../../../../test/fixtures/images';
import { FieldDriver } from '../../../../test/support/attachmentField';

let driver: FieldDriver;
let photo;

beforeEach(async () => {
  driver = await FieldDriver.createDriver();
  photo = await driver.addPhoto();
});

it('breaks the used space down by category', async () => {
  const { fileSystem, documentPicker } = driver.phone;
  const layerUri = fileSystem.getDocumentUri(`users/${driver.context.user.id}/layers/roads`);
  await fileSystem.writeBytes(layerUri, new Uint8Array(500));
  documentPicker.selectDocument('Plan.pdf', 'application/pdf', PDF_BYTES);
  await driver.services.attachmentEditor.addFiles(driver.field);

  const { bytesByCategory } = await driver.services.storageService.getStorageUsage();

  expect(bytesByCategory).toMatchObject({
    photos: photo.bytes + driver.readStoredFile(photo.thumbnailPath).length,
    files: PDF_BYTES.length,
    layers: 500,
  });
  expect(bytesByCategory.surveys).toBeGreaterThan(0);
});

describe('freeUpSpace', () => {
  it('deletes a confirmed photo and keeps its thumbnail', async () => {
    await driver.syncSurvey();

    await driver.services.storageService.freeUpSpace();

    expect(driver.listFileUris()).toEqual([expect.stringContaining(photo.thumbnailPath)]);
  });

  it('frees exactly reclaimableBytes', async () => {
    await driver.syncSurvey();
    const { reclaimableBytes } = await driver.services.storageService.getStorageUsage();

    const freedBytes = await driver.services.storageService.freeUpSpace();

    expect([reclaimableBytes, freedBytes]).toEqual([photo.bytes, photo.bytes]);
  });

  it('leaves the photo available from the server', async () => {
    const content = driver.readStoredFile(photo.localPath);
    await driver.syncSurvey();
    await driver.services.storageService.freeUpSpace();

    const { attachments } = await driver.readState();
    const uri = await driver.services.attachmentFiles.resolveUri(attachments[0], 'full');

    expect(driver.phone.fileSystem.files.get(uri)).toEqual(content);
  });

  it('keeps the photos of a draft', async () => {
    expect(await driver.services.storageService.freeUpSpace()).toBe(0);
  });

  it('keeps the photos of a survey that is partly uploaded', async () => {
    await driver.addPhoto();
    driver.context.fakeServer.failNextRequest({ status: 503, route: /attachments/ });
    await driver.syncSurvey();

    expect(await driver.services.storageService.freeUpSpace()).toBe(0);
  });
});

describe('a launch', () => {
  it('keeps every referenced file', async () => {
    const uris = driver.listFileUris();

    await driver.restartApp();

    expect(driver.listFileUris()).toEqual(uris);
  });

  it('deletes the files of a removed photo', async () => {
    await driver.services.attachmentEditor.removeAttachment(photo);

    await driver.restartApp();

    expect(driver.listFileUris()).toEqual([]);
  });

  it('deletes shared copies', async () => {
    await driver.services.attachmentFiles.shareAttachment(photo, 'Shed.jpg');

    await driver.restartApp();

    expect(driver.listFileUris()).not.toContain(driver.phone.sharing.sharedFiles[0].uri);
  });
});

it('deletes the files of a deleted draft', async () => {
  await driver.addPhoto('library', {}, new Uint8Array([1, 2, 3]));

  await driver.context.services.surveyService.deleteDraft(driver.field.surveyId);

  expect(driver.listFileUris()).toEqual([]);
});
