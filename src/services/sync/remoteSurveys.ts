import type { Survey } from '../../api/types';
import { type LocalSurvey, SITE_STEP_INDEX } from '../../core/surveys/survey';
import type { Executor } from '../../database/database';
import {
  type RemoteAttachmentRow,
  replaceAttachments,
} from '../../database/repositories/attachments';
import { dequeueSurveys } from '../../database/repositories/outbox';
import { listResubmittedSurveyIds, saveDeliveries } from '../../database/repositories/submissions';
import { saveSurveys, updateSurveyState } from '../../database/repositories/surveys';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import { queueSubmission } from './outboxTransitions';

function convertSurvey({ attachments, ...survey }: Survey): LocalSurvey {
  return {
    ...survey,
    syncState: 'uploaded',
    syncError: null,
    isAccuracyConfirmed: true,
    stepIndex: SITE_STEP_INDEX,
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

async function storeRemoteSurveys(transaction: Executor, surveys: Survey[]): Promise<void> {
  const surveyIds = surveys.map((survey) => survey.id);
  await saveSurveys(transaction, surveys.map(convertSurvey));
  await replaceAttachments(transaction, surveyIds, surveys.flatMap(convertAttachments));
  await dequeueSurveys(transaction, surveyIds);
  await saveDeliveries(
    transaction,
    surveys.map((survey) => survey.submissionId),
  );
}

/**
 * Replaces the phone's copies with the server's. The caller has ruled out unsent local work.
 *
 * A request that timed out can reach the server after the author's correction, and become current
 * there. The phone then keeps its copy, and submits it under a new id so that it is the last write.
 */
export async function applyRemoteSurveys(
  context: ServiceContext,
  transaction: Executor,
  surveys: Survey[],
): Promise<void> {
  const submissionIds = surveys.map((survey) => survey.submissionId);
  const resubmittedIds = await listResubmittedSurveyIds(transaction, submissionIds);
  for (const surveyId of resubmittedIds) {
    const submissionId = context.device.cryptography.createUuid();
    await updateSurveyState(transaction, surveyId, { submissionId });
    await queueSubmission(transaction, surveyId, getCurrentTimestamp(context));
  }
  const currentSurveys = surveys.filter((survey) => !resubmittedIds.includes(survey.id));
  await storeRemoteSurveys(transaction, currentSurveys);
}
