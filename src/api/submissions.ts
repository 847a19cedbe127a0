import { z } from 'zod/v3';

import type { ApiClient } from './client';
import { assertResponseShape } from './responses';
import type { Survey, SurveyPage, SurveySubmission } from './types';

/** Each page costs a round trip, and parsing one must not freeze the screen. */
export const PULL_PAGE_SIZE = 500;

const confirmationSchema = z.object({
  submissionId: z.string(),
  missingAttachmentIds: z.array(z.string()),
});

export async function putSurvey(
  api: ApiClient,
  surveyId: string,
  body: SurveySubmission,
): Promise<Survey> {
  const survey = await api.requestJson<Survey>('PUT', `/surveys/${surveyId}`, { body });
  assertResponseShape(confirmationSchema, survey);
  return survey;
}

/** Returns the project's surveys that changed after `cursor`, in commit order. */
export function fetchChangedSurveys(
  api: ApiClient,
  projectId: string,
  cursor: string | null,
): Promise<SurveyPage> {
  const query = { scope: 'project', projectId, cursor, limit: PULL_PAGE_SIZE };
  return api.requestJson('GET', '/surveys', { query });
}
