import { hash } from 'node:crypto';

import { removeMember } from '../../src/api/members';
import { fetchSurveyHistory } from '../../src/api/review';
import { createTestInvite, signInAccount } from '../support/apiSetup';
import type { PhoneContext } from '../support/testContext';
import {
  getLocalSurvey,
  listLocalAttachments,
  resubmitSurvey,
  runSync,
  syncTestSurvey,
} from '../sync/syncSteps';
import { type ContractServer, TestProject } from './contractServer';

export function defineServiceTests(getServer: () => ContractServer): void {
  let project: TestProject;
  let context: PhoneContext;

  const signInOnNewPhone = (account) =>
    signInAccount(getServer().createPhone(), account, project.form);

  beforeEach(async () => {
    project = await TestProject.createProject(getServer());
    context = await signInOnNewPhone(project.surveyor);
  });

  it('syncs a survey that was submitted offline', async () => {
    context.phone.network.setStatus('disconnected');
    const { id } = await syncTestSurvey(context, { photoCount: 3 });

    context.phone.network.setStatus('online');
    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({
      status: 'synced',
      syncState: 'uploaded',
    });
    expect(context.services.syncService.store.getState().lastErrorCode).toBeNull();
  });

  it('delivers an identical photo to another member’s phone', async () => {
    const { id } = await syncTestSurvey(context, { photoCount: 1 });
    const [sentPhoto] = await listLocalAttachments(context, id);
    const otherContext = await signInOnNewPhone(project.admin);
    const [pulledPhoto] = await listLocalAttachments(otherContext, id);

    await otherContext.services.api.downloadFile(pulledPhoto.remoteUrl, {
      destinationUri: 'download',
    });

    const content = await otherContext.phone.fileSystem.readBytes('download');
    expect(hash('sha256', content)).toBe(sentPhoto.sha256);
  });

  it('uploads the correction of a pulled rejection', async () => {
    const { id } = await project.rejectSurvey(await syncTestSurvey(context, { photoCount: 1 }));
    await runSync(context);

    await resubmitSurvey(context, id, 'Corrected');
    await runSync(context);

    expect(await fetchSurveyHistory(project.admin.api, id)).toMatchObject([
      { rejection: { reason: 'Check the roof' } },
      { rejection: null, answers: { notes: 'Corrected' } },
    ]);
  });

  it('uploads a removed member’s survey once they are invited back', async () => {
    await removeMember(project.admin.api, project.id, context.user.id, {});
    const { id } = await syncTestSurvey(context, { photoCount: 1 });
    const { code } = await createTestInvite(project.admin, project.id);

    await context.services.projectService.joinProject(code);
    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({ status: 'synced' });
  });
}
