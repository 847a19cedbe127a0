import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import { isAttemptDue } from '../../core/sync/retryPolicy';
import { listPendingItems, type OutboxItem } from '../../database/repositories/outbox';
import { getSurvey } from '../../database/repositories/surveys';
import type { SyncStore } from '../../stores/syncStore';
import type { ServiceContext } from '../serviceContext';
import { mapWithConcurrency, MAX_PARALLEL_REQUESTS } from './concurrency';
import { SubmissionUpload } from './submissionUpload';

/** A survey is due when its own item is due, unless all of its attachments are backing off. */
function isSurveyDue(surveyItem: OutboxItem, attachmentItems: OutboxItem[], now: Date): boolean {
  return (
    isAttemptDue(surveyItem, now) &&
    (attachmentItems.length === 0 || attachmentItems.some((item) => isAttemptDue(item, now)))
  );
}

/** Sends the outbox of every project during one sync run, trying each item at most once. */
export class OutboxProcessor {
  private lastSeenItemId = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly syncStore: SyncStore,
  ) {}

  /** Answers go before photos, so that they get through on a link that is too weak for photos. */
  async sendNewItems(): Promise<void> {
    const uploads = await this.sendNewAnswers();
    for (let upload = uploads.shift(); upload; upload = uploads.shift()) {
      await upload.sendAttachments();
      uploads.push(...(await this.sendNewAnswers()));
    }
  }

  /** Returns the uploads that have attachments left to send. */
  private async sendNewAnswers(): Promise<SubmissionUpload[]> {
    const { context, syncStore } = this;
    const surveyIds = await this.takeDueSurveyIds();
    const uploads = await mapWithConcurrency(surveyIds, MAX_PARALLEL_REQUESTS, async (surveyId) => {
      const survey = await getSurvey(context.database.executor, surveyId);
      const upload = new SubmissionUpload(context, syncStore, survey);
      await upload.sendAnswers();
      return upload;
    });
    return uploads.filter((upload) => upload.hasMissingAttachments);
  }

  /** Returns the due surveys that were queued since the previous call. */
  private async takeDueSurveyIds(): Promise<string[]> {
    const { database, device } = this.context;
    const items = await listPendingItems(database.executor, this.lastSeenItemId);
    this.lastSeenItemId = items.at(-1)?.id ?? this.lastSeenItemId;

    const [surveyItems, attachmentItems] = partition(items, (item) => item.type === 'survey');
    const attachmentItemsBySurveyId = groupBy(attachmentItems, (item) => item.surveyId);
    const now = device.clock.getCurrentTime();
    return surveyItems
      .filter((item) => isSurveyDue(item, attachmentItemsBySurveyId[item.surveyId] ?? [], now))
      .map((item) => item.surveyId);
  }
}
