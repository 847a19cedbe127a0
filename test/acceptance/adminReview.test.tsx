import { FlashList } from '@shopify/flash-list';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import { buildAttachment } from '../factories/attachments';
import { buildField, buildForm, buildPhotoField, buildStep } from '../factories/forms';
import { addReceivedSurvey, addResubmission } from '../factories/receivedSurveys';
import { findButton, launchAdminScreen } from '../pages/adminPage';
import { fillField, pressButton, pressControl } from '../pages/controls';
import { findSurveyRow, openSurvey } from '../pages/surveyListPage';
import { createTestContext } from '../support/testContext';

const EXPORT_ROUTE = /\/export$/;
const DAMAGE_FIELD = buildField({
  id: 'damage',
  label: 'Damage level',
  type: 'single_choice',
  options: ['Minor', 'Destroyed'],
});

/** "14 Ridge Road" arrived today from "Test User 2", and "2 Mill Lane" years ago from the admin. */
async function createProjectWithSurveys() {
  const context = await createTestContext({
    role: 'admin',
    steps: [buildStep([DAMAGE_FIELD, buildPhotoField()])],
  });
  const author = context.fakeServer.addUser(context.projectId);
  addReceivedSurvey(context, {
    siteLabel: '2 Mill Lane',
    answers: { damage: 'Destroyed' },
    submittedAt: '2020-01-01T00:00:00Z',
  });
  const survey = addReceivedSurvey(context, { author, answers: { damage: 'Destroyed' } });
  return { ...context, survey };
}

async function openReceivedSurvey(context, siteLabel = '14 Ridge Road') {
  await launchAdminScreen(context, 'Review surveys');
  await openSurvey(siteLabel);
  await screen.findByText('History');
}

async function submitRejection(reason) {
  await pressButton('Reject');
  await fillField('Reason', reason);
  await pressButton('Reject survey');
}

async function expectOnlySurvey(siteLabel) {
  expect(await screen.findByText('1 survey')).toBeVisible();
  expect(await findSurveyRow(siteLabel)).toBeVisible();
}

describe('the review list', () => {
  it('searches by site', async () => {
    await launchAdminScreen(await createProjectWithSurveys(), 'Review surveys');

    await fillField('Site or person', ' mill ');

    await expectOnlySurvey('2 Mill Lane');
  });

  it.each([
    ['Form: All forms', /Rural losses/, 'Hay shed'],
    ['Status: Any status', /Rejected/, '14 Ridge Road'],
    ['Author: Everyone', /Test User 2/, '14 Ridge Road'],
  ])('narrows "%s" to %s', async (filterName, optionName, expectedSiteLabel) => {
    const context = await createProjectWithSurveys();
    const form = context.fakeServer.publishForm(
      buildForm(context.projectId, { name: 'Rural losses' }),
    );
    addReceivedSurvey({ ...context, form }, { siteLabel: 'Hay shed' });
    context.fakeServer.rejectSurvey(context.survey.id, 'Wrong house');
    await launchAdminScreen(context, 'Review surveys');

    await pressButton(filterName);
    await pressControl('radio', optionName);

    await expectOnlySurvey(expectedSiteLabel);
  });

  it('appends the next page at the end of the list', async () => {
    const context = await createTestContext({ role: 'admin' });
    range(51).forEach(() => addReceivedSurvey(context));
    await launchAdminScreen(context, 'Review surveys');
    await screen.findByText('51 surveys');
    const list = screen.UNSAFE_getAllByType(FlashList).at(-1);

    await fireEventAsync(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(51));
  });
});

