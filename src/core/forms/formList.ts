import type { Form } from '../../api/types';
import { getFormContent } from './formContent';
import { findSavedForm, type FormDraft, rebaseDraft } from './formDraft';

export interface FormListEntry {
  id: string;
  /** Null for a form that exists only on this phone. */
  savedForm: Form | null;
  /** What the form builder opens. */
  draft: FormDraft;
}

export function createUnchangedDraft(form: Form): FormDraft {
  return {
    id: form.id,
    projectId: form.projectId,
    baseForm: form,
    content: getFormContent(form),
    unconfirmedBody: null,
  };
}

/** Returns the new forms among `drafts`, then each of `forms` with its draft. */
export function buildFormList(forms: Form[], drafts: FormDraft[]): FormListEntry[] {
  const newEntries = drafts
    .filter((draft) => !findSavedForm(draft, forms))
    .map((draft) => ({ id: draft.id, savedForm: null, draft }));
  const savedEntries = forms.map((savedForm) => {
    const draft =
      drafts.find((candidate) => findSavedForm(candidate, forms) === savedForm) ??
      createUnchangedDraft(savedForm);
    return { id: savedForm.id, savedForm, draft: rebaseDraft(draft, savedForm) ?? draft };
  });
  return [...newEntries, ...savedEntries];
}
