import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FormDraft } from '../core/forms/formDraft';

interface FormEditorState {
  /** The draft that was opened last. */
  draft: FormDraft | null;
  /** Why the latest edit is not in SQLite, or null if it is. */
  autosaveError: unknown;
}

export function createFormEditorStore(): StoreApi<FormEditorState> {
  return createStore<FormEditorState>(() => ({ draft: null, autosaveError: null }));
}
