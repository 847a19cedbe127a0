import { buildField, buildStep } from '../test/factories/forms';
import { FormBuilderPage } from './pages/formBuilderPage';
import { addLibraryPhotos, addPdfFile } from './pages/photoField';
import { WizardPage } from './pages/wizardPage';
import { test } from './support/screenFixtures';

const LONG_SITE_LABEL =
  'Lot 214, “Wirrimbirra”, 1180 Old Upper Wattle Creek Road, the shearers’ quarters';
const LONG_NOTES =
  'Chimney leans towards the driveway, so park on the road. The owner is staying at the showground and asked for a call before anyone goes in.';

test('a survey from Site to Submit', async ({ app, page, captureScreen }) => {
  const wizard = new WizardPage(app);
  await app.signInAs('surveyor');
  await wizard.startSurvey();
  await app.fillField('Site label', '16 Ridge Road');
  await app.getText(/^Recorded to/).waitFor();
  await captureScreen('wizard-site');
  await wizard.pressNext();
  await wizard.pressNext();
  await captureScreen('wizard-choice-required');
  await wizard.chooseOption('Safe to enter', 'No');
  await wizard.chooseOption('Hazards seen', 'Asbestos');
  await wizard.chooseOption('Hazards seen', 'Gas cylinders');
  await wizard.pressNext();
  await wizard.chooseOption('Damage to the main building', 'Destroyed');
  await wizard.chooseOption('Also damaged', 'Shed');
  await wizard.chooseOption('Also damaged', 'Water tank');
  await captureScreen('wizard-choices');
  await wizard.chooseOption('Use of the main building', 'Home');
  await wizard.pressNext();
  await captureScreen('wizard-number-required');
  await app.fillField('Outbuildings destroyed', '1');
  await wizard.pressNext();
  await wizard.pressNext();
  await captureScreen('wizard-photos-required');
  await addLibraryPhotos(app, 'Main building', 2);
  await wizard.pressNext();
  await app.fillField('Notes', LONG_NOTES);
  await addPdfFile(app, 'Documents');
  await captureScreen('wizard-notes');
  await wizard.pressNext();
  await captureScreen('wizard-review');

  await app.setOffline(true);
  await app.pressButton('Submit');
  await app.getButton('Start next survey').waitFor();
  await captureScreen('wizard-submitted');
  await app.pressButton('Done');
  await wizard.openSurvey('16 Ridge Road');
  await app.getText('Waiting to upload').waitFor();
  await captureScreen('wizard-locked-pending');

  await page.route(/\/surveys\/[\w-]+$/, (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_answer', detail: 'injected' } }),
  );
  await app.setOffline(false);
  await app.getButton('Retry').waitFor();
  await captureScreen('wizard-sync-error');
  await app.pressButton('Reopen');
  await captureScreen('wizard-reopen-dialog');
});

test('a site without usable GPS', async ({ app, page, context, captureScreen }) => {
  const wizard = new WizardPage(app);
  await context.setGeolocation({ latitude: -35.712, longitude: 150.177, accuracy: 140 });
  await app.signInAs('surveyor');
  await wizard.startSurvey('Rural property losses');
  await wizard.pressNext();
  await captureScreen('wizard-site-required');
  await app.fillField('Site label', LONG_SITE_LABEL);
  await app.pressButton('Use my location: Location');
  await app.getText(/^Recorded to/).waitFor();
  await wizard.pressNext();
  await captureScreen('wizard-accuracy-warning');
  await app.pressButton('Change it');
  await app.pressButton('Place on map: Location');
  await captureScreen('wizard-pin-placement');
  await app.pressButton('Go back');
  await app.pressButton('Type coordinates: Location');
  await app.pressButton('Use these coordinates');
  await captureScreen('wizard-coordinates-unreadable');
  await app.fillField('Latitude and longitude', '35.7201, 150.1850');
  await captureScreen('wizard-coordinates-correction');
  await app.pressButton('Use the corrected position');
  await captureScreen('wizard-site-manual');
  await app.pressButton('Update from GPS: Location');
  await app.getButton('Keep it').waitFor();
  await captureScreen('wizard-move-location-dialog');
  await app.pressButton('Keep it');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await wizard.pressNext();
  await app.pressButton('Use this location');
  await app.pressButton('Date the fire arrived: Choose a date');
  await app.pressButton('Done');
  await page.getByRole('button', { name: 'Type coordinates' }).scrollIntoViewIfNeeded();
  await captureScreen('wizard-location-denied');
});

test('received surveys', async ({ app, page, captureScreen }) => {
  const wizard = new WizardPage(app);
  await app.signInAs('surveyor');
  await wizard.openSurvey('14 Ridge Road');
  await page.getByRole('heading', { name: 'Hazards' }).waitFor();
  await captureScreen('wizard-locked-synced');
  await wizard.closeWizard();
  await app.pressButton('Search');
  await app.fillField('Site, form or person', 'Wattle Creek Hall');
  await wizard.openSurvey('Wattle Creek Hall');
  await app.getButton('Edit Site').waitFor();
  await captureScreen('wizard-rejected');
  await wizard.editStep('Site');
  await captureScreen('wizard-edit-from-review');
});

test('a form preview, a long option list and a full disk', async ({ app, page, captureScreen }) => {
  const wizard = new WizardPage(app);
  const options = Array.from({ length: 120 }, (_, index) => `Paddock ${index + 1}`);
  const steps = [buildStep([buildField({ label: 'Paddock', type: 'single_choice', options })])];
  await page.route(/\/forms$/, async (route) => {
    const response = await route.fetch();
    const forms = await response.json();
    await route.fulfill({ response, json: forms.map((form) => ({ ...form, steps })) });
  });
  await app.signInAs('admin');
  const formBuilder = new FormBuilderPage(app);
  await formBuilder.openFormList();
  await formBuilder.openForm('Rapid damage assessment');
  await app.pressButton('Preview');
  await app.pressButton('Skip step');
  await captureScreen('wizard-form-preview');
  await app.pressButton('Skip step');
  await captureScreen('wizard-review-incomplete');
  await page.reload();

  await wizard.startSurvey();
  await wizard.completeSiteStep('18 Ridge Road');
  await app.pressButton('Paddock: Choose from 120 options');
  await captureScreen('wizard-option-sheet');
  await app.fillField('Search options', 'paddock 12');
  await captureScreen('wizard-option-search');

  // The preview's SQLite runs in a worker.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
  await wizard.chooseOption('Paddock', 'Paddock 120');
  await app.getText('Not saved').waitFor();
  await captureScreen('wizard-save-failed');
  await wizard.closeWizard();
  await captureScreen('wizard-leave-unsaved-dialog');
});
