import { uploadAttachment } from '../../api/attachments';
import { putSurvey } from '../../api/submissions';
import type { AttachmentReceipt } from '../../api/types';
import { AppError, getErrorCode } from '../../core/errors';
import type { LocalAttachment, LocalSurvey, UploadState } from '../../core/surveys/survey';
import { classifyFailure, isAttemptDue } from '../../core/sync/retryPolicy';
import type { Executor } from '../../database/database';
import { listAttachments, updateAttachment } from '../../database/repositories/attachments';
import { listAttachmentItems } from '../../database/repositories/outbox';
import { getSurvey } from '../../database/repositories/surveys';
import {
  reportQueuedAttachments,
  reportUploadFailure,
  reportUploadFraction,
  reportUploadSuccess,
  type SyncStore,
} from '../../stores/syncStore';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import { mapWithConcurrency, MAX_PARALLEL_REQUESTS } from './concurrency';
import {
  recordFailure,
  recordReceivedAnswers,
  recordStoredAttachment,
  recordSyncedSurvey,
} from './outboxTransitions';
import { applyRemoteSurveys } from './remoteSurveys';
import { buildSubmissionBody } from './submissionBody';

/** The requests that deliver one submission in one sync run. Failures go to the outbox. */
export class SubmissionUpload {
  /** The server has the answers and lacks at least one attachment. */
  hasMissingAttachments = false;

  /** The server's current submission is another one, such as from the author's other phone. */
  private isSuperseded = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly syncStore: SyncStore,
    private readonly survey: LocalSurvey,
  ) {}

  async sendAnswers(): Promise<void> {
    const { id } = this.survey;
    await this.attemptItem(id, () => this.putSubmission());
    if (this.hasMissingAttachments) {
      const attachments = await listAttachments(this.context.database.executor, id);
      reportQueuedAttachments(this.syncStore, attachments);
    }
  }

  async sendAttachments(): Promise<void> {
    const { database, device } = this.context;
    this.syncStore.setState({ phase: 'uploading', uploadingSurveyId: this.survey.id });
    const items = await listAttachmentItems(database.executor, this.survey.id);
    const dueItems = items.filter((item) => isAttemptDue(item, device.clock.getCurrentTime()));
    // Bytes in the socket's buffer report no progress, so on a slow link an upload can time out
    // while they drain. Retries therefore run with concurrency 1.
    const { interruptedIds } = this.syncStore.getState();
    const isRetry = dueItems.some(({ attachment }) => interruptedIds.includes(attachment.id));
    const concurrency = isRetry ? 1 : MAX_PARALLEL_REQUESTS;

    const results = await mapWithConcurrency(dueItems, concurrency, ({ attachment }) =>
      this.attemptItem(attachment.id, () => this.sendAttachment(attachment)),
    );
    const receipts = results.filter((result) => result !== null);
    if (receipts.length === items.length) {
      await this.attemptItem(this.survey.id, () => this.confirmDelivery(receipts));
    }
  }

  private async putSubmission(): Promise<void> {
    const { context, survey } = this;
    const attachments = await listAttachments(context.database.executor, survey.id);
    const body = buildSubmissionBody(survey, attachments);
    const remoteSurvey = await putSurvey(context.api, survey.id, body);

    this.isSuperseded = remoteSurvey.submissionId !== body.submissionId;
    // A superseded submission stays in the survey's history, which needs its files too.
    const hasMissingAttachments = this.isSuperseded
      ? attachments.some((attachment) => attachment.uploadState !== 'done')
      : remoteSurvey.missingAttachmentIds.length > 0;

    await this.commitIfCurrent(async (transaction) => {
      if (!hasMissingAttachments) {
        await applyRemoteSurveys(context, transaction, [remoteSurvey]);
      } else if (!this.isSuperseded) {
        await recordReceivedAnswers(transaction, remoteSurvey, getCurrentTimestamp(context));
      }
    });
    this.hasMissingAttachments = hasMissingAttachments;
  }

  private async sendAttachment(attachment: LocalAttachment): Promise<AttachmentReceipt> {
    const { database, changes } = this.context;
    await this.setUploadState(attachment, 'uploading');
    try {
      const receipt = await this.transferFile(attachment);
      // The server keeps the file even if the author has reopened the survey in the meantime.
      await database.runTransaction((transaction) =>
        recordStoredAttachment(transaction, attachment.id, receipt.remoteUrl),
      );
      reportUploadSuccess(this.syncStore, attachment);
      changes.notifyListeners('attachments', 'outbox');
      return receipt;
    } catch (error) {
      reportUploadFailure(this.syncStore, attachment);
      await this.setUploadState(attachment, 'pending');
      throw error;
    }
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
        reportUploadFraction(this.syncStore, attachment, sentBytes / totalBytes),
    });
  }

  /** Repeats the PUT unless one of `receipts` reports this submission as synced. */
  private async confirmDelivery(receipts: AttachmentReceipt[]): Promise<void> {
    const { survey } = this;
    if (!this.isSuperseded && receipts.some((receipt) => receipt.surveyStatus === 'synced')) {
      await this.commitIfCurrent((transaction) => recordSyncedSurvey(transaction, survey));
      return;
    }
    await this.putSubmission();
    if (this.hasMissingAttachments) {
      throw new AppError('internal_error', `surveyId=${survey.id} lacks uploaded attachments`);
    }
  }

  /** Runs one attempt of the outbox item `refId`. Returns null if it fails or is obsolete. */
  private async attemptItem<Result>(
    refId: string,
    sendRequest: () => Promise<Result>,
  ): Promise<Result | null> {
    if (!(await this.isCurrentSubmission(this.context.database.executor))) {
      return null;
    }
    try {
      return await sendRequest();
    } catch (error) {
      await this.handleFailure(refId, error);
      return null;
    }
  }

  private async handleFailure(refId: string, error: unknown): Promise<void> {
    const { connectivityStore, device } = this.context;
    const kind = classifyFailure(error, connectivityStore.getState().networkStatus === 'online');
    if (kind === 'deferred') {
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

  private async setUploadState({ id }: LocalAttachment, uploadState: UploadState): Promise<void> {
    await updateAttachment(this.context.database.executor, id, { uploadState });
    this.context.changes.notifyListeners('attachments');
  }

  private async commitIfCurrent(
    operation: (transaction: Executor) => Promise<void>,
  ): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      if (await this.isCurrentSubmission(transaction)) {
        await operation(transaction);
      }
    });
    this.context.changes.notifyListeners('surveys', 'attachments', 'outbox');
  }

  /** False once the author has reopened the survey, which can happen while a request is in flight. */
  private async isCurrentSubmission(executor: Executor): Promise<boolean> {
    const { status, submissionId } = await getSurvey(executor, this.survey.id);
    return status === 'submitted' && submissionId === this.survey.submissionId;
  }
}
