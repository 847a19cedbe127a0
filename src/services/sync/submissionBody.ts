import { omit } from 'es-toolkit/object/omit';

import type { SurveySubmission } from '../../api/types';
import type { LocalAttachment, LocalSurvey } from '../../core/surveys/survey';

const LOCAL_ATTACHMENT_KEYS = [
  'surveyId',
  'position',
  'localPath',
  'thumbnailPath',
  'remoteUrl',
  'uploadState',
] as const;

export function buildSubmissionBody(
  survey: LocalSurvey,
  attachments: LocalAttachment[],
): SurveySubmission {
  const { submissionId, location, submittedAt } = survey;
  if (submissionId === null || location === null || submittedAt === null) {
    throw new Error(`surveyId=${survey.id} lacks submissionId, location or submittedAt`);
  }
  return {
    submissionId,
    projectId: survey.projectId,
    formId: survey.formId,
    formVersion: survey.formVersion,
    siteLabel: survey.siteLabel,
    location,
    answers: survey.answers,
    attachments: attachments.map((attachment) => omit(attachment, LOCAL_ATTACHMENT_KEYS)),
    createdAt: survey.createdAt,
    updatedAt: survey.updatedAt,
    submittedAt,
  };
}
