import { omit } from 'es-toolkit/object';

import { uploadAttachment } from '../../api/attachments';
import { putSurvey } from '../../api/submissions';
import type { AttachmentReceipt } from '../../api/types';
import { AppError, getErrorCode } from '../../core/errors';
import type { LocalAttachment, LocalSurvey } from '../../core/surveys/survey';
import { classifyFailure } from '../../core/sync/retryPolicy';
import type { Executor } from '../../database/database';
import { updateAttachment } from '../../database/repositories/attachments';
import { getSurvey } from '../../database/repositories/surveys';
import type { SyncStore } from '../../stores/syncStore';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import {
  recordFailure,
  recordMissingAttachments,
  recordStoredAttachment,
  recordSyncedSurvey,
} from './outboxTransitions';
import { storeRemoteSurveys } from './remoteSurveys';
import { buildSubmissionBody } from './submissionBody';

/** The requests that deliver one submission in one sync run. Failures go to the outbox. */
export class SubmissionUpload {
  /** The attachments that the server lacks, known once `sendAnswers` has succeeded. */
  missingAttachments: LocalAttachment[] = [];

  /** Receipts of parallel uploads arrive in any order, so the last need not be the one to say so. */
  private isReportedSynced = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly syncStore: SyncStore,
    private readonly survey: LocalSurvey,
    private readonly attachments: LocalAttachment[],
  ) {}

  async sendAnswers(): Promise<void> {
    const surveyId = this.survey.id;
    try {
      await this.putSubmission();
      this.syncStore.setState((state) => ({
        receivedSurveyIds: [...state.receivedSurveyIds, surveyId],
      }));
    } catch (error) {
      await this.handleFailure(surveyId, error);
    }
  }

  async sendAttachment(attachment: LocalAttachment): Promise<void> {
    const { id } = attachment;
    try {
      await this.commitIfCurrent((transaction) =>
        updateAttachment(transaction, id, { uploadState: 'uploading' }),
      );
      const receipt = await this.transferFile(attachment);
      await this.commitIfCurrent((transaction) =>
        recordStoredAttachment(transaction, id, receipt.remoteUrl),
      );
      this.isReportedSynced ||= receipt.surveyStatus === 'synced';
    } catch (error) {
      await updateAttachment(this.context.database.executor, id, { uploadState: 'pending' });
      await this.handleFailure(id, error);
      return;
    } finally {
      this.syncStore.setState((state) => ({ uploadFractions: omit(state.uploadFractions, [id]) }));
    }

    this.missingAttachments = this.missingAttachments.filter((missing) => missing.id !== id);
    if (this.missingAttachments.length === 0) {
      await this.confirmDelivery();
    }
  }

  /** Runs after the last upload. It repeats the PUT if no receipt reported the survey as synced. */
  private async confirmDelivery(): Promise<void> {
    const surveyId = this.survey.id;
    try {
      if (this.isReportedSynced) {
        await this.commitIfCurrent((transaction) => recordSyncedSurvey(transaction, surveyId));
        return;
      }
      await this.putSubmission();
      if (this.missingAttachments.length > 0) {
        throw new AppError('internal_error', `surveyId=${surveyId} lacks uploaded attachments`);
      }
    } catch (error) {
      await this.handleFailure(surveyId, error);
    }
  }

  private async putSubmission(): Promise<void> {
    const body = buildSubmissionBody(this.survey, this.attachments);
    const remoteSurvey = await putSurvey(this.context.api, this.survey.id, body);
    // A different id means that the author has since resubmitted the survey from another phone.
    const isSuperseded = remoteSurvey.submissionId !== body.submissionId;
    const missingIds = isSuperseded ? [] : remoteSurvey.missingAttachmentIds;

    await this.commitIfCurrent((transaction) =>
      missingIds.length === 0
        ? storeRemoteSurveys(transaction, [remoteSurvey])
        : recordMissingAttachments(transaction, remoteSurvey, getCurrentTimestamp(this.context)),
    );
    this.missingAttachments = this.attachments.filter(({ id }) => missingIds.includes(id));
  }

  private async transferFile(attachment: LocalAttachment): Promise<AttachmentReceipt> {
    const { id, localPath } = attachment;
    const { fileSystem } = this.context.device;
    const fileUri = localPath === null ? null : fileSystem.getDocumentUri(localPath);
    if (fileUri === null || (await fileSystem.getFileSize(fileUri)) !== attachment.bytes) {
      throw new AppError('file_missing', `attachmentId=${id} has no file of its recorded size`);
    }
    return uploadAttachment(this.context.api, attachment, {
      fileUri,
      onProgress: (sentBytes, totalBytes) =>
        this.syncStore.setState((state) => ({
          uploadFractions: { ...state.uploadFractions, [id]: sentBytes / totalBytes },
        })),
    });
  }

  private async handleFailure(refId: string, error: unknown): Promise<void> {
    const { connectivityStore, device, changes } = this.context;
    const kind = classifyFailure(error, connectivityStore.getState().networkStatus === 'online');
    if (kind === 'deferred') {
      changes.notifyListeners('attachments');
      return;
    }
    await this.commitIfCurrent((transaction) =>
      recordFailure(transaction, {
        refId,
        code: getErrorCode(error),
        isPermanent: kind === 'permanent',
        failedAt: device.clock.getCurrentTime(),
      }),
    );
  }

  /** Skips `operation` if the author reopened the survey while a request was in flight. */
  private async commitIfCurrent(
    operation: (transaction: Executor) => Promise<void>,
  ): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      const { status, submissionId } = await getSurvey(transaction, this.survey.id);
      if (status === 'submitted' && submissionId === this.survey.submissionId) {
        await operation(transaction);
      }
    });
    this.context.changes.notifyListeners('surveys', 'attachments', 'outbox');
  }
}
