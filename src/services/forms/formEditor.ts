import { createForm, updateForm } from '../../api/forms';
import { fetchLayers } from '../../api/layers';
import type { Form } from '../../api/types';
import { AppError, getErrorCode } from '../../core/errors';
import { buildFormBody, type FormBody, type FormContent } from '../../core/forms/formContent';
import {
  findSavedForm,
  type FormDraft,
  hasUnsavedChanges,
  rebaseDraft,
} from '../../core/forms/formDraft';
import { createUnchangedDraft } from '../../core/forms/formList';
import { addNameSuffix, copyStep, type IdFactory } from '../../core/forms/stepEditing';
import { deleteFormDraft, saveFormDraft } from '../../database/repositories/formDrafts';
import { createFormEditorStore } from '../../stores/formEditorStore';
import type { ServiceContext } from '../serviceContext';
import { downloadForms, storeForms } from './formStorage';

/** The draft that is open in the form builder. Each change is autosaved to SQLite. */
export class FormEditor {
  readonly store = createFormEditorStore();
  readonly createId: IdFactory = () => this.context.device.cryptography.createUuid();

  private submission: Promise<Form> | null = null;

  constructor(private readonly context: ServiceContext) {}

  getDraft(): FormDraft {
    const { draft } = this.store.getState();
    if (draft === null) {
      throw new Error('draft is null; call setDraft or openNewForm first');
    }
    return draft;
  }

  /** Has no effect during a submission, whose result replaces the draft. */
  setDraft(draft: FormDraft): void {
    if (this.submission === null) {
      void this.storeDraft(draft);
    }
  }

  /** Opens a new form that starts as a copy of `content`. */
  openNewForm(projectId: string, content: FormContent): void {
    this.setDraft(this.createNewDraft(projectId, content));
  }

  updateContent(changes: Partial<FormContent>): void {
    const draft = this.getDraft();
    this.setDraft({ ...draft, content: { ...draft.content, ...changes } });
  }

  /** Resolves a conflict by turning the draft into a new, unpublished form. */
  async detachDraft(): Promise<void> {
    if (this.submission === null) {
      const { id, projectId, content } = this.getDraft();
      const name = addNameSuffix(content.name, 'my version');
      const copy = this.createNewDraft(projectId, { ...content, name, published: false });
      this.store.setState({ draft: copy });
      await this.context.database.runTransaction(async (transaction) => {
        await saveFormDraft(transaction, copy);
        await deleteFormDraft(transaction, id);
      });
    }
  }

  /** Resolves a conflict by dropping the draft's edits. */
  resetDraft(savedForm: Form): void {
    this.setDraft({ ...createUnchangedDraft(savedForm), id: this.getDraft().id });
  }

  async discardDraft(draftId: string): Promise<void> {
    const { database, changes } = this.context;
    await database.runTransaction((transaction) => deleteFormDraft(transaction, draftId));
    changes.notifyListeners('forms');
  }

  /** Sends the draft to the server. A call during a submission joins that submission. */
  submitDraft(): Promise<Form> {
    this.submission ??= this.runSubmission().finally(() => {
      this.submission = null;
    });
    return this.submission;
  }

  private async runSubmission(): Promise<Form> {
    const draft = await this.reconcileDraft(this.getDraft());
    const body = buildFormBody(draft.content);
    await this.storeDraft({ ...draft, unconfirmedBody: body });

    const form = await this.sendForm(draft, body);
    await storeForms(this.context, [form]);
    await this.storeDraft({ ...createUnchangedDraft(form), id: draft.id });
    return form;
  }

  private createNewDraft(projectId: string, content: FormContent): FormDraft {
    const steps = content.steps.map((step) => copyStep(step, this.createId));
    return {
      id: this.createId(),
      projectId,
      baseForm: null,
      content: { ...content, steps },
      unconfirmedBody: null,
    };
  }

  /** Rebases `draft` on the server's current version, and unlinks deleted layers. */
  private async reconcileDraft(draft: FormDraft): Promise<FormDraft> {
    const [forms, layers] = await Promise.all([
      downloadForms(this.context, draft.projectId),
      fetchLayers(this.context.api, draft.projectId),
    ]);
    const savedForm = findSavedForm(draft, forms);
    const rebasedDraft = savedForm ? rebaseDraft(draft, savedForm) : draft;
    if (rebasedDraft === null) {
      throw new AppError(
        'form_version_conflict',
        `the server's name or steps differ from the base of draftId=${draft.id}`,
      );
    }
    const { content } = rebasedDraft;
    const layerIds = content.layerIds.filter((layerId) => layers.some(({ id }) => id === layerId));
    return { ...rebasedDraft, content: { ...content, layerIds } };
  }

  private async sendForm({ id, projectId, baseForm }: FormDraft, body: FormBody): Promise<Form> {
    const { api } = this.context;
    try {
      return await (baseForm === null
        ? createForm(api, projectId, { ...body, formId: id })
        : updateForm(api, baseForm.id, { ...body, expectedVersion: baseForm.version }));
    } catch (error) {
      if (getErrorCode(error) === 'form_version_conflict') {
        // Resolving the conflict needs the other admin's version.
        await downloadForms(this.context, projectId);
      }
      throw error;
    }
  }

  /** Records a SQLite failure instead of throwing, because the draft can still be submitted. */
  private async storeDraft(draft: FormDraft): Promise<void> {
    this.store.setState({ draft });
    try {
      await this.context.database.runTransaction((transaction) =>
        hasUnsavedChanges(draft)
          ? saveFormDraft(transaction, draft)
          : deleteFormDraft(transaction, draft.id),
      );
      this.store.setState({ autosaveError: null });
    } catch (autosaveError) {
      this.store.setState({ autosaveError });
    }
  }
}
