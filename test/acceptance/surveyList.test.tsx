import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createTestDraft, submitTestSurvey } from '../factories/surveys';
import { fillField, pressButton, pressControl } from '../pages/controls';
import { findSurveyRow, listSiteLabels, openSurvey, openSurveyMenu } from '../pages/surveyListPage';
import { launchApp } from '../support/launchApp';
import { createTestContext, signInOnNewPhone } from '../support/testContext';
import { createRejectedSurvey } from '../sync/syncSteps';

async function uploadColleagueSurvey(context, siteLabel) {
  const colleague = await signInOnNewPhone(context, context.fakeServer.addUser(context.projectId));
  await submitTestSurvey(colleague, { siteLabel });
  await colleague.services.syncService.runSync();
}

async function launchOfflineWithDraftAndSubmission() {
  const context = await createTestContext();
  await createTestDraft(context, { siteLabel: 'Draft site' });
  await submitTestSurvey(context, { siteLabel: 'O’Neil Café' });
  context.phone.network.setStatus('disconnected');
  await launchApp(context.phone);
  await findSurveyRow('Draft site');
}

describe('acceptance check 7: whole row opens a survey', () => {
  // Jest has no layout, so e2e/surveyList.spec.ts taps the row's right edge by position.
  it('opens the wizard when the row itself is pressed', async () => {
    await launchOfflineWithDraftAndSubmission();

    await openSurvey('Draft site');

    expect(await screen.findByDisplayValue('Draft site')).toBeVisible();
  });
});

describe('acceptance check 11: no deleting submitted work', () => {
  it('offers no Delete in the menu of a submitted survey', async () => {
    await launchOfflineWithDraftAndSubmission();

    await openSurveyMenu('O’Neil Café');

    expect(await screen.findByText('Open survey')).toBeVisible();
    expect(screen.queryByText(/Delete/)).toBeNull();
  });
});

describe('the survey list', () => {
  it('deletes a local draft after confirmation', async () => {
    await launchOfflineWithDraftAndSubmission();

    await openSurveyMenu('Draft site');
    await pressButton('Delete draft');
    await pressButton('Delete');

    await waitFor(() => expect(listSiteLabels()).toEqual(['O’Neil Café']));
  });

  it('counts the waiting surveys in the offline banner', async () => {
    await launchOfflineWithDraftAndSubmission();

    expect(await screen.findByText('Offline · 1 survey waiting to upload')).toBeVisible();
  });

  it('filters by the status of a count card', async () => {
    await launchOfflineWithDraftAndSubmission();

    await pressControl('checkbox', 'Draft: 1');

    await waitFor(() => expect(listSiteLabels()).toEqual(['Draft site']));
  });

  it.each([
    ["cafe o'neil", ['O’Neil Café']],
    ['assessment draft', ['Draft site']],
    ['%', []],
  ])('searches for %j', async (search, expectedLabels) => {
    await launchOfflineWithDraftAndSubmission();

    await pressButton('Search');
    await fillField('Site, form or person', search);

    await waitFor(() => expect(listSiteLabels()).toEqual(expectedLabels));
  });

  it('shows the surveys of other authors only under All project', async () => {
    const context = await createTestContext();
    await uploadColleagueSurvey(context, 'Colleague site');
    await context.services.syncService.runSync();
    await launchApp(context.phone);
    await screen.findByText('No surveys yet. Tap New to start.');

    await pressControl('radio', 'All project');

    expect(await findSurveyRow('Colleague site')).toBeVisible();
  });

  it('shows the reason in the row of a rejected survey', async () => {
    const context = await createTestContext();
    const { siteLabel } = await createRejectedSurvey(context);

    await launchApp(context.phone);

    expect(await findSurveyRow(siteLabel)).toHaveTextContent(/Check the roof/);
  });

  it('syncs on pull-to-refresh', async () => {
    const context = await createTestContext();
    await uploadColleagueSurvey(context, 'Earlier site');
    await launchApp(context.phone);
    await pressControl('radio', 'All project');
    await findSurveyRow('Earlier site');
    await uploadColleagueSurvey(context, 'Later site');

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await findSurveyRow('Later site')).toBeVisible();
  });

  it('omits an unpublished form from the picker', async () => {
    const context = await createTestContext();
    context.fakeServer.publishForm({ ...context.form, published: false });
    await launchApp(context.phone);

    await pressButton('New');

    expect(await screen.findByText('No forms yet')).toBeVisible();
  });

  it('tells a removed member that their work is safe', async () => {
    const context = await createTestContext();
    context.user.roles.set(context.projectId, null);

    await launchApp(context.phone);

    expect(await screen.findByText(/Your own surveys are safe on this phone/)).toBeVisible();
  });
});
