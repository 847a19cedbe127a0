import { range } from 'es-toolkit/math/range';

import { submitTestSurvey } from '../factories/surveys';
import { createTestContext } from '../support/testContext';
import { ATTACHMENT_UPLOAD, countRequests, holdNextRequest, SURVEY_PUT } from './faults';
import {
  getLocalSurvey,
  runSync,
  runSyncsWithoutBackoff,
  syncTestSurvey,
  waitUntilIdle,
} from './syncSteps';

function failRequests({ fakeServer }, route, requestCount) {
  range(requestCount).forEach(() => fakeServer.failNextRequest({ status: 503, route }));
}

describe.each([
  ['survey', SURVEY_PUT],
  ['attachment', ATTACHMENT_UPLOAD],
])('a failing %s item', (_type, route) => {
  it.each([
    [29_000, 'pending'],
    [30_000, 'uploaded'],
  ])('%i ms after its first failure, a sync leaves the survey %s', async (elapsedMs, syncState) => {
    const context = await createTestContext();
    const now = Date.now();
    const getCurrentTime = jest.spyOn(context.phone.clock, 'getCurrentTime');
    getCurrentTime.mockReturnValue(new Date(now));
    failRequests(context, route, 1);
    const { id } = await syncTestSurvey(context, { photoCount: 1 });

    getCurrentTime.mockReturnValue(new Date(now + elapsedMs));
    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({ syncState });
  });

  it.each([
    [5, { syncState: 'pending', syncError: null }],
    [6, { syncState: 'error', syncError: 'internal_error' }],
  ])('after %i failures, has a survey with %o', async (failureCount, expectedState) => {
    const context = await createTestContext();
    const { id } = await submitTestSurvey(context, { photoCount: 1 });
    failRequests(context, route, failureCount);

    await runSyncsWithoutBackoff(context, failureCount);

    expect(await getLocalSurvey(context, id)).toMatchObject(expectedState);
  });

  it.each([
    [404, 'not_found'],
    [413, 'payload_too_large'],
    [422, 'invalid_answer'],
  ])('goes straight to error on status %i', async (status, syncError) => {
    const context = await createTestContext();
    context.fakeServer.failNextRequest({ status, route });

    const { id } = await syncTestSurvey(context, { photoCount: 1 });

    expect(await getLocalSurvey(context, id)).toMatchObject({ syncState: 'error', syncError });
  });
});

it.each(['disconnected', 'unreachable'])(
  'uses no attempt while the network is %s',
  async (status) => {
    const context = await createTestContext();
    context.phone.network.setStatus(status);

    await syncTestSurvey(context);

    expect(await context.services.syncService.listPendingItems()).toMatchObject([{ attempts: 0 }]);
  },
);

it('uses no attempt on a 401', async () => {
  const context = await createTestContext();
  context.fakeServer.expireSessions();

  await syncTestSurvey(context);

  expect(await context.services.syncService.listPendingItems()).toMatchObject([{ attempts: 0 }]);
});

it('retries attachments one at a time', async () => {
  const context = await createTestContext();
  failRequests(context, ATTACHMENT_UPLOAD, 2);
  await syncTestSurvey(context, { photoCount: 2 });
  const upload = holdNextRequest(context.fakeServer, ATTACHMENT_UPLOAD);

  const run = runSyncsWithoutBackoff(context, 1);
  await waitUntilIdle();
  const retryCount = countRequests(context.fakeServer, ATTACHMENT_UPLOAD) - 2;
  upload.releaseRequest();
  await run;

  expect(retryCount).toBe(1);
});

describe('a survey in error', () => {
  async function createFailedSurvey(context) {
    context.fakeServer.failNextRequest({ status: 422, route: SURVEY_PUT });
    return syncTestSurvey(context);
  }

  it('is not sent again without a manual retry', async () => {
    const context = await createTestContext();
    await createFailedSurvey(context);

    await runSyncsWithoutBackoff(context, 1);

    expect(countRequests(context.fakeServer, SURVEY_PUT)).toBe(1);
  });

  it('is the only one that its Retry sends', async () => {
    const context = await createTestContext();
    const { syncService } = context.services;
    const retriedSurvey = await createFailedSurvey(context);
    const otherSurvey = await createFailedSurvey(context);

    await syncService.retrySurvey(retriedSurvey.id);

    expect(await syncService.listQueuedSurveys()).toMatchObject([{ id: otherSurvey.id }]);
  });

  it('is sent with the others by Retry all', async () => {
    const context = await createTestContext();
    await createFailedSurvey(context);
    await createFailedSurvey(context);

    await context.services.syncService.retryAllSurveys();

    expect(context.fakeServer.state.surveys.size).toBe(2);
  });

  it('starts again from its first attempt on Retry', async () => {
    const context = await createTestContext();
    const { syncService } = context.services;
    const { id } = await submitTestSurvey(context);
    failRequests(context, SURVEY_PUT, 7);
    await runSyncsWithoutBackoff(context, 6);

    await syncService.retrySurvey(id);

    expect(await syncService.listPendingItems()).toMatchObject([{ attempts: 1 }]);
  });
});
