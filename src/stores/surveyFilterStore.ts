import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SurveyScope } from '../api/types';
import type { LocalSurveyStatus } from '../core/surveys/survey';

interface SurveyFilters {
  scope: SurveyScope;
  status: LocalSurveyStatus | null;
  /** Null while the search field is closed. */
  search: string | null;
}

export function createSurveyFilterStore(): StoreApi<SurveyFilters> {
  return createStore<SurveyFilters>(() => ({ scope: 'mine', status: null, search: null }));
}
