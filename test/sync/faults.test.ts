import { submitTestSurvey } from '../factories/surveys';
import { createTestContext, restartServices } from '../support/testContext';
import {
  answerAsCaptivePortal,
  ATTACHMENT_UPLOAD,
  countRequests,
  dropResponse,
  SURVEY_PUT,
} from './faults';
import {
  createRejectedSurvey,
  getLocalSurvey,
  getRemoteSurvey,
  getSession,
  listLocalAttachments,
  resubmitSurvey,
  runSync,
  runSyncsWithoutBackoff,
  syncTestSurvey,
  waitUntilIdle,
} from './syncSteps';

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['stalls forever', () => new Promise(() => undefined)],
  ['gets HTML with status 200 from a captive portal', answerAsCaptivePortal],
  ['gets JSON with status 200 from a captive portal', async () => Response.json({ captive: true })],
  ['gets status 401 from a proxy', async () => new Response('Log in', { status: 401 })],
])('a request that %s', (_description, fault) => {
  async function syncThroughFault(route) {
    const context = await createTestContext();
    const survey = await submitTestSurvey(context, { photoCount: 1 });
    context.fakeServer.interceptNextRequest(route, fault);
    const run = runSync(context);
    await waitUntilIdle();
    jest.advanceTimersByTime(60_000);
    await run;
    return { context, survey };
  }

  it.each([SURVEY_PUT, ATTACHMENT_UPLOAD])('leaves the survey pending on %s', async (route) => {
    const { context, survey } = await syncThroughFault(route);

    expect(await getLocalSurvey(context, survey.id)).toMatchObject({ syncState: 'pending' });
    expect(await listLocalAttachments(context, survey.id)).toMatchObject([
      { uploadState: 'pending' },
    ]);
  });

  it.each([SURVEY_PUT, ATTACHMENT_UPLOAD])('keeps the session on %s', async (route) => {
    const { context } = await syncThroughFault(route);

    expect(getSession(context).status).toBe('signed_in');
  });
});

describe('termination', () => {
  async function terminateDuringRequest(context, route, fault) {
    context.fakeServer.interceptNextRequest(route, async (processRequest) => {
      await waitUntilIdle();
      context.phone.terminateProcess();
      return fault(processRequest);
    });
    void runSync(context);
    await waitUntilIdle();
    await waitUntilIdle();
    return restartServices(context);
  }

  it('mid-upload resends only the interrupted photo', async () => {
    const context = await createTestContext();
    const { id } = await submitTestSurvey(context, { photoCount: 3 });
    const relaunched = await terminateDuringRequest(
      context,
      ATTACHMENT_UPLOAD,
      () => new Promise(() => undefined),
    );

    await runSync(relaunched);

    expect(await getLocalSurvey(relaunched, id)).toMatchObject({ status: 'synced' });
    expect(countRequests(context.fakeServer, ATTACHMENT_UPLOAD)).toBe(4);
  });

  it.each([SURVEY_PUT, ATTACHMENT_UPLOAD])(
    'between the commit of %s and the local write sends nothing twice',
    async (route) => {
      const context = await createTestContext();
      const { id } = await submitTestSurvey(context, { photoCount: 1 });
      const relaunched = await terminateDuringRequest(context, route, (processRequest) =>
        processRequest(),
      );

      await runSync(relaunched);

      expect(await getLocalSurvey(relaunched, id)).toMatchObject({ status: 'synced' });
      expect(context.fakeServer.state.surveys.get(id).submissions).toHaveLength(1);
      expect(countRequests(context.fakeServer, ATTACHMENT_UPLOAD)).toBe(1);
    },
  );
});

describe('a response lost after the commit', () => {
  it('does not undo a rejection when the PUT is replayed', async () => {
    const context = await createTestContext();
    context.fakeServer.interceptNextRequest(SURVEY_PUT, dropResponse);
    context.fakeServer.failNextRequest({ status: 503, route: /^GET/ });
    const { id } = await syncTestSurvey(context);
    context.fakeServer.rejectSurvey(id, 'Check the roof');

    await runSyncsWithoutBackoff(context, 1);

    expect(countRequests(context.fakeServer, SURVEY_PUT)).toBe(2);
    expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'rejected' });
  });
});

describe('a wrong clock', () => {
  it.each([DAY_MS, -DAY_MS])(
    'of %i ms does not stop a correction from becoming current',
    async (offsetMs) => {
      const context = await createTestContext();
      const { id } = await createRejectedSurvey(context);
      context.phone.clock.advanceTime(offsetMs);

      await resubmitSurvey(context, id, 'Corrected');
      await runSync(context);

      expect(await getLocalSurvey(context, id)).toMatchObject({
        status: 'synced',
        answers: { notes: 'Corrected' },
      });
    },
  );

  it.each([DAY_MS, 600_000])(
    'set back %i ms after Submit does not delay the upload',
    async (offsetMs) => {
      const context = await createTestContext();
      const { id } = await submitTestSurvey(context);

      context.phone.clock.advanceTime(-offsetMs);
      await runSync(context);

      expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
    },
  );

  it.each([DAY_MS, 600_000])('set back %i ms does not lengthen a backoff', async (offsetMs) => {
    const context = await createTestContext();
    context.fakeServer.failNextRequest({ status: 503 });
    const { id } = await syncTestSurvey(context);

    context.phone.clock.advanceTime(-offsetMs);
    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
  });

  it('does not end the session', async () => {
    const context = await createTestContext();
    context.phone.clock.advanceTime(365 * DAY_MS);

    const relaunched = await restartServices(context);
    await runSync(relaunched);

    expect(getSession(relaunched).status).toBe('signed_in');
  });
});

describe('a queued photo whose file has disappeared', () => {
  async function syncWithoutFirstPhoto() {
    const context = await createTestContext();
    const { fileSystem } = context.phone;
    const { id } = await submitTestSurvey(context, { photoCount: 3 });
    const [lostPhoto] = await listLocalAttachments(context, id);
    await fileSystem.deleteFile(fileSystem.getDocumentUri(lostPhoto.localPath));
    await runSync(context);
    return { context, id, lostPhoto };
  }

  it('puts the survey in error at once', async () => {
    const { context, id } = await syncWithoutFirstPhoto();

    expect(await getLocalSurvey(context, id)).toMatchObject({
      syncState: 'error',
      syncError: 'file_missing',
    });
  });

  it('does not stop the other photos', async () => {
    const { context, id, lostPhoto } = await syncWithoutFirstPhoto();

    expect(getRemoteSurvey(context, id).missingAttachmentIds).toEqual([lostPhoto.id]);
  });

  it('can be removed from the reopened survey, which then syncs', async () => {
    const { context, id, lostPhoto } = await syncWithoutFirstPhoto();
    const { surveyService, attachmentServices } = context.services;

    await surveyService.reopenSurvey(id);
    await attachmentServices.attachmentEditor.removeAttachment(lostPhoto);
    await surveyService.submitSurvey(id);
    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
  });
});
