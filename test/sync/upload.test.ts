import { attachTestPhoto, createTestDraft, submitTestSurvey } from '../factories/surveys';
import { createTestContext, signInOnNewPhone } from '../support/testContext';
import {
  ATTACHMENT_UPLOAD,
  countRequests,
  dropRequest,
  holdNextRequest,
  SURVEY_PULL,
  SURVEY_PUT,
} from './faults';
import {
  createRejectedSurvey,
  getLocalSurvey,
  getRemoteSurvey,
  listLocalAttachments,
  reopenAndEditSurvey,
  resubmitSurvey,
  runSync,
  syncTestSurvey,
  waitUntilIdle,
} from './syncSteps';

function listWriteMethods({ fakeServer }) {
  return fakeServer.requestLog
    .filter((entry) => SURVEY_PUT.test(entry) || ATTACHMENT_UPLOAD.test(entry))
    .map((entry) => entry.split(' ')[0]);
}

describe('sending the outbox', () => {
  it('keeps a draft on the phone', async () => {
    const context = await createTestContext();
    await createTestDraft(context, { photoCount: 1 });

    await runSync(context);

    expect(listWriteMethods(context)).toEqual([]);
  });

  it('sends the answers of every survey before any photo', async () => {
    const context = await createTestContext();
    await submitTestSurvey(context, { photoCount: 1 });
    await submitTestSurvey(context, { photoCount: 1 });
    await submitTestSurvey(context, { photoCount: 1 });

    await runSync(context);

    expect(listWriteMethods(context)).toEqual(['PUT', 'PUT', 'PUT', 'POST', 'POST', 'POST']);
  });

  it('sends answers submitted during a run before the photos of the next survey', async () => {
    const context = await createTestContext();
    await submitTestSurvey(context, { photoCount: 1 });
    await submitTestSurvey(context, { photoCount: 1 });
    const upload = holdNextRequest(context.fakeServer, ATTACHMENT_UPLOAD);
    const run = runSync(context);
    await upload.arrival;

    await submitTestSurvey(context);
    upload.releaseRequest();
    await run;

    expect(listWriteMethods(context)).toEqual(['PUT', 'PUT', 'POST', 'PUT', 'POST']);
  });

  it('uploads two attachments at a time', async () => {
    const context = await createTestContext();
    await submitTestSurvey(context, { photoCount: 3 });
    const uploads = [1, 2].map(() => holdNextRequest(context.fakeServer, ATTACHMENT_UPLOAD));

    const run = runSync(context);
    await waitUntilIdle();
    const startedCount = countRequests(context.fakeServer, ATTACHMENT_UPLOAD);
    uploads.forEach((upload) => upload.releaseRequest());
    await run;

    expect(startedCount).toBe(2);
  });

  it('keeps a survey pending until its last attachment is stored', async () => {
    const context = await createTestContext();
    const { id } = await submitTestSurvey(context, { photoCount: 2 });
    context.fakeServer.interceptNextRequest(ATTACHMENT_UPLOAD, dropRequest);

    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({
      status: 'submitted',
      syncState: 'pending',
    });
  });

  it('repeats the PUT when no receipt reports the survey as synced', async () => {
    const context = await createTestContext();
    context.fakeServer.interceptNextRequest(ATTACHMENT_UPLOAD, async (processRequest) => {
      const receipt = await (await processRequest()).json();
      return Response.json({ ...receipt, surveyStatus: 'submitted' });
    });

    await syncTestSurvey(context, { photoCount: 1 });

    expect(listWriteMethods(context)).toEqual(['PUT', 'POST', 'PUT']);
  });

  it('sends the other surveys when one is refused', async () => {
    const context = await createTestContext();
    await submitTestSurvey(context);
    context.fakeServer.failNextRequest({ status: 422 });

    const { id } = await syncTestSurvey(context, { photoCount: 1 });

    expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
  });

  it('shares one more run between the calls made during a run', async () => {
    const context = await createTestContext();
    const pull = holdNextRequest(context.fakeServer, SURVEY_PULL);
    void runSync(context);
    await pull.arrival;
    const pullCount = countRequests(context.fakeServer, SURVEY_PULL);

    const laterRuns = [runSync(context), runSync(context), runSync(context)];
    pull.releaseRequest();
    await Promise.all(laterRuns);

    expect(countRequests(context.fakeServer, SURVEY_PULL)).toBe(pullCount + 1);
  });
});

