import { Semaphore } from 'async-mutex';
import { groupBy, partition } from 'es-toolkit/array';

import { isAttemptDue } from '../../core/sync/retryPolicy';
import { listAttachments } from '../../database/repositories/attachments';
import { listPendingItems, type OutboxItem } from '../../database/repositories/outbox';
import { getSurvey } from '../../database/repositories/surveys';
import type { SyncStore } from '../../stores/syncStore';
import type { ServiceContext } from '../serviceContext';
import { SubmissionUpload } from './submissionUpload';

const MAX_PARALLEL_REQUESTS = 2;

/** Runs every task, two at a time. It throws only after all have ended, so runs never overlap. */
async function runTasks(tasks: (() => Promise<void>)[]): Promise<void> {
  const semaphore = new Semaphore(MAX_PARALLEL_REQUESTS);
  const results = tasks.map((task) => semaphore.runExclusive(task));
  await Promise.allSettled(results);
  await Promise.all(results);
}

/** A survey is due when its own item is due, unless all of its attachments are backing off. */
function isSurveyDue(items: OutboxItem[], waitingRefIds: Set<string>): boolean {
  const isDue = (item: OutboxItem): boolean => !waitingRefIds.has(item.refId);
  const [surveyItems, attachmentItems] = partition(items, (item) => item.type === 'survey');
  return surveyItems.every(isDue) && (attachmentItems.length === 0 || attachmentItems.some(isDue));
}

async function loadUpload(
  context: ServiceContext,
  syncStore: SyncStore,
  surveyId: string,
): Promise<SubmissionUpload> {
  const { executor } = context.database;
  const survey = await getSurvey(executor, surveyId);
  return new SubmissionUpload(
    context,
    syncStore,
    survey,
    await listAttachments(executor, surveyId),
  );
}

/** Sends the due items of every project. */
export async function processOutbox(context: ServiceContext, syncStore: SyncStore): Promise<void> {
  syncStore.setState({ phase: 'sending_answers' });
  const items = await listPendingItems(context.database.executor);
  const now = context.device.clock.getCurrentTime();
  const waitingRefIds = new Set(
    items.filter((item) => !isAttemptDue(item.nextAttemptAt, now)).map((item) => item.refId),
  );
  const uploads = await Promise.all(
    Object.entries(groupBy(items, (item) => item.surveyId))
      .filter(([, surveyItems]) => isSurveyDue(surveyItems, waitingRefIds))
      .map(([surveyId]) => loadUpload(context, syncStore, surveyId)),
  );

  // All answers go first, so that they get through on a link that is too weak for photos.
  await runTasks(uploads.map((upload) => () => upload.sendAnswers()));

  syncStore.setState({ phase: 'uploading' });
  await runTasks(
    uploads.flatMap((upload) =>
      upload.missingAttachments
        .filter((attachment) => !waitingRefIds.has(attachment.id))
        .map((attachment) => () => upload.sendAttachment(attachment)),
    ),
  );
}
