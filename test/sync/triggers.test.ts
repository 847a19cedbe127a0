import { submitTestSurvey } from '../factories/surveys';
import { createTestContext } from '../support/testContext';
import { countRequests, dropRequest, holdNextRequest, SURVEY_PULL, SURVEY_PUT } from './faults';
import { getLocalSurvey, waitUntilIdle } from './syncSteps';

const SYNC_INTERVAL_MS = 5 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function advanceTime(durationMs) {
  jest.advanceTimersByTime(durationMs);
  await waitUntilIdle();
}

async function createScheduledContext() {
  const context = await createTestContext();
  const stopTriggers = context.services.syncScheduler.startTriggers();
  await waitUntilIdle();
  context.fakeServer.requestLog.length = 0;
  return { ...context, stopTriggers };
}

async function submitWithFailures(context, failureCount) {
  for (let count = 0; count < failureCount; count += 1) {
    context.fakeServer.failNextRequest({ status: 503, route: SURVEY_PUT });
  }
  const survey = await submitTestSurvey(context);
  await waitUntilIdle();
  return survey;
}

it('syncs when the triggers start', async () => {
  const context = await createTestContext();
  const { id } = await submitTestSurvey(context);

  context.services.syncScheduler.startTriggers();
  await waitUntilIdle();

  expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
});

it('syncs on Submit', async () => {
  const context = await createScheduledContext();

  const { id } = await submitTestSurvey(context);
  await waitUntilIdle();

  expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
});

it('syncs on returning to the foreground', async () => {
  const { fakeServer, phone } = await createScheduledContext();
  phone.lifecycle.setForeground(false);

  phone.lifecycle.setForeground(true);
  await waitUntilIdle();

  expect(countRequests(fakeServer, SURVEY_PULL)).toBe(1);
});

it('syncs every 5 minutes in the foreground', async () => {
  const { fakeServer } = await createScheduledContext();

  await advanceTime(SYNC_INTERVAL_MS);
  await advanceTime(SYNC_INTERVAL_MS);

  expect(countRequests(fakeServer, SURVEY_PULL)).toBe(2);
});

it('does not sync on the interval in the background', async () => {
  const { fakeServer, phone } = await createScheduledContext();
  phone.lifecycle.setForeground(false);

  await advanceTime(SYNC_INTERVAL_MS);

  expect(fakeServer.requestLog).toEqual([]);
});

it('retries after 30, 60, 120, 240 and 480 seconds', async () => {
  const context = await createScheduledContext();
  await submitWithFailures(context, 5);
  const attemptCounts = [];

  for (const delayMs of [30_000, 60_000, 120_000, 240_000, 480_000]) {
    await advanceTime(delayMs - 1);
    attemptCounts.push(countRequests(context.fakeServer, SURVEY_PUT));
    await advanceTime(1);
    attemptCounts.push(countRequests(context.fakeServer, SURVEY_PUT));
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5, 5, 6]);
});

it.each(['disconnected', 'unreachable'])(
  'skips the backoff when the network stops being %s',
  async (status) => {
    const context = await createScheduledContext();
    const { id } = await submitWithFailures(context, 1);
    context.phone.network.setStatus(status);

    context.phone.network.setStatus('online');
    await waitUntilIdle();

    expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
  },
);

it('skips the backoff of a request that fails just after reconnection', async () => {
  const context = await createScheduledContext();
  const put = holdNextRequest(context.fakeServer, SURVEY_PUT);
  const { id } = await submitTestSurvey(context);
  await put.arrival;
  context.phone.network.setStatus('disconnected');
  context.phone.network.setStatus('online');
  await waitUntilIdle();

  put.releaseRequest(dropRequest);
  await waitUntilIdle();

  expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
});

it('waits for the next trigger after a failure that used no attempt', async () => {
  const context = await createScheduledContext();
  context.fakeServer.interceptNextRequest(
    SURVEY_PUT,
    async () => new Response('', { status: 401 }),
  );
  await submitTestSurvey(context);
  await waitUntilIdle();

  await advanceTime(SYNC_INTERVAL_MS - 1);

  expect(countRequests(context.fakeServer, SURVEY_PUT)).toBe(1);
});

it('leaves no timer after the triggers stop', async () => {
  const context = await createScheduledContext();
  await submitWithFailures(context, 1);

  context.stopTriggers();

  expect(jest.getTimerCount()).toBe(0);
});

it('sets no timer for a run that fails after the triggers stop', async () => {
  const context = await createScheduledContext();
  const put = holdNextRequest(context.fakeServer, SURVEY_PUT);
  await submitTestSurvey(context);
  await put.arrival;

  context.stopTriggers();
  put.releaseRequest(dropRequest);
  await waitUntilIdle();

  expect(jest.getTimerCount()).toBe(0);
});
