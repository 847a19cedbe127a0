import type { Form } from '../../../../api/types';
import { findSavedForm, type FormDraft, rebaseDraft } from '../../../../core/forms/formDraft';
import { useForms } from '../../../../hooks/useForms';

/** Returns the downloaded version that saving `draft` would overwrite, if there is one. */
export function useConflictingForm(draft: FormDraft): Form | null {
  const savedForm = findSavedForm(draft, useForms().data ?? []);
  return savedForm && rebaseDraft(draft, savedForm) === null ? savedForm : null;
}
