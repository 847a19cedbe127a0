import { expect } from '@playwright/test';

import type { AppPage } from './appPage';
import { WizardPage } from './wizardPage';

/** Submits a Rapid damage assessment from its Photos step, and returns the server's files. */
export async function submitAndDownloadPhotos(app: AppPage): Promise<Buffer[]> {
  const wizard = new WizardPage(app);
  await wizard.pressNext();
  await wizard.pressNext();
  const [request] = await Promise.all([
    app.page.waitForRequest((candidate) => candidate.method() === 'PUT'),
    wizard.submitSurvey(),
  ]);
  const { siteLabel, attachments } = request.postDataJSON();
  await expect(wizard.getSurveyRow(siteLabel)).toContainText('Synced');

  const headers = { authorization: await request.headerValue('authorization') };
  return Promise.all(
    attachments.map(async ({ id }) => {
      const url = new URL(`/attachments/${id}`, request.url());
      return (await app.page.request.get(url.href, { headers })).body();
    }),
  );
}
