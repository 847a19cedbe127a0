import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { LocalAttachment } from '../../core/surveys/survey';
import { upsertRows } from '../bulkUpsert';
import type { Executor } from '../database';
import { attachments } from '../tables/attachments';

export type RemoteAttachmentRow = Omit<LocalAttachment, 'localPath' | 'thumbnailPath'>;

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
