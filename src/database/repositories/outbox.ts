import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import type { LocalSurvey } from '../../core/surveys/survey';
import type { Executor } from '../database';
import { attachments } from '../tables/attachments';
import { outboxItems } from '../tables/outbox';
import { surveys } from '../tables/surveys';

export type OutboxItem = typeof outboxItems.$inferSelect;

export type QueuedSurvey = Pick<
  LocalSurvey,
  'id' | 'projectId' | 'siteLabel' | 'syncState' | 'syncError'
>;

/** Returns the items of the surveys that are not in error, oldest first. */
export async function listPendingItems(executor: Executor): Promise<OutboxItem[]> {
  return executor
    .select(getTableColumns(outboxItems))
    .from(outboxItems)
    .innerJoin(surveys, eq(surveys.id, outboxItems.surveyId))
    .where(eq(surveys.syncState, 'pending'))
    .orderBy(outboxItems.id);
}

/** Returns the surveys of every project that are pending or in error, oldest first. */
export async function listQueuedSurveys(executor: Executor): Promise<QueuedSurvey[]> {
  const { id, projectId, siteLabel, syncState, syncError } = getTableColumns(surveys);
  return executor
    .select({ id, projectId, siteLabel, syncState, syncError })
    .from(outboxItems)
    .innerJoin(surveys, eq(surveys.id, outboxItems.surveyId))
    .where(eq(outboxItems.type, 'survey'))
    .orderBy(outboxItems.id);
}

export async function findOutboxItem(
  executor: Executor,
  refId: string,
): Promise<OutboxItem | undefined> {
  const [item] = await executor.select().from(outboxItems).where(eq(outboxItems.refId, refId));
  return item;
}

/** Queues the survey and `attachmentIds`. Items that are already queued keep their backoff. */
export async function enqueueSurvey(
  transaction: Executor,
  surveyId: string,
  attachmentIds: string[],
  nextAttemptAt: string,
): Promise<void> {
  const references: Pick<OutboxItem, 'type' | 'refId'>[] = [
    { type: 'survey', refId: surveyId },
    ...attachmentIds.map((refId) => ({ type: 'attachment' as const, refId })),
  ];
  await transaction
    .insert(outboxItems)
    .values(references.map((reference) => ({ ...reference, surveyId, nextAttemptAt })))
    .onConflictDoNothing();
  await transaction
    .update(attachments)
    .set({ uploadState: 'pending', remoteUrl: null })
    .where(inArray(attachments.id, attachmentIds));
}

export async function updateOutboxItem(
  executor: Executor,
  refId: string,
  values: Pick<OutboxItem, 'attempts' | 'nextAttemptAt'>,
): Promise<void> {
  await executor.update(outboxItems).set(values).where(eq(outboxItems.refId, refId));
}

export async function rescheduleAllItems(executor: Executor, nextAttemptAt: string): Promise<void> {
  await executor.update(outboxItems).set({ nextAttemptAt });
}

/** Clears the `uploading` state that a terminated process left behind. */
export async function resetInterruptedUploads(executor: Executor): Promise<void> {
  const queuedIds = executor.select({ id: outboxItems.refId }).from(outboxItems);
  await executor
    .update(attachments)
    .set({ uploadState: 'pending' })
    .where(and(inArray(attachments.id, queuedIds), eq(attachments.uploadState, 'uploading')));
}

export async function dequeueAttachment(executor: Executor, attachmentId: string): Promise<void> {
  await executor.delete(outboxItems).where(eq(outboxItems.refId, attachmentId));
}

export async function dequeueSurveys(executor: Executor, surveyIds: string[]): Promise<void> {
  await executor.delete(outboxItems).where(inArray(outboxItems.surveyId, surveyIds));
}
