import { submitTestSurvey } from '../factories/surveys';
import { createTestContext, getUserServices, restartServices } from '../support/testContext';
import { countRequests, SURVEY_PUT } from './faults';
import {
  getLocalSurvey,
  getRemoteSurvey,
  getSession,
  listSiteLabels,
  runSync,
  waitUntilIdle,
} from './syncSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function signIn(context, user) {
  await context.appServices.accountService.signIn({ email: user.email, password: user.password });
  return { ...context, user, services: getUserServices(context.appServices) };
}

describe('a cold start offline', () => {
  async function submitAfterOfflineLaunch() {
    const firstLaunch = await createTestContext();
    firstLaunch.phone.network.setStatus('disconnected');
    const context = await restartServices(firstLaunch);
    context.services.syncScheduler.startTriggers();
    return { context, survey: await submitTestSurvey(context, { photoCount: 1 }) };
  }

  function reconnectPhone({ phone }) {
    phone.network.setStatus('online');
    return waitUntilIdle();
  }

  it('captures a survey, and syncs it on reconnection', async () => {
    const { context, survey } = await submitAfterOfflineLaunch();

    await reconnectPhone(context);

    expect(await getLocalSurvey(context, survey.id)).toMatchObject({ status: 'synced' });
  });

  it('with an expired token asks for sign-in on reconnection', async () => {
    const { context } = await submitAfterOfflineLaunch();
    context.fakeServer.expireSessions();

    await reconnectPhone(context);

    expect(getSession(context)).toEqual({ status: 'signed_out', lastEmail: context.user.email });
  });

  it('with an expired token syncs the captured survey after sign-in', async () => {
    const { context, survey } = await submitAfterOfflineLaunch();
    context.fakeServer.expireSessions();
    await reconnectPhone(context);

    await runSync(await signIn(context, context.user));

    expect(getRemoteSurvey(context, survey.id).status).toBe('synced');
  });
});

describe('another user on the same phone', () => {
  async function switchUser(context) {
    await context.appServices.accountService.signOut();
    return signIn(context, context.fakeServer.addUser(context.projectId));
  }

  it('does not see the first user’s work', async () => {
    const firstUser = await createTestContext();
    await submitTestSurvey(firstUser);

    const secondUser = await switchUser(firstUser);

    expect(await listSiteLabels(secondUser)).toEqual([]);
  });

  it('does not upload the first user’s work, even from the first user’s unfinished sync', async () => {
    const firstUser = await createTestContext();
    await submitTestSurvey(firstUser);
    const secondUser = await switchUser(firstUser);

    await Promise.all([runSync(firstUser), runSync(secondUser)]);

    expect(countRequests(firstUser.fakeServer, SURVEY_PUT)).toBe(0);
  });

  it('leaves the first user’s work to upload at their next sign-in', async () => {
    const firstUser = await createTestContext();
    const { id } = await submitTestSurvey(firstUser, { photoCount: 1 });
    const secondUser = await restartServices(await switchUser(firstUser));

    await runSync(await signIn(secondUser, firstUser.user));

    expect(getRemoteSurvey(firstUser, id)).toMatchObject({
      status: 'synced',
      authorId: firstUser.user.id,
    });
  });
});
