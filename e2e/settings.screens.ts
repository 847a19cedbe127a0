import { inviteCodes } from '../dev/accounts.json';
import { test } from './support/screenFixtures';

const LONG_PROJECT_NAME = 'Upper Kangaroo Valley and Southern Highlands escarpment complex fire';

test('settings and a second project', async ({ app, server, captureScreen }) => {
  await app.registerWithInvite(inviteCodes.valid);
  await app.openTab('Settings');
  await captureScreen('settings');
  await app.pressButton('Change password');
  await app.pressButton('Save password');
  await captureScreen('settings-change-password');
  await app.pressButton('Go back');
  await app.pressButton('Sign out');
  await captureScreen('settings-sign-out');
  await app.pressButton('Cancel');
  await app.pressButton(/^Switch or join/);
  await captureScreen('settings-projects');
  await app.enterInviteCode(await server.createProject(LONG_PROJECT_NAME));
  await app.getButton('Join project').waitFor();
  await captureScreen('settings-join-project');
  await app.pressButton('Join project');
  await app.pressButton('New');
  await captureScreen('surveys-form-picker-empty');
});

test('unsynced work and an expired session', async ({ app, page, captureScreen }) => {
  await app.signInAs('surveyor');
  await app.pressButton('New');
  await app.pressButton(/^Rapid damage assessment/);
  await app.pressButton('Close');
  await app.openTab('Settings');
  await app.pressButton('Sign out');
  await captureScreen('settings-sign-out-unsynced');

  await page.evaluate(() => {
    const tokenKey = Object.keys(localStorage).find((key) => key.startsWith('sessionToken'));
    localStorage.setItem(tokenKey, 'expired');
  });
  await page.reload();
  await app.getText('Your session has ended').waitFor();
  await captureScreen('account-session-expired');

  await page.evaluate(() => localStorage.setItem('lastUser', 'not JSON'));
  page.removeAllListeners('console');
  await page.reload();
  await app.getText('Your surveys didn’t open').waitFor();
  await captureScreen('recovery-database');
});
