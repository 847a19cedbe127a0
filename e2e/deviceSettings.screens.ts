import { WizardPage } from './pages/wizardPage';
import { test } from './support/screenFixtures';

const STORAGE_KEYS_BY_STATE = { approximate: 'hasPreciseLocation', off: 'hasLocationServices' };

for (const [state, storageKey] of Object.entries(STORAGE_KEYS_BY_STATE)) {
  test(`location that is ${state}`, async ({ app, page, captureScreen }) => {
    await page.evaluate((key) => localStorage.setItem(key, 'false'), storageKey);
    await app.signInAs('surveyor');
    await app.openTab('Map');
    await captureScreen(`map-location-${state}`);
    await app.openTab('Surveys');
    await new WizardPage(app).startSurvey();
    await app.getButton(/Type coordinates/).scrollIntoViewIfNeeded();
    await captureScreen(`wizard-location-${state}`);
  });
}

test('a blocked camera', async ({ app, page, captureScreen }) => {
  await page.evaluate(() => localStorage.setItem('hasCameraPermission', 'false'));
  await app.signInAs('surveyor');
  await new WizardPage(app).fillRapidAssessment('16 Ridge Road');
  await app.pressButton('Take photo for Main building');
  await app.getButton('Open Settings').scrollIntoViewIfNeeded();
  await captureScreen('photos-camera-blocked');
});
