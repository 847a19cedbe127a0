import { buildField, buildPhotoField, buildStep } from '../test/factories/forms';
import type { RealServer } from '../test/support/realServer';
import type { AppPage } from './pages/appPage';
import { addLibraryPhotos, addPdfFile } from './pages/photoField';
import { WizardPage } from './pages/wizardPage';
import { test } from './support/screenFixtures';

const FORM_NAME = 'Photo record';
const LONG_LABEL =
  'Lot 12, 1480 Upper Wattle Creek Fire Trail, machinery shed and shearers’ quarters';
const SLOW_UPLOAD_BYTES_PER_SECOND = 6000;

/** Registers as the admin of a new project with a one-step form, and ends on the Sync tab. */
async function joinNewProject(app: AppPage, server: RealServer): Promise<void> {
  const { request } = app.page;
  const credentials = await app.registerWithInvite(await server.createProject('Ironbark Gap fire'));
  const login = await request.post(`${server.apiUrl}/auth/login`, { data: credentials });
  const { token, user } = await login.json();
  const fields = [buildPhotoField(), buildField({ id: 'files', label: 'Documents', type: 'file' })];
  await request.post(`${server.apiUrl}/projects/${user.projectId}/forms`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { name: FORM_NAME, steps: [buildStep(fields)], layerIds: [] },
  });
  await app.openTab('Sync');
  await app.pressButton('Sync now');
}

async function submitSurvey(app: AppPage, siteLabel: string, addAttachments = async () => {}) {
  const wizard = new WizardPage(app);
  await app.openTab('Surveys');
  await wizard.startSurvey(FORM_NAME);
  await wizard.completeSiteStep(siteLabel);
  await addAttachments();
  await wizard.pressNext();
  await wizard.submitSurvey();
}

async function refuseSubmissions(app: AppPage, siteLabel: string, status: number, code: string) {
  await app.page.route('**/surveys/*', (route) =>
    route.request().postDataJSON()?.siteLabel === siteLabel
      ? route.fulfill({ status, json: { code, detail: 'injected' } })
      : route.fallback(),
  );
}

async function reconnectOnSlowLink(app: AppPage): Promise<void> {
  const devtools = await app.page.context().newCDPSession(app.page);
  await devtools.send('Network.enable');
  await Promise.all([
    app.setOffline(false),
    devtools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: SLOW_UPLOAD_BYTES_PER_SECOND,
    }),
  ]);
}

test('a queue from offline to uploading', async ({ app, server, captureScreen }) => {
  await joinNewProject(app, server);
  await app.getText('All synced').waitFor();
  await captureScreen('sync-all-synced');
  await app.setOffline(true);
  await app.getText(/^Nothing is waiting to upload/).waitFor();
  await captureScreen('sync-offline-empty');

  await submitSurvey(app, '8 Ridge Road, shed', async () => {
    await addLibraryPhotos(app, 'Main building', 3);
    await addPdfFile(app, 'Documents');
  });
  await submitSurvey(app, '10 Ridge Road', () => addLibraryPhotos(app, 'Main building', 1));
  for (const streetNumber of [12, 14, 16, 18]) {
    await submitSurvey(app, `${streetNumber} Ridge Road`);
  }
  await app.openTab('Sync');
  await app.getText('Site plan.pdf').waitFor();
  await captureScreen('sync-offline-queued');
  await app.pressButton(/^8 Ridge Road, shed Waiting/);
  await captureScreen('sync-long-queue');
  await app.pressButton(/^8 Ridge Road, shed Waiting/);

  await reconnectOnSlowLink(app);
  await app.getText('Uploaded').first().waitFor({ timeout: 90_000 });
  await captureScreen('sync-uploading');
});

test('failures', async ({ app, page, server, captureScreen }) => {
  await joinNewProject(app, server);
  await app.openTab('Surveys');
  const wizard = new WizardPage(app);
  await wizard.startSurvey(FORM_NAME);
  await wizard.completeSiteStep('2 Mill Lane');
  await wizard.closeWizard();
  await app.openTab('Sync');
  await page.route('**/surveys?*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await app.pressButton('Sync now');
  await app.getText('Couldn’t get updates').waitFor();
  await captureScreen('sync-pull-failed');

  await refuseSubmissions(app, '3 Quarry Track', 503, 'database_unavailable');
  await submitSurvey(app, '3 Quarry Track');
  await app.openTab('Sync');
  await app.getText(/^Trying again/).waitFor();
  await app.getButton('Sync now').waitFor();
  await captureScreen('sync-backing-off');

  while (await app.getText('Needs attention').isHidden()) {
    await app.pressButton('Sync now');
  }
  await refuseSubmissions(app, LONG_LABEL, 422, 'invalid_answer');
  await submitSurvey(app, LONG_LABEL);
  await app.openTab('Sync');
  await app.getButton('Retry all').waitFor();
  await app.getButton('Sync now').waitFor();
  await captureScreen('sync-failed');

  await app.openTab('Settings');
  await app.pressButton(/^Switch or join a project/);
  await app.enterInviteCode(await server.createProject('Stringybark Range fire'));
  await app.pressButton('Join project');
  await app.openTab('Sync');
  await app.setOffline(true);
  await app.pressButton(`Retry ${LONG_LABEL}`);
  await app.getText('In the queue').waitFor();
  await captureScreen('sync-other-project');
});
