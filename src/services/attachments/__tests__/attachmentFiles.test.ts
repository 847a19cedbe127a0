import { FieldDriver } from '../../../../test/support/attachmentField';
import { restartServices, signInOnNewPhone } from '../../../../test/support/testContext';

let driver: FieldDriver;
let photo;

beforeEach(async () => {
  driver = await FieldDriver.createDriver();
  photo = await driver.addPhoto();
});

describe.each(['full', 'thumbnail'])('the %s image of another author’s photo', (variant) => {
  let colleague;
  let resolveUri;

  beforeEach(async () => {
    const { fakeServer, projectId } = driver.context;
    await driver.syncSurvey();
    colleague = await signInOnNewPhone(driver.context, fakeServer.addUser(projectId));
    const { attachmentServices } = colleague.services;
    const { attachments } = await attachmentServices.getSurveyAttachments(driver.field.surveyId);
    resolveUri = () => attachmentServices.attachmentFiles.resolveUri(attachments[0], variant);
  });

  it('is available offline once it has been downloaded', async () => {
    await resolveUri();
    colleague.phone.network.setStatus('disconnected');

    const content = colleague.phone.fileSystem.files.get(await resolveUri());

    expect(content).toEqual(driver.readStoredFile(photo.localPath));
  });

  it('needs a connection the first time', async () => {
    colleague.phone.network.setStatus('disconnected');

    await expect(resolveUri()).rejects.toMatchObject({ code: 'no_connection' });
  });

  it('is never the page of a captive portal', async () => {
    colleague.fakeServer.interceptNextRequest(/attachments/, async () => new Response('<html>'));

    await expect(resolveUri()).rejects.toMatchObject({ code: 'invalid_response' });
    expect(colleague.phone.fileSystem.files.size).toBe(0);
  });

  it('stays cached after a restart', async () => {
    const uri = await resolveUri();

    await restartServices(colleague);

    expect(colleague.phone.fileSystem.files.has(uri)).toBe(true);
  });

  it('is deleted at the launch after the membership ends', async () => {
    const uri = await resolveUri();
    colleague.user.roles.clear();
    await colleague.services.syncService.runSync();

    await restartServices(colleague);

    expect(colleague.phone.fileSystem.files.has(uri)).toBe(false);
  });
});

it('shares a copy whose name has no path separator', async () => {
  await driver.services.attachmentFiles.shareAttachment(photo, 'Shed/garage 1.jpg');

  const [{ uri }] = driver.phone.sharing.sharedFiles;
  expect(uri).toMatch(/\/shared\/Shed-garage 1\.jpg$/);
  expect(driver.phone.fileSystem.files.get(uri)).toEqual(driver.readStoredFile(photo.localPath));
});

describe('a photo whose file has disappeared', () => {
  async function listMissingIds() {
    const { fileSystem } = driver.phone;
    await fileSystem.deleteFile(fileSystem.getDocumentUri(photo.localPath));
    return driver.services.attachmentFiles.listMissingIds((await driver.readState()).attachments);
  }

  it('is missing before it is uploaded', async () => {
    await driver.addPhoto();

    expect(await listMissingIds()).toEqual([photo.id]);
  });

  it('is not missing once the server has it', async () => {
    await driver.syncSurvey();

    expect(await listMissingIds()).toEqual([]);
  });
});