describe('a received survey', () => {
  it('labels its answers from the form version that it used', async () => {
    const context = await createProjectWithSurveys();
    context.fakeServer.publishForm({ ...context.form, steps: [buildStep([buildField()])] });

    await openReceivedSurvey(context);

    expect(screen.getByText('Damage level')).toBeVisible();
    expect(screen.getByText('Destroyed')).toBeVisible();
  });

  it('cannot be rejected while an attachment is missing', async () => {
    const context = await createProjectWithSurveys();
    addResubmission(context, context.survey, { attachments: [buildAttachment(new Uint8Array(8))] });

    await openReceivedSurvey(context);

    expect(screen.getByText('1 photo still to come')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
  });

  it('flags a photo that was taken far from the site', async () => {
    const context = await createProjectWithSurveys();
    const photo = buildAttachment(new Uint8Array(8), { lat: -35.7228, lon: 150.1773 });
    addResubmission(context, context.survey, { attachments: [photo] });

    await openReceivedSurvey(context);

    expect(screen.getByText('Photo 1 was taken 1.2 km from this site.')).toBeVisible();
  });

  it('cannot be rejected with a blank reason', async () => {
    await openReceivedSurvey(await createProjectWithSurveys());

    await submitRejection('  ');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Say what needs to change/);
  });

  it('is rejected with the typed reason', async () => {
    const context = await createProjectWithSurveys();
    await openReceivedSurvey(context);

    await submitRejection('Wrong house');
    await screen.findByText('Sent back to Test User 2.');

    expect(context.survey.current.rejection).toMatchObject({ reason: 'Wrong house' });
    expect(await screen.findByText('Waiting for changes')).toBeVisible();
  });

  it('keeps the reason after a failed rejection', async () => {
    const context = await createProjectWithSurveys();
    await openReceivedSurvey(context);
    context.fakeServer.failNextRequest({ status: 503, route: /reject/ });

    await submitRejection('Wrong house');

    expect(await screen.findByRole('alert')).toHaveTextContent(/server is having trouble/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong house');
  });

  it('shows a newer submission instead of rejecting it unseen', async () => {
    const context = await createProjectWithSurveys();
    await openReceivedSurvey(context);
    addResubmission(context, context.survey, { answers: { damage: 'Minor' } });

    await submitRejection('Wrong house');
    await screen.findByText(/has sent a newer version/);

    expect(await screen.findByText('Minor')).toBeVisible();
    expect(context.survey.current.rejection).toBeNull();
  });

  it('opens the answers of an earlier submission from its history', async () => {
    const context = await createProjectWithSurveys();
    addResubmission(context, context.survey, { answers: { damage: 'Minor' } });
    await openReceivedSurvey(context);

    await pressButton(/Submitted by Test User 2/);

    expect(await screen.findByText('Destroyed')).toBeVisible();
  });

  it('shares its PDF report', async () => {
    const context = await createProjectWithSurveys();
    await openReceivedSurvey(context);

    await pressButton('PDF report');

    await waitFor(() =>
      expect(context.phone.sharing.sharedFiles).toMatchObject([{ mime: 'application/pdf' }]),
    );
  });
});

describe('Summary', () => {
  it.each([
    ['Today', 'Destroyed: 1 survey'],
    ['All time', 'Destroyed: 2 surveys'],
  ])('counts each option for "%s"', async (period, expectedBar) => {
    await launchAdminScreen(await createProjectWithSurveys(), 'Summary');

    await pressControl('radio', period);

    expect(await findButton(expectedBar)).toBeVisible();
  });

  it('lists exactly the surveys that a bar counts', async () => {
    const context = await createProjectWithSurveys();
    addReceivedSurvey(context, { siteLabel: 'Hay shed', answers: { damage: 'Minor' } });
    const { id } = addReceivedSurvey(context, {
      siteLabel: 'Hall',
      answers: { damage: 'Destroyed' },
    });
    context.fakeServer.rejectSurvey(id, 'Wrong building');
    await launchAdminScreen(context, 'Summary');

    await pressButton('Destroyed: 1 survey');

    await expectOnlySurvey('14 Ridge Road');
  });
});

describe('Export', () => {
  it('estimates the size for the chosen period', async () => {
    await launchAdminScreen(await createProjectWithSurveys(), 'Export');
    await screen.findByText(/About 4 KB/);

    await pressControl('radio', 'Today');

    expect(await screen.findByText(/About 2 KB/)).toBeVisible();
  });

  it('opens the share sheet with the chosen format', async () => {
    const context = await createProjectWithSurveys();
    await launchAdminScreen(context, 'Export');

    await pressControl('radio', /ZIP/);
    await pressButton('Export 2 surveys');
    await screen.findByText('Your export is ready');

    expect(context.phone.sharing.sharedFiles).toMatchObject([{ mime: 'application/zip' }]);
  });

  it('returns to the options without an error when cancelled', async () => {
    const context = await createProjectWithSurveys();
    context.fakeServer.interceptNextRequest(EXPORT_ROUTE, () => new Promise(() => undefined));
    await launchAdminScreen(context, 'Export');
    await pressButton('Export 2 surveys');

    await pressButton('Cancel export');

    expect(await findButton('Export 2 surveys')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('asks before leaving a download', async () => {
    const context = await createProjectWithSurveys();
    context.fakeServer.interceptNextRequest(EXPORT_ROUTE, () => new Promise(() => undefined));
    await launchAdminScreen(context, 'Export');
    await pressButton('Export 2 surveys');
    await screen.findByLabelText('Export progress');

    await pressButton('Go back');
    await pressButton('Stop export');

    expect(await findButton('Switch project')).toBeVisible();
  });

  it('shows a failed download', async () => {
    const context = await createProjectWithSurveys();
    context.fakeServer.failNextRequest({ status: 500, route: EXPORT_ROUTE });
    await launchAdminScreen(context, 'Export');

    await pressButton('Export 2 surveys');

    expect(await screen.findByRole('alert')).toHaveTextContent(/server is having trouble/);
  });

  it('is disabled without surveys', async () => {
    await launchAdminScreen(await createTestContext({ role: 'admin' }), 'Export');

    await screen.findByText('No surveys to export');

    expect(await findButton(/^Export/)).toBeDisabled();
  });
});
