import { AdminPage } from './pages/adminPage';
import { test } from './support/screenFixtures';

const OVERVIEW_URL = /\/overview\?/;
const SUMMARY_URL = /\/summary\?/;
const EXPORT_URL = /\/export\?/;
const LONG_PROJECT_NAME = 'Upper Murrumbidgee and Southern Tablelands fire complex recovery';
const LONG_PERSON_NAME = 'Alexandra Featherstonehaugh-Wongawilli de la Cruz';

test('home, team and invites', async ({ app, captureScreen }) => {
  const admin = new AdminPage(app);
  await app.signInAs('admin');
  await app.openTab('Admin');
  await app.getButton(/^Surveys received/).waitFor();
  await captureScreen('admin-home');

  await admin.openScreen('Team');
  await app.getButton(/^Sam Whitlock/).waitFor();
  await captureScreen('admin-team');
  await admin.openCard('Morgan Reid (you)');
  await captureScreen('admin-team-last-admin');
  await app.pressButton('Close panel');
  await admin.openCard('Sam Whitlock');
  await captureScreen('admin-team-member');
  await app.pressButton('Change to admin');
  await captureScreen('admin-team-promote');
  await app.pressButton('Cancel');
  await admin.openCard('Sam Whitlock');
  await app.pressButton('Remove from project');
  await app.page.getByRole('switch').waitFor();
  await captureScreen('admin-team-remove');
  await app.pressButton('Cancel');
  await admin.goBack();

  await admin.openScreen('Invites');
  await admin.openCard('EXPR D234');
  await captureScreen('admin-invite-expired');
  await admin.goBack();
  await captureScreen('admin-invites');
  await admin.openCard('K7RM 4WXP');
  await captureScreen('admin-invite');
  await app.pressButton('Revoke');
  await captureScreen('admin-invite-revoke');
  await app.pressButton('Cancel');
  await admin.goBack();
  await app.setOffline(true);
  await app.getText('You’re offline').waitFor();
  await captureScreen('admin-invites-offline');
  await app.pressButton('New invite');
  await captureScreen('admin-invite-new');
  await app.fillField('Maximum uses', '0');
  await app.pressButton('Create invite');
  await captureScreen('admin-invite-new-invalid');
});

test('review', async ({ app, captureScreen }) => {
  const admin = new AdminPage(app);
  await app.signInAs('admin');
  await admin.openScreen('Review surveys');
  await admin.openCard('8 Ridge Road, shed');
  await app
    .getText(/still to come$/)
    .first()
    .waitFor();
  await captureScreen('admin-survey-missing-photos');
  await admin.goBack();
  await captureScreen('admin-review');

  await admin.openCard('14 Ridge Road');
  await app.getButton('Reject').waitFor();
  await captureScreen('admin-survey');
  await app.pressButton('Reject');
  await app.pressButton('Reject survey');
  await captureScreen('admin-survey-reject');
  await app.pressButton('Close panel');
  await admin.goBack();

  await app.pressButton('Status: Any status');
  await captureScreen('admin-review-status-filter');
  await admin.chooseOption('Rejected');
  await admin.openCard('Wattle Creek Hall');
  await app.getText('History').waitFor();
  await captureScreen('admin-survey-rejected');
  await admin.goBack();
  await app.fillField('Site or person', 'lighthouse');
  await app.getText('No surveys match').waitFor();
  await captureScreen('admin-review-no-match');

  await app.pressButton('Clear filters');
  await app.fillField('Site or person', '5 Ridge');
  await admin.openCard('5 Ridge Road');
  await app.getButton(/^Submitted by/).scrollIntoViewIfNeeded();
  await captureScreen('admin-survey-history');
  await app.pressButton(/^Submitted by/);
  await app.getText('Site label').waitFor();
  await captureScreen('admin-survey-earlier-submission');
});

test('summary and export', async ({ app, page, captureScreen }) => {
  const admin = new AdminPage(app);
  await app.signInAs('admin');
  await page.route(SUMMARY_URL, (route) => route.fulfill({ json: { surveyCount: 0, fields: [] } }));
  await admin.openScreen('Summary');
  await app.getButton('Show all time').waitFor();
  await captureScreen('admin-summary-empty');
  await page.unroute(SUMMARY_URL);
  await app.pressButton('Show all time');
  await app.getButton(/in total/).waitFor();
  await captureScreen('admin-summary');
  await app.pressButton(/^Form:/);
  await captureScreen('admin-summary-form-picker');
  await app.pressButton('Close panel');
  await app.pressButton(/^Destroyed:/);
  await app.getText(/^\d+ surveys$/).waitFor();
  await captureScreen('admin-summary-surveys');
  await admin.goBack();
  await captureScreen('admin-summary-bars');
  await admin.goBack();

  await admin.openScreen('Export');
  await admin.chooseOption('Everything');
  await app.getText(/^About/).waitFor();
  await captureScreen('admin-export');
  await admin.chooseOption('Dates');
  await app.getText(/^About/).waitFor();
  await captureScreen('admin-export-dates');
  const heldRoute = new Promise((resolve) => void page.route(EXPORT_URL, resolve));
  await app.pressButton(/^Export \d+/);
  await captureScreen('admin-export-progress');
  await admin.goBack();
  await captureScreen('admin-export-stop');
  await app.pressButton('Keep going');
  await (await heldRoute).abort();
  await captureScreen('admin-export-failed');
  await page.unroute(EXPORT_URL);
  await admin.readSharedFile(/^Export \d+/);
  await captureScreen('admin-export-ready');
  await app.pressButton('Make another export');
  await app.pressButton(/^Last day/);
  await page.getByLabel('Date', { exact: true }).fill('2020-01-01');
  await app.pressButton('Done');
  await app.getText('No surveys to export').scrollIntoViewIfNeeded();
  await captureScreen('admin-export-empty');
});

test('a new project with long names', async ({ app, page, server, captureScreen }) => {
  const admin = new AdminPage(app);
  await app.registerWithInvite(await server.createProject(LONG_PROJECT_NAME), LONG_PERSON_NAME);
  const heldRoute = new Promise((resolve) => void page.route(OVERVIEW_URL, resolve));
  await app.openTab('Admin');
  await captureScreen('admin-home-loading');
  await (await heldRoute).fulfill({ status: 500 });
  await captureScreen('admin-home-error');
  await page.unroute(OVERVIEW_URL);
  await app.setOffline(true);
  await app.pressButton('Try again');
  await captureScreen('admin-home-offline');
  await app.setOffline(false);
  await app.getText('Start with a form').waitFor();
  await captureScreen('admin-home-new-project');

  await admin.openScreen('Review surveys');
  await app.getText('No surveys received yet').waitFor();
  await captureScreen('admin-review-empty');
  await admin.goBack();
  await admin.openScreen('Summary');
  await app.getText('No forms yet').waitFor();
  await captureScreen('admin-summary-no-forms');
  await admin.goBack();
  await admin.openScreen('Team');
  await app.getButton(/^Alexandra/).waitFor();
  await captureScreen('admin-team-long-name');
});
