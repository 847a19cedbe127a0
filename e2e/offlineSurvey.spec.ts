import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { inviteCodes } from '../dev/accounts.json';
import { PDF_BYTES } from '../test/fixtures/images';
import { addLibraryPhotos, addPdfFile } from './pages/photoField';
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
