import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';

import type { Executor } from '../database';
import { attachments } from '../tables/attachments';
import { surveys } from '../tables/surveys';

/** The server has confirmed both the file and the whole survey that it belongs to. */
const hasConfirmedLocalCopy = and(
  isNotNull(attachments.localPath),
  eq(attachments.uploadState, 'done'),
  sql`${attachments.surveyId} IN (SELECT id FROM ${surveys} WHERE sync_state = 'uploaded')`,
);

/** Returns every path in the documents directory that an attachment refers to. */
export async function listAttachmentPaths(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select({ localPath: attachments.localPath, thumbnailPath: attachments.thumbnailPath })
    .from(attachments)
    .where(or(isNotNull(attachments.localPath), isNotNull(attachments.thumbnailPath)));
  return rows.flatMap((row) => [row.localPath, row.thumbnailPath]).filter((path) => path !== null);
}

/** Returns those of `attachmentIds` that have a row. */
export async function listKnownAttachmentIds(
  executor: Executor,
  attachmentIds: string[],
): Promise<string[]> {
  const candidateIds = sql`(SELECT value FROM json_each(${JSON.stringify(attachmentIds)}))`;
  const rows = await executor
    .select({ id: attachments.id })
    .from(attachments)
    .where(inArray(attachments.id, candidateIds));
  return rows.map((row) => row.id);
}

export async function listConfirmedPaths(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select({ localPath: attachments.localPath })
    .from(attachments)
    .where(hasConfirmedLocalCopy);
  return rows.map((row) => row.localPath).filter((path) => path !== null);
}

export async function clearConfirmedPaths(executor: Executor): Promise<void> {
  await executor.update(attachments).set({ localPath: null }).where(hasConfirmedLocalCopy);
}

export async function getDatabaseBytes(executor: Executor): Promise<number> {
  const [row] = await executor.values<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`,
  );
  return row?.[0] ?? 0;
}
