import { updateForm } from '../../api/forms';
import type { Form } from '../../api/types';
import { AppError } from '../../core/errors';
import { buildFormList, type FormListEntry } from '../../core/forms/formList';
import { listFormDrafts } from '../../database/repositories/formDrafts';
import { listForms } from '../../database/repositories/forms';
import type { ServiceContext } from '../serviceContext';
import { FormEditor } from './formEditor';
import { downloadForms, storeForms } from './formStorage';

export class FormService {
  readonly editor: FormEditor;

  constructor(private readonly context: ServiceContext) {
    this.editor = new FormEditor(context);
  }

  /** Returns the project's downloaded forms, published or not. */
  listForms(projectId: string): Promise<Form[]> {
    return listForms(this.context.database.executor, projectId);
  }

  /** Returns the project's downloaded forms together with this user's unsaved edits. */
  async listFormsWithDrafts(projectId: string): Promise<FormListEntry[]> {
    const drafts = await listFormDrafts(this.context.database.executor, projectId);
    return buildFormList(await this.listForms(projectId), drafts);
  }

  /** Reads the entry again, so that a stale list cannot overwrite newer edits. */
  async openListEntry(projectId: string, entryId: string): Promise<void> {
    const entries = await this.listFormsWithDrafts(projectId);
    const entry = entries.find(({ id }) => id === entryId);
    if (!entry) {
      throw new AppError('not_found', `no form or draft has entryId=${entryId}`);
    }
    this.editor.setDraft(entry.draft);
  }

  pullForms(projectId: string): Promise<Form[]> {
    return downloadForms(this.context, projectId);
  }

  /** Changes only `published`, so it applies to the server's current version of `form`. */
  async setPublished(form: Form, published: boolean): Promise<Form> {
    const currentForms = await this.pullForms(form.projectId);
    const { name, steps, layerIds, version } =
      currentForms.find(({ id }) => id === form.id) ?? form;
    const body = { name, steps, layerIds, published, expectedVersion: version };
    const savedForm = await updateForm(this.context.api, form.id, body);
    await storeForms(this.context, [savedForm]);
    return savedForm;
  }
}
