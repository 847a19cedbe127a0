import { z } from 'zod';

import type { ApiClient } from './client';
import { assertResponseShape } from './responses';
import type { Survey, SurveyPage, SurveySubmission } from './types';

/** Small enough that parsing and storing one page does not freeze the screen. */
export const PULL_PAGE_SIZE = 100;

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
