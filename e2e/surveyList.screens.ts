import { inviteCodes } from '../dev/accounts.json';
import { test } from './support/screenFixtures';

test('a full survey list', async ({ app, page, captureScreen }) => {
  await app.signInAs('surveyor');
  await app
    .getButton(/^Menu for/)
    .first()
    .waitFor();
  await captureScreen('surveys-list');
  await app
    .getButton(/^Menu for/)
    .first()
    .click();
  await captureScreen('surveys-row-menu');
  await app.pressButton('Close panel');
  await app.pressButton('New');
  await captureScreen('surveys-form-picker');
  await app.pressButton('Close panel');
  await page.getByRole('radio', { name: 'All project' }).click();
  await page.getByRole('checkbox', { name: 'Rejected' }).click();
  await captureScreen('surveys-filtered');
  await app.setOffline(true);
  await app.pressButton('Search');
  await app.fillField('Site, form or person', 'lighthouse');
  await captureScreen('surveys-no-match-offline');
});

test('an empty survey list', async ({ app, captureScreen }) => {
  await app.registerWithInvite(inviteCodes.valid);
  await captureScreen('surveys-empty');
});
