import type { Page } from '@playwright/test';

import {
  addPdfFile,
  addPhotoFiles,
  createJpegFile,
  createSceneFile,
  getPhotoTiles,
  selectFiles,
  takePhoto,
} from './pages/photoField';
import { WizardPage } from './pages/wizardPage';
import { test } from './support/screenFixtures';

const FIELD = 'Main building';
const NEAR_SITE = { lat: -35.71215, lon: 150.17735 };
const FAR_FROM_SITE = { lat: -35.7228, lon: 150.1773 };
const LONG_CAPTION = 'The north wall has collapsed inward and the chimney leans east. '.repeat(8);
const LONG_FILE_NAME = `${'Eurobodalla_building_surveyor_report_'.repeat(3)}.xlsx`;

function deleteFirstStoredPhoto(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const cache = await caches.open('device-files');
    const requests = (await cache.keys()).filter(({ url }) => /documents.*-\w+\.jpg$/.test(url));
    await cache.delete(requests[0]);
  });
}

function reportFullDisk(page: Page): Promise<void> {
  return page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1, usage: 1 });
  });
}

test('photo fields and the viewer in a draft', async ({ app, page, captureScreen }) => {
  const wizard = new WizardPage(app);
  await app.signInAs('surveyor');
  await wizard.fillRapidAssessment('16 Ridge Road');
  await captureScreen('photos-empty');
  await takePhoto(app, FIELD);
  await addPhotoFiles(app, FIELD, [
    createSceneFile(1, NEAR_SITE),
    createSceneFile(2, NEAR_SITE),
    createSceneFile(3, FAR_FROM_SITE),
    createSceneFile(4),
  ]);
  await captureScreen('photos-field');

  await getPhotoTiles(app, FIELD).first().click();
  await app.pressButton('Add a caption');
  await app.fillField('Caption', 'North wall and chimney');
  await captureScreen('photos-viewer-caption');
  await app.pressButton('Done');
  await captureScreen('photos-viewer');
  await app.pressButton('Show photo 4');
  await app.pressButton('Add a caption');
  await app.fillField('Caption', LONG_CAPTION);
  await app.pressButton('Done');
  await captureScreen('photos-viewer-distant');
  await app.pressButton('Remove photo');
  await app.getText('4 of 4').waitFor();
  await captureScreen('photos-viewer-undo');
  await app.pressButton('Close photo');

  await wizard.pressNext();
  await addPdfFile(app, 'Documents');
  await selectFiles(app, 'Add file for Documents', [
    { name: LONG_FILE_NAME, mimeType: 'application/vnd.ms-excel', buffer: Buffer.alloc(90_000) },
    { name: 'Permit.txt', mimeType: 'text/plain', buffer: Buffer.alloc(0) },
  ]);
  await app.getText('That file is empty.').waitFor();
  await app.getButton('Add file for Documents').scrollIntoViewIfNeeded();
  await captureScreen('photos-files');
  await deleteFirstStoredPhoto(page);
  await wizard.pressNext();
  await app.getText(/no longer on this phone/).scrollIntoViewIfNeeded();
  await captureScreen('photos-review-missing');
});

test('a photo field with failures', async ({ app, page, context, captureScreen }) => {
  const wizard = new WizardPage(app);
  await app.signInAs('surveyor');
  await wizard.fillRapidAssessment('18 Ridge Road');
  await selectFiles(app, `From library for ${FIELD}`, createJpegFile(Buffer.from('not an image')));
  await app.getText('A photo wasn’t added').waitFor();
  // A camera photo waits for a fix, which keeps its placeholder on screen.
  await context.setGeolocation(null);
  await selectFiles(app, `Take photo for ${FIELD}`, createSceneFile(0));
  await page.getByLabel('Saving photo').waitFor();
  await captureScreen('photos-processing');
  await getPhotoTiles(app, FIELD).waitFor();
  await app.pressButton('Dismiss');
  await reportFullDisk(page);
  await app.pressButton(`Take photo for ${FIELD}`);
  await wizard.pressNext();
  await captureScreen('photos-too-few-storage-full');
});

test('photos from the server, and storage', async ({ app, page, captureScreen }) => {
  const wizard = new WizardPage(app);
  await app.signInAs('surveyor');
  await wizard.openSurvey('8 Ridge Road, shed');
  await app.getText(/not uploaded yet/).scrollIntoViewIfNeeded();
  await captureScreen('photos-review-not-uploaded');
  await wizard.closeWizard();
  await wizard.openSurvey('14 Ridge Road');
  await getPhotoTiles(app, FIELD).first().click();
  await app.getButton('Close photo').waitFor();
  await page.getByLabel('Loading photo').waitFor({ state: 'hidden' });
  await captureScreen('photos-viewer-remote');
  await app.setOffline(true);
  await app
    .getButton(/^Show photo/)
    .last()
    .click();
  await captureScreen('photos-viewer-offline');
  await app.pressButton('Close photo');
  await wizard.closeWizard();

  await app.openTab('Settings');
  await app.getButton('Free up space').scrollIntoViewIfNeeded();
  await captureScreen('photos-storage');
  await app.pressButton('Free up space');
  await captureScreen('photos-storage-confirm');
  await app.pressButton('Remove copies');
  await app.getText(/^Nothing to free up/).waitFor();
  await captureScreen('photos-storage-freed');
});
