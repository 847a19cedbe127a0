import { and, eq, getTableColumns, gte, inArray, sql } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import type { LocalAttachment } from '../../core/surveys/survey';
import { upsertRows } from '../bulkUpsert';
import type { Executor } from '../database';
import { attachments } from '../tables/attachments';

export type RemoteAttachmentRow = Omit<LocalAttachment, 'localPath' | 'thumbnailPath'>;
export type NewAttachment = Omit<typeof attachments.$inferInsert, 'position' | 'uploadState'>;

/** Returns the survey's attachments in display order. */
export async function listAttachments(
  executor: Executor,
  surveyId: string,
): Promise<LocalAttachment[]> {
  return executor
    .select()
    .from(attachments)
    .where(eq(attachments.surveyId, surveyId))
    .orderBy(attachments.position);
}

export async function listCoverPhotos(
  executor: Executor,
  surveyIds: string[],
): Promise<LocalAttachment[]> {
  // Beside min(), SQLite takes the other columns from the row that holds the minimum.
  return executor
    .select({
      ...getTableColumns(attachments),
      position: sql<number>`min(${attachments.position})`,
    })
    .from(attachments)
    .where(and(inArray(attachments.surveyId, surveyIds), eq(attachments.kind, 'photo')))
    .groupBy(attachments.surveyId);
}

/** Adds an attachment after the others of its survey. */
export async function appendAttachment(executor: Executor, row: NewAttachment): Promise<void> {
  const position = sql`(
    SELECT coalesce(max(position) + 1, 0) FROM ${attachments} WHERE survey_id = ${row.surveyId})`;
  await executor.insert(attachments).values({ ...row, position, uploadState: 'pending' });
}

/** Adds an attachment at its `position`, and moves the later ones back. */
export async function insertAttachment(transaction: Executor, row: LocalAttachment): Promise<void> {
  await transaction
    .update(attachments)
    .set({ position: sql`${attachments.position} + 1` })
    .where(and(eq(attachments.surveyId, row.surveyId), gte(attachments.position, row.position)));
  await transaction.insert(attachments).values(row);
}

/** Returns the deleted row. */
export async function deleteAttachment(
  executor: Executor,
  attachmentId: string,
): Promise<LocalAttachment> {
  const [row] = await executor
    .delete(attachments)
    .where(eq(attachments.id, attachmentId))
    .returning();
  if (!row) {
    throw new AppError('not_found', `attachments has no row for attachmentId=${attachmentId}`);
  }
  return row;
}

export async function updateAttachment(
  executor: Executor,
  attachmentId: string,
  values: Partial<Omit<LocalAttachment, 'id' | 'surveyId'>>,
): Promise<void> {
  await executor.update(attachments).set(values).where(eq(attachments.id, attachmentId));
}

/** Makes the attachments of `surveyIds` equal to `rows`. Rows that remain keep their local files. */
export async function replaceAttachments(
  transaction: Executor,
  surveyIds: string[],
  rows: RemoteAttachmentRow[],
): Promise<void> {
  const retainedIds = JSON.stringify(rows.map((row) => row.id));
  await transaction
    .delete(attachments)
    .where(
      and(
        inArray(attachments.surveyId, surveyIds),
        sql`${attachments.id} NOT IN (SELECT value FROM json_each(${retainedIds}))`,
      ),
    );
  await upsertRows(transaction, attachments, rows);
}
