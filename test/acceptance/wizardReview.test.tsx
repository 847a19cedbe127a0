import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import { buildField, buildPhotoField, buildStep } from '../factories/forms';
import { createJpeg } from '../fixtures/images';
import { fillField, pressButton, pressControl } from '../pages/controls';
import { addLibraryPhotos } from '../pages/photoField';
import { findSurveyRow, openSurvey, startSurvey } from '../pages/surveyListPage';
import {
  completeSiteStep,
  findStep,
  findSubmitButton,
  pressNext,
  pressSubmit,
  submitSurvey,
} from '../pages/wizardPage';
import { launchApp } from '../support/launchApp';
import { launchDraft } from '../support/launchDraft';
import { createTestContext, signInOnNewPhone } from '../support/testContext';
import { syncTestSurvey } from '../sync/syncSteps';

const SITE_LABEL = '14 Ridge Road';

function launchReview(fields = [buildField()], answers = {}) {
  return launchDraft(fields, { stepIndex: 2, answers });
}

function listSubmissions({ state }) {
  return [...state.surveys.values()].flatMap((survey) => survey.submissions);
}

describe('acceptance check 6: offline capture and upload', () => {
  async function submitOffline() {
    const context = await createTestContext();
    context.phone.network.setStatus('disconnected');
    await launchApp(context.phone);
    await startSurvey();
    await completeSiteStep(SITE_LABEL);
    await addLibraryPhotos(context.phone, 'Main building', 2);
    await pressNext();
    await submitSurvey();
    return context;
  }

  it('shows the survey as pending while offline', async () => {
    await submitOffline();

    expect(await within(await findSurveyRow(SITE_LABEL)).findByText('Pending')).toBeVisible();
  });

  it('syncs the survey and its photos after reconnection', async () => {
    const { fakeServer, phone } = await submitOffline();

    await act(async () => phone.network.setStatus('online'));

    expect(await within(await findSurveyRow(SITE_LABEL)).findByText('Synced')).toBeVisible();
    expect(fakeServer.state.attachmentFiles.size).toBe(2);
  });
});

