// The state changes of a queued survey. Each function runs inside its caller's transaction.
import { compact } from 'es-toolkit/array/compact';

import type { Survey } from '../../api/types';
import type { AppErrorCode } from '../../core/errors';
import type { LocalSurvey } from '../../core/surveys/survey';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from '../../core/sync/retryPolicy';
import type { Executor } from '../../database/database';
import { listAttachments, updateAttachment } from '../../database/repositories/attachments';
import {
  dequeueAttachment,
  dequeueSurveys,
  enqueueSurvey,
  findOutboxItem,
  updateOutboxItem,
} from '../../database/repositories/outbox';
import { saveCurrentSubmission, saveDeliveries } from '../../database/repositories/submissions';
import { updateSurveyState } from '../../database/repositories/surveys';

interface Failure {
  refId: string;
  code: AppErrorCode;
  isPermanent: boolean;
  failedAt: Date;
}

/** Queues the survey and its unconfirmed attachments, each with all of its attempts. */
export async function queueSubmission(
  transaction: Executor,
  surveyId: string,
  queuedAt: string,
): Promise<void> {
  const attachmentIds = (await listAttachments(transaction, surveyId))
    .filter((attachment) => attachment.uploadState !== 'done')
    .map((attachment) => attachment.id);
  await dequeueSurveys(transaction, [surveyId]);
  await enqueueSurvey(transaction, surveyId, attachmentIds, queuedAt);
  await saveCurrentSubmission(transaction, surveyId);
  await updateSurveyState(transaction, surveyId, {
    status: 'submitted',
    rejection: null,
    syncState: 'pending',
    syncError: null,
  });
}

export async function recordStoredAttachment(
  transaction: Executor,
  attachmentId: string,
  remoteUrl: string,
): Promise<void> {
  await updateAttachment(transaction, attachmentId, { uploadState: 'done', remoteUrl });
  await dequeueAttachment(transaction, attachmentId);
}

/** Makes the queued attachments equal to those that the server lacks. */
export async function recordReceivedAnswers(
  transaction: Executor,
  remoteSurvey: Survey,
  queuedAt: string,
): Promise<void> {
  for (const { id, remoteUrl } of remoteSurvey.attachments) {
    if (remoteUrl !== null) {
      await recordStoredAttachment(transaction, id, remoteUrl);
    }
  }
  await enqueueSurvey(transaction, remoteSurvey.id, remoteSurvey.missingAttachmentIds, queuedAt);
  await updateOutboxItem(transaction, remoteSurvey.id, { isReceived: true });
}

export async function recordSyncedSurvey(
  transaction: Executor,
  survey: LocalSurvey,
): Promise<void> {
  await dequeueSurveys(transaction, [survey.id]);
  await saveDeliveries(transaction, compact([survey.submissionId]));
  await updateSurveyState(transaction, survey.id, {
    status: 'synced',
    syncState: 'uploaded',
    syncError: null,
  });
}

/** Uses one attempt of the item, and puts its survey in error when no attempt can follow. */
export async function recordFailure(transaction: Executor, failure: Failure): Promise<void> {
  const item = await findOutboxItem(transaction, failure.refId);
  if (!item) {
    return;
  }
  const attempts = item.attempts + 1;
  const nextAttemptTime = new Date(failure.failedAt.getTime() + getRetryDelayMs(attempts));
  await updateOutboxItem(transaction, item.refId, {
    attempts,
    nextAttemptAt: nextAttemptTime.toISOString(),
  });
  if (failure.isPermanent || attempts >= MAX_ATTEMPT_COUNT) {
    const syncError = failure.code;
    await updateSurveyState(transaction, item.surveyId, { syncState: 'error', syncError });
    if (item.type === 'attachment') {
      await updateAttachment(transaction, item.refId, { uploadState: 'error' });
    }
  }
}
