import { randomUUID } from 'node:crypto';

import { createForm, fetchForms, fetchFormVersion, updateForm } from '../../src/api/forms';
import { fetchLayers } from '../../src/api/layers';
import { removeMember } from '../../src/api/members';
import { createProject, fetchProjects } from '../../src/api/projects';
import { createProjectWithForm, createTestInvite } from '../support/apiSetup';
import { type ContractServer, expectRefusal, TestProject } from './contractServer';

export function defineProjectTests(getServer: () => ContractServer): void {
  let project: TestProject;

  function renameForm(name: string) {
    const { id, steps } = project.form;
    return updateForm(project.admin.api, id, { name, steps, layerIds: [], expectedVersion: 1 });
  }

  function removeAccount({ user }) {
    return removeMember(project.admin.api, project.id, user.id, {});
  }

  beforeEach(async () => {
    project = await TestProject.createProject(getServer());
  });

  it('lists a membership with the caller’s role', async () => {
    expect(await fetchProjects(project.surveyor.api)).toContainEqual({
      id: project.id,
      name: 'Test fire',
      extent: [150.1, -35.8, 150.3, -35.6],
      role: 'surveyor',
    });
  });

  it('creates one project for concurrent requests with the same projectId', async () => {
    const { api } = project.admin;
    const projectsBefore = await fetchProjects(api);
    const body = { ...projectsBefore[0], projectId: randomUUID() };

    await Promise.all([createProject(api, body), createProject(api, body)]);

    expect(await fetchProjects(api)).toHaveLength(projectsBefore.length + 1);
  });

  it('hides a project from a user who never joined it', async () => {
    const { projectId } = await createProjectWithForm(project.admin);

    await expectRefusal(fetchForms(project.surveyor.api, projectId), 404, 'not_found');
  });

  it('omits a project from a removed member’s list', async () => {
    await removeAccount(project.surveyor);

    const projects = await fetchProjects(project.surveyor.api);
    expect(projects.map(({ id }) => id)).not.toContain(project.id);
  });

  it('tells a removed member why a submission is refused', async () => {
    await removeAccount(project.surveyor);

    await expectRefusal(project.submitSurvey(), 403, 'membership_removed');
  });

  it('keeps the last admin', async () => {
    await expectRefusal(removeAccount(project.admin), 409, 'last_admin');
  });

  it('lets only an admin create an invite', async () => {
    await expectRefusal(createTestInvite(project.surveyor, project.id), 403, 'admin_required');
  });

  it('lists no layers for a new project', async () => {
    expect(await fetchLayers(project.surveyor.api, project.id)).toEqual([]);
  });

  it('creates one form for concurrent requests with the same formId', async () => {
    const { api } = project.admin;
    const body = { ...project.form, formId: randomUUID() };

    await Promise.all([createForm(api, project.id, body), createForm(api, project.id, body)]);

    expect(await fetchForms(api, project.id)).toHaveLength(2);
  });

  it('refuses to create a form again with other content', async () => {
    const body = { ...project.form, formId: project.form.id, name: 'Renamed' };

    const creation = createForm(project.admin.api, project.id, body);

    await expectRefusal(creation, 409, 'form_version_conflict');
  });

  it('lists a changed form as a new version', async () => {
    await renameForm('Renamed');

    expect(await fetchForms(project.surveyor.api, project.id)).toMatchObject([
      { name: 'Renamed', version: 2 },
    ]);
  });

  it('keeps the version of an unchanged form', async () => {
    expect(await renameForm(project.form.name)).toMatchObject({ version: 1 });
  });

  it('serves an earlier version of a form', async () => {
    const { id, name, steps } = project.form;

    await renameForm('Renamed');

    expect(await fetchFormVersion(project.surveyor.api, id, 1)).toMatchObject({
      name,
      steps,
      version: 1,
    });
  });

  it('refuses an edit that is based on an earlier version', async () => {
    await renameForm('Renamed');

    await expectRefusal(renameForm('Renamed again'), 409, 'form_version_conflict');
  });
}
