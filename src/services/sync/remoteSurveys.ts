import type { Survey } from '../../api/types';
import type { LocalSurvey } from '../../core/surveys/survey';
import type { Executor } from '../../database/database';
import {
  type RemoteAttachmentRow,
  replaceAttachments,
} from '../../database/repositories/attachments';
import { dequeueSurveys } from '../../database/repositories/outbox';
import { saveSurveys } from '../../database/repositories/surveys';

function convertSurvey({ attachments, ...survey }: Survey): LocalSurvey {
  return {
    ...survey,
    syncState: 'uploaded',
    syncError: null,
    isAccuracyConfirmed: true,
    stepIndex: 0,
    createdAt: new Date(survey.createdAt).toISOString(),
    updatedAt: new Date(survey.updatedAt).toISOString(),
    submittedAt: new Date(survey.submittedAt).toISOString(),
  };
}

function convertAttachments(survey: Survey): RemoteAttachmentRow[] {
  return survey.attachments.map((attachment, position) => ({
    ...attachment,
    surveyId: survey.id,
    position,
    uploadState: attachment.remoteUrl === null ? 'pending' : 'done',
  }));
}

/** Replaces the phone's copies with the server's. The caller has ruled out unsent local work. */
export async function storeRemoteSurveys(transaction: Executor, surveys: Survey[]): Promise<void> {
  const surveyIds = surveys.map((survey) => survey.id);
  await saveSurveys(transaction, surveys.map(convertSurvey));
  await replaceAttachments(transaction, surveyIds, surveys.flatMap(convertAttachments));
  await dequeueSurveys(transaction, surveyIds);
}
