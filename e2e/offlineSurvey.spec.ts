import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { inviteCodes } from '../dev/accounts.json';
import { createJpeg, PDF_BYTES } from '../test/fixtures/images';
import { addLibraryPhotos, addPdfFile, addPhotoFiles, createJpegFile } from './pages/photoField';
import { WizardPage } from './pages/wizardPage';
import { expect, test } from './support/fixtures';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function readStoredFile(mediaDirectory: string, attachmentId: string): Promise<Buffer> {
  return readFile(path.join(mediaDirectory, 'attachments', attachmentId.slice(0, 2), attachmentId));
}

test('a survey submitted offline reaches the server with its files', async ({
  app,
  page,
  server,
}) => {
  const wizard = new WizardPage(app);
  await app.registerWithInvite(inviteCodes.valid);
  await app.setOffline(true);

  await wizard.fillRapidAssessment('40 Gully Road');
  await addLibraryPhotos(app, 'Main building', 2);
  await wizard.pressNext();
  await addPdfFile(app, 'Documents');
  await wizard.pressNext();
  await wizard.submitSurvey();
  await expect(wizard.getSurveyRow('40 Gully Road')).toContainText('Pending');

  const submission = page.waitForRequest((request) => request.method() === 'PUT');
  await app.setOffline(false);
  await expect(wizard.getSurveyRow('40 Gully Road')).toContainText('Synced');

  const { attachments } = (await submission).postDataJSON();
  const files = await Promise.all(
    attachments.map(({ id }) => readStoredFile(server.mediaDirectory, id)),
  );
  const [firstPhoto, secondPhoto, pdf] = files;
  expect(files.map((file) => hash('sha256', file))).toEqual(
    attachments.map(({ sha256 }) => sha256),
  );
  expect(firstPhoto.indexOf(JPEG_SIGNATURE)).toBe(0);
  expect(secondPhoto.indexOf(JPEG_SIGNATURE)).toBe(0);
  expect(pdf).toEqual(Buffer.from(PDF_BYTES));
});

test('ten sites surveyed in a row offline all sync', async ({ app, page }) => {
  const wizard = new WizardPage(app);
  await app.registerWithInvite(inviteCodes.valid);
  await app.setOffline(true);
  await wizard.startSurvey();

  for (let siteNumber = 1; siteNumber <= 10; siteNumber += 1) {
    await wizard.answerRapidAssessment(`${siteNumber} Gully Road`);
    await addPhotoFiles(app, 'Main building', [createJpeg(), createJpeg()].map(createJpegFile));
    await wizard.pressNext();
    await wizard.pressNext();
    await app.pressButton('Submit');
    await app.pressButton('Start next survey');
    await app.getText('New site').waitFor();
  }
  await wizard.closeWizard();
  await app.getText('Offline · 10 surveys waiting to upload').waitFor();
  await app.setOffline(false);

  await expect(page.getByRole('checkbox', { name: 'Synced: 10' })).toBeVisible();
});
