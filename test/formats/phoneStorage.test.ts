// Each subdirectory holds a phone's storage as that release wrote it. Never regenerate one.
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createAppServices } from '../../src/services/appServices';
import { NodeSqlConnection } from '../fakeAdapters/nodeSqlConnection';
import { FakeServer } from '../fakeServer/fakeServer';
import { createPhone, getUserServices } from '../support/testContext';

function loadPhone(release) {
  const readFixture = (fileName) => readFileSync(path.join(__dirname, release, fileName), 'utf8');
  const storage = JSON.parse(readFixture('storage.json'));
  const phone = createPhone(new FakeServer());
  const connection = new NodeSqlConnection();
  connection.sqlite.exec(readFixture('database.sql'));
  phone.sqlConnections.set(storage.databaseName, connection);
  for (const storageName of ['deviceStorage', 'secureStorage']) {
    Object.entries(storage[storageName]).forEach(([key, value]) =>
      phone[storageName].values.set(key, value),
    );
  }
  for (const [uri, base64] of Object.entries(storage.base64Files)) {
    phone.fileSystem.files.set(uri, new Uint8Array(Buffer.from(base64, 'base64')));
  }
  return phone;
}

describe.each(['1.0.0'])('the storage of release %s', (release) => {
  let phone, services, projectId;

  async function getSurveyByStatus(status) {
    const filter = { projectId, authorId: null, status, search: '' };
    const [{ id }] = await services.surveyService.listSurveys(filter, 1);
    return services.surveyService.getSurvey(id);
  }

  async function listAttachments(status) {
    const { id } = await getSurveyByStatus(status);
    return (await services.attachmentServices.getSurveyAttachments(id)).attachments;
  }

  beforeEach(async () => {
    phone = loadPhone(release);
    const appServices = createAppServices(phone.startProcess());
    await appServices.accountService.restoreSession();
    services = getUserServices(appServices);
    projectId = services.projectService.store.getState().activeProject.id;
    await services.attachmentServices.photoQueue.waitUntilIdle();
  });

  it('has a survey of each status', async () => {
    const counts = await services.surveyService.countSurveysByStatus({ projectId, authorId: null });

    expect(counts).toEqual({ draft: 1, submitted: 1, synced: 1, rejected: 1 });
  });

  it('has the content and step of the draft', async () => {
    expect(await getSurveyByStatus('draft')).toMatchObject({
      siteLabel: 'Draft site',
      location: { lat: -35.712, lon: 150.1773, accuracyM: 4 },
      answers: { notes: 'Café roof – “gone”' },
      stepIndex: 1,
    });
  });

  it('has the reason for the rejection', async () => {
    expect((await getSurveyByStatus('rejected')).rejection.reason).toBe('Add a photo.');
  });

  it('has the outbox items of the pending survey', async () => {
    const items = await services.syncService.listPendingItems();

    expect(items.map((item) => item.type)).toEqual(['survey', 'attachment', 'attachment']);
  });

  it.each([0, 1])('has the file of pending photo %d', async (photoIndex) => {
    const { localPath, sha256 } = (await listAttachments('submitted'))[photoIndex];

    const content = await phone.fileSystem.readBytes(phone.fileSystem.getDocumentUri(localPath));

    expect(hash('sha256', content)).toBe(sha256);
  });

  it('processes the photo that was queued', async () => {
    expect(await listAttachments('draft')).toMatchObject([{ kind: 'photo', source: 'library' }]);
  });

  it('has the opacity of the layer', async () => {
    expect(await services.layerService.listLayers(projectId)).toMatchObject([
      { name: 'Parcels', opacity: 0.4 },
    ]);
  });

  it('opens the index of the downloaded layer', async () => {
    const [layer] = await services.layerService.listLayers(projectId);

    const index = await services.layerService.openIndex(layer.id, layer.copy);

    expect(index.partKinds).toHaveLength(1);
  });

  it('has the unpublished form edits', async () => {
    const entries = await services.formService.listFormsWithDrafts(projectId);

    expect(entries.map((entry) => entry.draft.content.name)).toContain('Unfinished form');
  });
});
