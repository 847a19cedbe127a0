import { and, count, eq, getTableColumns, gt, inArray, ne, sql } from 'drizzle-orm';

import type { LocalAttachment, LocalSurvey } from '../../core/surveys/survey';
import type { Executor } from '../database';
import { attachments } from '../tables/attachments';
import { outboxItems } from '../tables/outbox';
import { projects } from '../tables/projects';
import { surveys } from '../tables/surveys';

export type OutboxItem = typeof outboxItems.$inferSelect;

interface AttachmentItem extends Pick<OutboxItem, 'attempts' | 'nextAttemptAt'> {
  attachment: LocalAttachment;
}

export interface QueuedSurvey extends Pick<
  LocalSurvey,
  'id' | 'projectId' | 'siteLabel' | 'syncState' | 'syncError'
> {
  projectName: string;
  /** The server holds the answers. */
  isReceived: boolean;
  /** The earliest next attempt of the items that have failed, or null if none has. */
  retryAt: string | null;
  unsentAttachmentCount: number;
  unsentPhotoCount: number;
}

/** Returns the items after `afterItemId` of the surveys that are not in error, oldest first. */
export async function listPendingItems(executor: Executor, afterItemId = 0): Promise<OutboxItem[]> {
  return executor
    .select(getTableColumns(outboxItems))
    .from(outboxItems)
    .innerJoin(surveys, eq(surveys.id, outboxItems.surveyId))
    .where(and(gt(outboxItems.id, afterItemId), eq(surveys.syncState, 'pending')))
    .orderBy(outboxItems.id);
}

/** Returns the survey's queued attachments in display order. */
export async function listAttachmentItems(
  executor: Executor,
  surveyId: string,
): Promise<AttachmentItem[]> {
  const { attempts, nextAttemptAt } = getTableColumns(outboxItems);
  return executor
    .select({ attempts, nextAttemptAt, attachment: attachments })
    .from(outboxItems)
    .innerJoin(attachments, eq(attachments.id, outboxItems.refId))
    .where(eq(outboxItems.surveyId, surveyId))
    .orderBy(attachments.position);
}

/** Returns the surveys of every project that are pending or in error, oldest first. */
export async function listQueuedSurveys(executor: Executor): Promise<QueuedSurvey[]> {
  return executor
    .select({
      id: surveys.id,
      projectId: surveys.projectId,
      siteLabel: surveys.siteLabel,
      syncState: surveys.syncState,
      syncError: surveys.syncError,
      projectName: projects.name,
      isReceived: outboxItems.isReceived,
      retryAt: sql<string | null>`(
        SELECT min(item.next_attempt_at) FROM ${outboxItems} AS item
        WHERE item.survey_id = ${surveys.id} AND item.attempts > 0)`,
      unsentAttachmentCount: count(attachments.id),
      unsentPhotoCount: sql<number>`count(*) FILTER (WHERE ${attachments.kind} = 'photo')`,
    })
    .from(outboxItems)
    .innerJoin(surveys, eq(surveys.id, outboxItems.surveyId))
    .innerJoin(projects, eq(projects.id, surveys.projectId))
    .leftJoin(
      attachments,
      and(eq(attachments.surveyId, surveys.id), ne(attachments.uploadState, 'done')),
    )
    .where(eq(outboxItems.type, 'survey'))
    .groupBy(outboxItems.id)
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
  values: Partial<Pick<OutboxItem, 'attempts' | 'nextAttemptAt' | 'isReceived'>>,
): Promise<void> {
  await executor.update(outboxItems).set(values).where(eq(outboxItems.refId, refId));
}

export async function rescheduleAllItems(executor: Executor, nextAttemptAt: string): Promise<void> {
  await executor.update(outboxItems).set({ nextAttemptAt });
}

/** Clears the `uploading` state that a terminated process left behind. */
export async function resetInterruptedUploads(executor: Executor): Promise<void> {
  const unsyncedIds = executor
    .select({ id: surveys.id })
    .from(surveys)
    .where(inArray(surveys.syncState, ['local', 'pending', 'error']));
  await executor
    .update(attachments)
    .set({ uploadState: 'pending' })
    .where(
      and(inArray(attachments.surveyId, unsyncedIds), eq(attachments.uploadState, 'uploading')),
    );
}

export async function dequeueAttachment(executor: Executor, attachmentId: string): Promise<void> {
  await executor.delete(outboxItems).where(eq(outboxItems.refId, attachmentId));
}

export async function dequeueSurveys(executor: Executor, surveyIds: string[]): Promise<void> {
  await executor.delete(outboxItems).where(inArray(outboxItems.surveyId, surveyIds));
}
