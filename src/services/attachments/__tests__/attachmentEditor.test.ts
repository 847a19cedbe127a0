import { hash } from 'node:crypto';

import { PDF_BYTES } from '../../../../test/fixtures/images';
import { IOS_TAGS } from '../../../../test/fixtures/pickerTags';
import { FieldDriver } from '../../../../test/support/attachmentField';
import { MAX_ATTACHMENT_BYTES } from '../../../core/limits';

let driver: FieldDriver;

describe('a photo field', () => {
  let editor;
  let firstPhoto;
  let secondPhoto;

  beforeEach(async () => {
    driver = await FieldDriver.createDriver({ maxCount: 2 });
    editor = driver.services.attachmentEditor;
    firstPhoto = await driver.addPhoto('library', IOS_TAGS);
    secondPhoto = await driver.addPhoto();
  });

  it.each([
    [' North wall ', 'North wall'],
    ['  ', null],
  ])('stores the caption %p as %p', async (text, caption) => {
    await editor.setCaption(firstPhoto, text);

    expect((await driver.readState()).attachments[0]).toMatchObject({ caption });
  });

  it('puts the cover photo first', async () => {
    await editor.setCoverPhoto(secondPhoto);

    const { attachments } = await driver.readState();
    expect(attachments.map(({ id }) => id)).toEqual([secondPhoto.id, firstPhoto.id]);
  });

  it('restores a removed photo with its caption and position', async () => {
    await editor.setCaption(firstPhoto, 'North wall');

    await editor.restoreAttachment(await editor.removeAttachment(firstPhoto));

    const { attachments } = await driver.readState();
    expect(attachments[0]).toEqual({ ...firstPhoto, caption: 'North wall' });
    expect(driver.readStoredFile(firstPhoto.localPath)).toHaveLength(firstPhoto.bytes);
  });

  it('does not restore a photo beyond maxCount', async () => {
    const photo = await editor.removeAttachment(firstPhoto);
    await driver.addPhoto();

    await expect(editor.restoreAttachment(photo)).rejects.toMatchObject({ code: 'field_full' });
  });

  it('does not restore a photo to a submitted survey', async () => {
    const photo = await editor.removeAttachment(firstPhoto);
    await driver.submitSurvey();

    await expect(editor.restoreAttachment(photo)).rejects.toMatchObject({ code: 'survey_locked' });
  });

  it.each(['setCaption', 'setCoverPhoto', 'removeAttachment'])(
    'refuses %s after Submit',
    async (methodName) => {
      await driver.submitSurvey();

      await expect(editor[methodName](secondPhoto, 'North wall')).rejects.toMatchObject({
        code: 'survey_locked',
      });
    },
  );

  it('uploads only the new photo of a resubmission', async () => {
    const { fakeServer, services } = driver.context;
    await driver.syncSurvey();
    fakeServer.rejectSurvey(driver.field.surveyId, 'Photo 1 is blurred');
    await services.syncService.runSync();
    await services.surveyService.reopenSurvey(driver.field.surveyId);
    await editor.removeAttachment(firstPhoto);
    await editor.setCaption(secondPhoto, 'North wall');
    await driver.addPhoto();
    fakeServer.requestLog.length = 0;

    await driver.syncSurvey();

    expect(fakeServer.requestLog.filter((request) => request.startsWith('POST'))).toHaveLength(1);
  });
});

describe('a file field', () => {
  beforeEach(async () => {
    driver = await FieldDriver.createDriver({ type: 'file', maxCount: 1 });
  });

  function addFiles(...contents) {
    contents.forEach((content, index) =>
      driver.phone.documentPicker.selectDocument(`${index + 1}.pdf`, 'application/pdf', content),
    );
    return driver.services.attachmentEditor.addFiles(driver.field);
  }

  it('stores a file unchanged, with its name and hash', async () => {
    await addFiles(PDF_BYTES);

    const [file] = (await driver.readState()).attachments;
    expect(file).toMatchObject({ fileName: '1.pdf', sha256: hash('sha256', PDF_BYTES) });
    expect(driver.readStoredFile(file.localPath)).toEqual(PDF_BYTES);
  });

  it('accepts a file of exactly 25 MB', async () => {
    expect(await addFiles(new Uint8Array(MAX_ATTACHMENT_BYTES))).toEqual([]);
  });

  it.each([
    [MAX_ATTACHMENT_BYTES + 1, 'file_too_large'],
    [0, 'file_empty'],
  ])('refuses only the file of %i bytes in a selection', async (byteCount, errorCode) => {
    const refusals = await addFiles(new Uint8Array(byteCount), PDF_BYTES);

    expect(refusals).toEqual([{ fileName: '1.pdf', errorCode }]);
  });

  it('deletes the picker copy of a refused file', async () => {
    await addFiles(new Uint8Array(MAX_ATTACHMENT_BYTES + 1));

    expect(driver.listFileUris()).toEqual([]);
  });

  it('refuses the files beyond maxCount', async () => {
    const refusals = await addFiles(PDF_BYTES, PDF_BYTES);

    expect(refusals).toEqual([{ fileName: '2.pdf', errorCode: 'field_full' }]);
  });
});