describe('Review', () => {
  it('lists the answers', async () => {
    await launchReview([buildField()], { notes: 'Chimney standing' });

    expect(await screen.findByText('Chimney standing')).toBeVisible();
    expect(screen.getByText('35.7120° S, 150.1773° E · ±4 m')).toBeVisible();
  });

  it('reopens from a step opened with Edit', async () => {
    await launchReview();

    await pressButton('Edit Site');
    await pressButton('Return to Review');

    expect(await findStep(3)).toBeVisible();
  });

  it('opens the first invalid step on Submit', async () => {
    await launchReview([buildPhotoField({ minCount: 2 })]);

    await pressSubmit();

    expect(await findStep(2)).toBeVisible();
    expect(screen.getByText(/at least 2 photos/)).toBeVisible();
  });

  it('submits once on a double tap', async () => {
    const { fakeServer } = await launchReview();
    const submitButton = await findSubmitButton();

    await act(async () => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });
    await screen.findByText(/has been uploaded/);

    expect(listSubmissions(fakeServer)).toHaveLength(1);
  });

  it('disables Submit for the second tap of a double tap on Next', async () => {
    await launchDraft([buildField()]);

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('offers the next survey on the same form after Submit', async () => {
    await launchReview();
    await pressSubmit();

    await pressButton('Start next survey');

    expect(await screen.findByLabelText('Site label')).toHaveDisplayValue('');
    expect(screen.getByText('Test assessment')).toBeVisible();
  });
});

describe('a photo that is still processing', () => {
  async function leaveStepDuringProcessing(content) {
    const { phone } = await launchDraft([buildPhotoField({ minCount: 1 })]);
    const encoderLock = new Mutex();
    const finishProcessing = await encoderLock.acquire();
    const encodeJpeg = phone.photos.encodeJpeg.bind(phone.photos);
    phone.photos.encodeJpeg = (...parameters) =>
      encoderLock.runExclusive(() => encodeJpeg(...parameters));
    phone.photos.selectPhoto(content);
    await screen.findByRole('button', { name: 'From library for Main building', disabled: false });
    await pressButton('From library for Main building');
    await screen.findByText('1 / max 20');
    await pressNext();
    return finishProcessing;
  }

  it('disables Submit', async () => {
    await leaveStepDuringProcessing(createJpeg());

    expect(screen.getByRole('button', { name: 'Saving 1 photo…' })).toBeDisabled();
  });

  it('enables Submit when it finishes', async () => {
    const finishProcessing = await leaveStepDuringProcessing(createJpeg());

    finishProcessing();

    expect(await findSubmitButton()).toBeVisible();
  });

  it('is reported on Review when it fails', async () => {
    const finishProcessing = await leaveStepDuringProcessing(new Uint8Array([1, 2, 3]));

    finishProcessing();

    expect(await screen.findByText(/^1 photo couldn’t be saved/)).toBeVisible();
  });
});

describe('a locked survey', () => {
  it('opens on its own form version', async () => {
    const context = await createTestContext();
    await syncTestSurvey(context);
    const steps = [buildStep([buildField({ label: 'Remarks' })])];
    context.fakeServer.publishForm({ ...context.form, steps });
    await context.services.syncService.runSync();
    await launchApp(context.phone);

    await openSurvey(SITE_LABEL);

    expect(await screen.findByText('Notes')).toBeVisible();
  });

  it('is read-only for another person, even when rejected', async () => {
    const author = await createTestContext();
    author.fakeServer.rejectSurvey((await syncTestSurvey(author)).id, 'Wrong house');
    const colleague = await signInOnNewPhone(author, author.fakeServer.addUser(author.projectId));
    await launchApp(colleague.phone);

    await pressControl('radio', 'All project');
    await openSurvey(SITE_LABEL);
    await screen.findByText('Notes');

    expect(screen.getByText(author.user.name)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Edit|Submit|Reopen)/ })).toBeNull();
  });

  it('offers its PDF report once the server holds it', async () => {
    const context = await createTestContext();
    await syncTestSurvey(context);
    await launchApp(context.phone);

    await openSurvey(SITE_LABEL);

    expect(await screen.findByRole('button', { name: 'PDF report' })).toBeVisible();
  });
});

describe('a rejected survey', () => {
  async function openRejectedSurvey() {
    const context = await createTestContext();
    context.fakeServer.rejectSurvey((await syncTestSurvey(context)).id, 'Describe the roof');
    await context.services.syncService.runSync();
    await launchApp(context.phone);
    await openSurvey(SITE_LABEL);
    return context;
  }

  it('shows its reason in the step being corrected', async () => {
    await openRejectedSurvey();

    await pressButton('Edit Damage');

    expect(screen.getByText('Describe the roof')).toBeVisible();
  });

  it('is corrected and submitted again by its author', async () => {
    const { fakeServer } = await openRejectedSurvey();

    await pressButton('Edit Damage');
    await fillField('Notes', 'Roof gone');
    await pressButton('Return to Review');
    await pressSubmit();
    await screen.findByText(/has been uploaded/);

    expect(listSubmissions(fakeServer).map(({ answers }) => answers)).toEqual([
      {},
      { notes: 'Roof gone' },
    ]);
  });
});

describe('a survey in sync error', () => {
  async function openFailedSurvey() {
    const context = await createTestContext();
    context.fakeServer.failNextRequest({ status: 422, route: /^PUT/ });
    await syncTestSurvey(context);
    await launchApp(context.phone);
    await openSurvey(SITE_LABEL);
    return context;
  }

  it('says why, and that the work is safe', async () => {
    await openFailedSurvey();

    expect(await screen.findByText(/answers needs fixing.*safe on this phone/)).toBeVisible();
  });

  it('uploads on Retry', async () => {
    const { fakeServer } = await openFailedSurvey();

    await pressButton('Retry');

    await waitFor(() => expect(listSubmissions(fakeServer)).toHaveLength(1));
  });

  it('becomes editable on Reopen', async () => {
    await openFailedSurvey();

    await pressButton('Reopen');
    await pressButton('Reopen as draft');

    expect(await screen.findByRole('button', { name: 'Edit Damage' })).toBeVisible();
  });
});
