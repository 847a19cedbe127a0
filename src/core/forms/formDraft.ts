import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';

import type { Form } from '../../api/types';
import { type FormBody, type FormContent, getFormContent, isSameContent } from './formContent';

/** An admin's edits to a form, held on this phone until the server confirms them. */
export interface FormDraft {
  /** A new form is created with this id. */
  id: string;
  projectId: string;
  /** The version that the edits apply to. Null for a new form. */
  baseForm: Form | null;
  content: FormContent;
  /** The last save that got no successful response. The server may still have stored it. */
  unconfirmedBody: FormBody | null;
}

export function hasUnsavedChanges({ baseForm, content, unconfirmedBody }: FormDraft): boolean {
  if (unconfirmedBody) {
    return true;
  }
  if (baseForm) {
    return !isSameContent(content, getFormContent(baseForm));
  }
  return (
    content.name !== '' || content.steps.some((step) => step.title !== '' || step.fields.length > 0)
  );
}

/** Returns the form in `forms` that `draft` edits, even if its creation was never confirmed. */
export function findSavedForm({ id, baseForm }: FormDraft, forms: Form[]): Form | undefined {
  return forms.find((form) => form.id === (baseForm?.id ?? id));
}

/** Returns the newest content that both `draft` and `savedContent` descend from. */
function getCommonAncestor(draft: FormDraft, savedContent: FormContent): FormContent | null {
  const sentContent = draft.unconfirmedBody && getFormContent(draft.unconfirmedBody);
  if (sentContent && isSameContent(sentContent, savedContent)) {
    return sentContent;
  }
  return draft.baseForm ? getFormContent(draft.baseForm) : sentContent;
}

/**
 * Returns `draft` as edits to `savedForm`, or null if someone else changed the name or steps.
 * Layer links and publication also change outside the form builder, so they are merged.
 */
export function rebaseDraft(draft: FormDraft, savedForm: Form): FormDraft | null {
  if (draft.baseForm && draft.baseForm.version >= savedForm.version) {
    return draft;
  }
  const saved = getFormContent(savedForm);
  const ancestor = getCommonAncestor(draft, saved);
  if (
    !ancestor ||
    !isSameContent(saved, { ...saved, name: ancestor.name, steps: ancestor.steps })
  ) {
    return null;
  }

  const edited = draft.content;
  const addedLayerIds = difference(edited.layerIds, ancestor.layerIds);
  const removedLayerIds = difference(ancestor.layerIds, edited.layerIds);
  const content = {
    ...edited,
    layerIds: difference(union(saved.layerIds, addedLayerIds), removedLayerIds),
    published: edited.published === ancestor.published ? saved.published : edited.published,
  };
  return { ...draft, baseForm: savedForm, content, unconfirmedBody: null };
}
