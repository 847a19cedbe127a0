import { buildForm } from '../factories/forms';
import { createTestDraft, submitTestSurvey } from '../factories/surveys';
import { createTestContext, restartServices, signInOnNewPhone } from '../support/testContext';
import { getLocalSurvey, listSiteLabels, runSync, syncTestSurvey } from './syncSteps';

function getActiveProject({ services }) {
  return services.projectService.store.getState().activeProject;
}

async function acceptNewInvite(context) {
  const { code } = context.fakeServer.addInvite(context.projectId);
  await context.services.projectService.joinProject(code);
  await runSync(context);
}

/** Returns the context of the same phone in a second project, which becomes the active one. */
async function joinSecondProject(context) {
  const projectId = context.fakeServer.addProject('Second fire');
  const form = context.fakeServer.publishForm(buildForm(projectId));
  const secondProject = { ...context, projectId, form };
  await acceptNewInvite(secondProject);
  return secondProject;
}

async function syncTeammateSurvey(context) {
  const teammate = await signInOnNewPhone(context, context.fakeServer.addUser(context.projectId));
  await syncTestSurvey(teammate, { siteLabel: 'Teammate site' });
}

describe('two projects', () => {
  it('uploads the queue of the project that is not active', async () => {
    const firstProject = await createTestContext();
    await joinSecondProject(firstProject);

    const { id } = await syncTestSurvey(firstProject, { photoCount: 1 });

    expect(await getLocalSurvey(firstProject, id)).toMatchObject({ status: 'synced' });
  });

  it('pulls the second project when the first one fails', async () => {
    const firstProject = await createTestContext();
    const secondProject = await joinSecondProject(firstProject);
    await syncTeammateSurvey(secondProject);
    firstProject.fakeServer.failNextRequest({
      status: 500,
      route: new RegExp(firstProject.projectId),
    });

    await runSync(firstProject);

    expect(await listSiteLabels(secondProject)).toEqual(['Teammate site']);
  });

  it('remembers a switch made offline across a restart', async () => {
    const context = await createTestContext();
    const secondProject = await joinSecondProject(context);
    await context.services.projectService.switchProject(context.projectId);
    context.phone.network.setStatus('disconnected');

    await context.services.projectService.switchProject(secondProject.projectId);

    expect(getActiveProject(await restartServices(context)).name).toBe('Second fire');
  });

  it('keeps the active project when the other one is renamed', async () => {
    const context = await createTestContext({ role: 'admin' });
    await joinSecondProject(context);

    await context.services.projectService.updateProject(context.projectId, { name: 'Renamed' });

    expect(getActiveProject(context).name).toBe('Second fire');
  });
});

describe('a removed member', () => {
  async function removeMemberWithWork() {
    const context = await createTestContext();
    await syncTeammateSurvey(context);
    await syncTestSurvey(context, { siteLabel: 'Synced site' });
    await createTestDraft(context, { siteLabel: 'Draft site' });
    const queuedSurvey = await submitTestSurvey(context, {
      siteLabel: 'Queued site',
      photoCount: 1,
    });
    context.user.roles.set(context.projectId, null);
    await runSync(context);
    return { context, queuedSurvey };
  }

  it('keeps their own surveys and loses the copies of other people’s', async () => {
    const { context } = await removeMemberWithWork();

    expect(await listSiteLabels(context)).toEqual(['Draft site', 'Queued site', 'Synced site']);
  });

  it('keeps the project without its membership', async () => {
    const { context } = await removeMemberWithWork();

    expect(getActiveProject(context)).toMatchObject({ id: context.projectId, isMember: false });
  });

  it('has the removal as the error of a queued survey', async () => {
    const { context, queuedSurvey } = await removeMemberWithWork();

    expect(await getLocalSurvey(context, queuedSurvey.id)).toMatchObject({
      syncError: 'membership_removed',
    });
  });

  it('uploads the queued survey in the first sync after readmission', async () => {
    const { context, queuedSurvey } = await removeMemberWithWork();

    await acceptNewInvite(context);

    expect(await getLocalSurvey(context, queuedSurvey.id)).toMatchObject({ status: 'synced' });
  });

  it('gets the other people’s surveys back after readmission', async () => {
    const { context } = await removeMemberWithWork();

    await acceptNewInvite(context);

    expect(await listSiteLabels(context)).toContain('Teammate site');
  });
});
