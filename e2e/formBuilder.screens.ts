import { FormBuilderPage } from './pages/formBuilderPage';
import { test } from './support/screenFixtures';

const FORMS_URL = /\/projects\/[^/]+\/forms$/;
const LONG_TEXT =
  'Follow-up inspection of outbuildings, water supply and boundary fencing on the northern flank of the fire ground';

test('the form list and the builder', async ({ app, page, captureScreen }) => {
  const builder = new FormBuilderPage(app);
  await app.signInAs('admin');
  await builder.openFormList();
  await app.getButton(/^Rural property losses,/).waitFor();
  await captureScreen('forms-list');
  await app.pressButton('Menu for form Rapid damage assessment');
  await captureScreen('forms-menu');
  await app.pressButton('Edit form');
  await captureScreen('builder-steps');
  await app.pressButton('Menu for step 2');
  await captureScreen('builder-step-menu');
  await app.pressButton('Reorder steps');
  await app.pressButton('Move Damage up');
  await captureScreen('builder-reorder');
  await app.pressButton('Keep this order');
  await app.pressButton(/^Menu for field Hazards seen/);
  await captureScreen('builder-field-menu');
  await app.pressButton('Move to another step');
  await captureScreen('builder-move-field');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await app.pressButton(/^Menu for field Hazards seen/);
  await app.pressButton('Delete field');
  await captureScreen('builder-delete-field');
  await app.pressButton('Cancel');
  await page.getByRole('switch', { name: 'Published' }).scrollIntoViewIfNeeded();
  await captureScreen('builder-layers');

  await app.setOffline(true);
  await app.fillField('Form name', LONG_TEXT);
  await app.pressButton('Publish');
  await captureScreen('builder-offline');
  await app.pressButton('Close');
  await captureScreen('builder-leave');
  await app.pressButton(/^Finish later/);
  await app.getText('Unsaved changes').scrollIntoViewIfNeeded();
  await captureScreen('forms-list-offline');
  await app.pressButton('New form');
  await captureScreen('forms-new-offline');
});

test('a first form in an empty project', async ({ app, page, server, captureScreen }) => {
  const builder = new FormBuilderPage(app);
  await app.registerWithInvite(await server.createProject('Stony Range fire'));
  const heldRoute = new Promise((resolve) => void page.route(FORMS_URL, resolve));
  await builder.openFormList();
  await captureScreen('forms-loading');
  await (await heldRoute).fulfill({ status: 500 });
  await captureScreen('forms-error');
  await page.unroute(FORMS_URL);
  await app.pressButton('Try again');
  await app.getText('No forms yet').waitFor();
  await captureScreen('forms-empty');

  await app.pressButton('New form');
  await app.getButton(/^Rural property losses/).waitFor();
  await captureScreen('forms-new');
  await app.pressButton(/^Blank form/);
  await captureScreen('builder-blank');
  await app.pressButton('Publish');
  await captureScreen('builder-blank-refused');

  await app.pressButton('Add field to step 2');
  await captureScreen('builder-field-types');
  await app.pressButton(/^Single choice,/);
  await app.fillField('Label', 'Roof material');
  await app.pressButton('Paste a list');
  await app.fillField('Your list', '1. Metal\n2. Tile\n3. Fibre cement\n4. Unknown');
  await captureScreen('field-paste-options');
  await app.pressButton('Add 4 options');
  await captureScreen('field-choice');
  await app.fillField('Option 3', 'metal');
  await app.pressButton('Done');
  await captureScreen('field-duplicate-option');
  await app.pressButton('Go back');

  await builder.startField('Number');
  await app.fillField('Label', LONG_TEXT);
  await app.fillField('Minimum', '50');
  await app.fillField('Maximum', '10');
  await app.pressButton('Done');
  await captureScreen('field-number-refused');
  await app.pressButton('Go back');
  await builder.startField('Photo');
  await captureScreen('field-photo');
  await app.pressButton('Go back');
  await app.fillField('Form name', LONG_TEXT);
  await app.fillField('Title of step 2', 'Building');
  await app.pressButton('Publish');
  await captureScreen('builder-fields-refused');
  await app.pressButton('Close');
  await app.pressButton(/^Finish later/);
  await app.getText('Only on this phone').waitFor();
  await captureScreen('forms-list-long-name');
});

test('a conflicting save', async ({ app, openAnotherPhone, captureScreen }) => {
  const otherApp = await openAnotherPhone();
  for (const phone of [app, otherApp]) {
    const builder = new FormBuilderPage(phone);
    await phone.signInAs('admin');
    await builder.openFormList();
    await builder.openForm('Rural property losses');
  }
  await otherApp.fillField('Title of step 2', 'The property');
  await otherApp.pressButton('Publish');
  await otherApp.getText(/is published/).waitFor();

  await app.fillField('Title of step 2', 'Farm');
  await app.pressButton('Publish');
  await app.getButton(/^Keep both/).waitFor();
  await captureScreen('builder-conflict');
});

test('the project editor', async ({ app, captureScreen }) => {
  await app.signInAs('admin');
  await new FormBuilderPage(app).openFormList();
  await app.pressButton('Edit project');
  await captureScreen('project-edit');
  await app.pressButton(/^Frame it on the map/);
  await captureScreen('project-frame');
  await app.pressButton('Use this area');
  await app.pressButton('Use a layer’s area');
  await captureScreen('project-layer-extent');
  await app.pressButton(/^Property parcels/);
  await app.setOffline(true);
  await app.pressButton('Save project');
  await captureScreen('project-offline');
  await app.pressButton('Close');
  await captureScreen('project-leave');
  await app.pressButton('Discard');

  await app.pressButton('New project');
  await captureScreen('project-new');
  await app.fillField('North', '35.6');
  await app.fillField('South', '35.8');
  await app.fillField('West', '150.1');
  await app.fillField('East', '150.3');
  await app.pressButton('Create project');
  await captureScreen('project-refused');
});
