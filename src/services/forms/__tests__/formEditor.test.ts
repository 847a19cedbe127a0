import { randomUUID } from 'node:crypto';

import { buildFormContent } from '../../../../test/factories/formContent';
import {
  createTestContext,
  getSqlConnection,
  getUserServices,
  restartServices,
} from '../../../../test/support/testContext';
import { getCopyContent } from '../../../core/forms/initialContent';

const SAVE_ROUTE = /^(POST|PUT) .*forms/;

async function openSavedForm() {
  const context = await createTestContext({ role: 'admin' });
  const { formService } = context.services;
  await formService.openListEntry(context.projectId, context.form.id);
  return { ...context, editor: formService.editor };
}

async function openNewForm() {
  const context = await openSavedForm();
  context.editor.openNewForm(context.projectId, buildFormContent());
  return context;
}

async function submitWithLostResponse({ fakeServer, editor }) {
  fakeServer.interceptNextRequest(SAVE_ROUTE, async (processRequest) => {
    await processRequest();
    throw new Error('connection reset');
  });
  await expect(editor.submitDraft()).rejects.toMatchObject({ code: 'no_connection' });
}

function listServerVersionNames({ fakeServer }) {
  return [...fakeServer.state.formVersions.values()].map((versions) =>
    versions.map(({ name }) => name),
  );
}

async function listDraftNames({ services, projectId }) {
  const entries = await services.formService.listFormsWithDrafts(projectId);
  return entries.map(({ draft }) => draft.content.name);
}

describe('submitDraft', () => {
  it('creates the next version with the same step and field ids', async () => {
    const { editor, form } = await openSavedForm();
    editor.updateContent({ name: 'Mine' });

    expect(await editor.submitDraft()).toMatchObject({
      id: form.id,
      version: 2,
      steps: form.steps,
    });
  });

  it('keeps the version of an unchanged form', async () => {
    const { editor } = await openSavedForm();

    expect(await editor.submitDraft()).toMatchObject({ version: 1 });
  });

  it('lists a created form once', async () => {
    const context = await openNewForm();

    await context.editor.submitDraft();

    expect(await listDraftNames(context)).toEqual(['Shed check', 'Test assessment']);
  });

  it('creates one form for two overlapping calls', async () => {
    const context = await openNewForm();

    await Promise.all([context.editor.submitDraft(), context.editor.submitDraft()]);

    expect(listServerVersionNames(context)).toEqual([['Test assessment'], ['Shed check']]);
  });

  it('unlinks a layer that has been deleted', async () => {
    const { editor } = await openNewForm();
    editor.updateContent({ layerIds: [randomUUID()] });

    expect(await editor.submitDraft()).toMatchObject({ layerIds: [] });
  });
});

describe('a retry', () => {
  it('creates no duplicate after a lost response', async () => {
    const context = await openNewForm();
    await submitWithLostResponse(context);

    await context.editor.submitDraft();

    expect(listServerVersionNames(context)).toEqual([['Test assessment'], ['Shed check']]);
  });

  it('creates no duplicate after a lost response, a restart and an edit', async () => {
    const context = await openNewForm();
    await submitWithLostResponse(context);
    const { formService } = (await restartServices(context)).services;
    await formService.openListEntry(context.projectId, context.editor.getDraft().id);
    formService.editor.updateContent({ name: 'Mine' });

    await formService.editor.submitDraft();

    expect(listServerVersionNames(context)).toEqual([['Test assessment'], ['Shed check', 'Mine']]);
  });

  it('does not conflict with its own unconfirmed update', async () => {
    const context = await openSavedForm();
    context.editor.updateContent({ name: 'First' });
    await submitWithLostResponse(context);
    context.editor.updateContent({ name: 'Second' });

    await context.editor.submitDraft();

    expect(listServerVersionNames(context)).toEqual([['Test assessment', 'First', 'Second']]);
  });

  it('does not save a copy over its source', async () => {
    const context = await openSavedForm();
    context.editor.openNewForm(context.projectId, getCopyContent(context.form));
    context.fakeServer.failNextRequest({ status: 503, route: SAVE_ROUTE });
    await expect(context.editor.submitDraft()).rejects.toMatchObject({ httpStatus: 503 });

    await context.editor.submitDraft();

    expect(listServerVersionNames(context)).toEqual([
      ['Test assessment'],
      ['Test assessment (copy)'],
    ]);
  });
});

describe('a conflict', () => {
  it('overwrites nothing', async () => {
    const context = await openSavedForm();
    context.editor.updateContent({ name: 'Mine' });
    context.fakeServer.publishForm({ ...context.form, name: 'Theirs' });

    await expect(context.editor.submitDraft()).rejects.toMatchObject({
      code: 'form_version_conflict',
    });

    expect(listServerVersionNames(context)).toEqual([['Test assessment', 'Theirs']]);
  });

  it('keeps a detached draft when the original form is opened', async () => {
    const context = await openSavedForm();
    context.editor.updateContent({ name: 'Mine' });
    await context.editor.detachDraft();

    await context.services.formService.openListEntry(context.projectId, context.form.id);
    context.editor.updateContent({ name: 'Original' });

    expect(await listDraftNames(context)).toEqual(['Mine (my version)', 'Original']);
  });

  it('downloads a version that is saved during the request', async () => {
    const { editor, fakeServer, form, services, projectId } = await openSavedForm();
    editor.updateContent({ name: 'Mine' });
    fakeServer.interceptNextRequest(SAVE_ROUTE, (processRequest) => {
      fakeServer.publishForm({ ...form, name: 'Theirs' });
      return processRequest();
    });

    await expect(editor.submitDraft()).rejects.toMatchObject({ httpStatus: 409 });

    expect(await services.formService.listForms(projectId)).toMatchObject([{ name: 'Theirs' }]);
  });
});

describe('autosave', () => {
  it('keeps edits through an expired session', async () => {
    const context = await openSavedForm();
    context.editor.updateContent({ name: 'Mine' });
    context.fakeServer.expireSessions();
    await expect(context.editor.submitDraft()).rejects.toMatchObject({ code: 'unauthenticated' });

    const { email, password } = context.user;
    await context.appServices.accountService.signIn({ email, password });

    const services = getUserServices(context.appServices);
    expect(await listDraftNames({ ...context, services })).toEqual(['Mine']);
  });

  it('reports a failed write', async () => {
    const context = await openSavedForm();
    const diskError = new Error('database or disk is full');
    await listDraftNames(context);
    jest.spyOn(getSqlConnection(context), 'executeQuery').mockRejectedValueOnce(diskError);

    context.editor.updateContent({ name: 'Mine' });
    await listDraftNames(context);

    expect(context.editor.store.getState().autosaveError).toBe(diskError);
  });

  it('drops the edits of a discarded draft', async () => {
    const context = await openSavedForm();
    context.editor.updateContent({ name: 'Mine' });

    await context.editor.discardDraft(context.editor.getDraft().id);

    expect(await listDraftNames(context)).toEqual(['Test assessment']);
  });
});