describe('a survey reopened while an upload is in flight', () => {
  /** Of four photos, the first is refused, two are in flight and the last has not started. */
  async function reopenDuringUpload() {
    const context = await createTestContext();
    const { fakeServer } = context;
    const { id } = await submitTestSurvey(context, { photoCount: 4 });
    fakeServer.failNextRequest({ status: 422, route: ATTACHMENT_UPLOAD });
    const uploads = [1, 2].map(() => holdNextRequest(fakeServer, ATTACHMENT_UPLOAD));
    const run = runSync(context);
    await waitUntilIdle();
    await reopenAndEditSurvey(context, id, 'Corrected');

    function finishRun() {
      uploads.forEach((upload) => upload.releaseRequest());
      return run;
    }
    return { context, id, finishRun };
  }

  it('stays a draft with its edit', async () => {
    const { context, id, finishRun } = await reopenDuringUpload();

    await finishRun();

    expect(await getLocalSurvey(context, id)).toMatchObject({
      status: 'draft',
      syncState: 'local',
      answers: { notes: 'Corrected' },
    });
  });

  it('records the uploads that were in flight, and starts no other', async () => {
    const { context, id, finishRun } = await reopenDuringUpload();

    await finishRun();

    const uploadStates = (await listLocalAttachments(context, id)).map(
      (photo) => photo.uploadState,
    );
    expect(uploadStates).toEqual(['error', 'done', 'done', 'pending']);
  });

  it('syncs the new submission when it is submitted before the upload ends', async () => {
    const { context, id, finishRun } = await reopenDuringUpload();

    await context.services.surveyService.submitSurvey(id);
    await finishRun();

    expect(getRemoteSurvey(context, id)).toMatchObject({
      status: 'synced',
      answers: { notes: 'Corrected' },
    });
  });
});

describe('competing submissions', () => {
  it('restores the correction when an earlier submission reaches the server after it', async () => {
    const context = await createTestContext();
    const latePut = holdNextRequest(context.fakeServer, SURVEY_PUT);
    latePut.releaseRequest(async () => new Response('Request Timeout', { status: 408 }));
    const { id } = await syncTestSurvey(context);
    await resubmitSurvey(context, id, 'Corrected');
    await runSync(context);

    await context.fakeServer.handleRequest(await latePut.arrival);
    await runSync(context);

    expect(getRemoteSurvey(context, id).answers).toEqual({ notes: 'Corrected' });
  });

  describe('when the author resubmits from another phone during an upload', () => {
    async function supersedeSubmission() {
      const context = await createTestContext();
      const { id } = await createRejectedSurvey(context);
      const otherPhone = await signInOnNewPhone(context, context.user);
      await reopenAndEditSurvey(context, id, 'First phone');
      const photo = await attachTestPhoto(context, id);
      await context.services.surveyService.submitSurvey(id);
      context.fakeServer.interceptNextRequest(ATTACHMENT_UPLOAD, dropRequest);
      await runSync(context);
      await resubmitSurvey(otherPhone, id, 'Second phone');
      await runSync(otherPhone);
      return { context, id, photo };
    }

    it('takes the last write', async () => {
      const { context, id } = await supersedeSubmission();

      await context.services.syncService.runSyncWithoutBackoff();

      expect(await getLocalSurvey(context, id)).toMatchObject({
        syncState: 'uploaded',
        answers: { notes: 'Second phone' },
      });
    });

    it('still uploads the photo of the superseded submission', async () => {
      const { context, photo } = await supersedeSubmission();

      await context.services.syncService.runSyncWithoutBackoff();

      expect(context.fakeServer.state.attachmentFiles.has(photo.id)).toBe(true);
    });
  });
});
