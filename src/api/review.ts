import type { ApiClient } from './client';
import type { HistoryEntry, operations, RejectionCreate, ReviewPage, Survey } from './types';

export type ReviewQuery = NonNullable<operations['search_surveys']['parameters']['query']>;

/** Returns a page of the project's surveys, most recently received first. */
export function searchSurveys(
  api: ApiClient,
  projectId: string,
  query: ReviewQuery,
): Promise<ReviewPage> {
  return api.requestJson('GET', `/projects/${projectId}/surveys`, { query });
}

export function fetchSurvey(api: ApiClient, surveyId: string): Promise<Survey> {
  return api.requestJson('GET', `/surveys/${surveyId}`);
}

/** Returns every submission, oldest first. */
export function fetchSurveyHistory(api: ApiClient, surveyId: string): Promise<HistoryEntry[]> {
  return api.requestJson('GET', `/surveys/${surveyId}/history`);
}

export function rejectSurvey(
  api: ApiClient,
  surveyId: string,
  body: RejectionCreate,
): Promise<Survey> {
  return api.requestJson('POST', `/surveys/${surveyId}/reject`, { body });
}
