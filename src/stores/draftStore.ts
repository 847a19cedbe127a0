import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../core/errors';
import type { DraftContent } from '../core/surveys/survey';

interface DraftState {
  content: DraftContent;
  /** Why the last save failed, or null if it succeeded. */
  saveErrorCode: AppErrorCode | null;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(content: DraftContent): DraftStore {
  return createStore<DraftState>(() => ({ content, saveErrorCode: null }));
}
