import { parse as parseCsv } from 'csv-parse/sync';

import { AdminPage } from './pages/adminPage';
import type { AppPage } from './pages/appPage';
import { FormBuilderPage } from './pages/formBuilderPage';
import { WizardPage } from './pages/wizardPage';
import { expect, test } from './support/fixtures';

const FORM_NAME = 'House check';
const SITE_LABEL = '2/14 Ridge Road';
const REASON = 'The roof has gone. Please check the damage level.';

async function syncPhone(phone: AppPage): Promise<void> {
  await phone.openTab('Sync');
  await phone.pressButton('Sync now');
  await phone.openTab('Surveys');
}

test('a coordinator takes a new project through to its export', async ({
  app,
  server,
  openAnotherPhone,
}) => {
  test.slow();
  const admin = new AdminPage(app);
  const surveyorPhone = await openAnotherPhone();
  const wizard = new WizardPage(surveyorPhone);

  await test.step('register as admin and build a form', async () => {
    await app.registerWithInvite(await server.createProject('Stony Range fire'), 'Alex Moore');
    await new FormBuilderPage(app).buildAndPublishForm(FORM_NAME);
  });

  await test.step('invite a surveyor', async () => {
    await surveyorPhone.registerWithInvite(await admin.createInvite('Surveyor'), 'Zoë Trần');
  });

  await test.step('receive a survey', async () => {
    await wizard.startSurvey(FORM_NAME);
    await wizard.completeSiteStep(SITE_LABEL);
    await wizard.chooseOption('Damage level', 'Minor');
    await wizard.pressNext();
    await wizard.submitSurvey();
    await expect(wizard.getSurveyRow(SITE_LABEL)).toContainText('Synced');
    await expect(app.getButton('Surveys received: 1')).toBeVisible();
  });

  await test.step('reject it', async () => {
    await admin.openScreen('Review surveys');
    await admin.openCard(SITE_LABEL);
    await expect(app.getText('Minor')).toBeVisible();
    await admin.rejectSurvey(REASON);
    await admin.goBack();
    await syncPhone(surveyorPhone);
    await expect(wizard.getSurveyRow(SITE_LABEL)).toContainText(REASON);
  });

  await test.step('receive the correction', async () => {
    await wizard.openSurvey(SITE_LABEL);
    await wizard.editStep('Damage');
    await wizard.chooseOption('Damage level', 'Destroyed');
    await wizard.returnToReview();
    await wizard.submitSurvey();
    await expect(wizard.getSurveyRow(SITE_LABEL)).toContainText('Synced');
    await admin.openCard(SITE_LABEL);
    await expect(app.getText('Destroyed')).toBeVisible();
    await expect(app.getText(/^(Resubmitted|Rejected|Submitted) by/)).toHaveText([
      'Resubmitted by Zoë Trần',
      'Rejected by Alex Moore',
      'Submitted by Zoë Trần',
    ]);
  });

  await test.step('share its site report', async () => {
    const report = await admin.readSharedFile('PDF report');
    expect(report.name).toBe('2-14 Ridge Road site report.pdf');
    expect(report.content.toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
  });

  await test.step('export it', async () => {
    await admin.goBack();
    await admin.goBack();
    await admin.openScreen('Export');
    const { content } = await admin.readSharedFile('Export 1 survey');
    expect(parseCsv(content, { bom: true, columns: true })).toMatchObject([
      {
        Site: SITE_LABEL,
        Status: 'Synced',
        Author: 'Zoë Trần',
        Latitude: '-35.71204',
        'Damage level': 'Destroyed',
        'Time zone': 'Australia/Sydney',
      },
    ]);
  });
});
