import { and, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import { intersection } from 'es-toolkit/array/intersection';

import type { Executor } from '../database';
import { submissions } from '../tables/submissions';
import { surveys } from '../tables/surveys';

export interface Delivery {
  submissionId: string;
  surveyId: string;
}

const NEXT_DELIVERY_NUMBER = sql`(SELECT coalesce(max(delivery_number), 0) + 1 FROM submissions)`;

/** Records the survey's current submission as made on this phone. */
export async function saveCurrentSubmission(executor: Executor, surveyId: string): Promise<void> {
  const submissionId = executor
    .select({ id: surveys.submissionId })
    .from(surveys)
    .where(eq(surveys.id, surveyId));
  await executor
    .insert(submissions)
    .values({ id: sql`${submissionId}`, surveyId })
    .onConflictDoNothing();
}

/** Returns the surveys for which one of `submissionIds` was made on this phone and then replaced. */
export async function listResubmittedSurveyIds(
  executor: Executor,
  submissionIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ id: surveys.id })
    .from(submissions)
    .innerJoin(surveys, eq(surveys.id, submissions.surveyId))
    .where(and(inArray(submissions.id, submissionIds), ne(surveys.submissionId, submissions.id)));
  return rows.map((row) => row.id);
}

/** Returns the project's uploaded surveys whose current submission was made on this phone. */
export async function listDeliveredSurveyIds(
  executor: Executor,
  projectId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ id: surveys.id })
    .from(submissions)
    .innerJoin(surveys, eq(surveys.submissionId, submissions.id))
    .where(and(eq(surveys.projectId, projectId), eq(surveys.syncState, 'uploaded')));
  return rows.map((row) => row.id);
}

/** Numbers, in the given order, those of `submissionIds` that were made on this phone. */
export async function saveDeliveries(
  transaction: Executor,
  submissionIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({ id: submissions.id })
    .from(submissions)
    .where(inArray(submissions.id, submissionIds));
  const localIds = rows.map((row) => row.id);
  for (const submissionId of intersection(submissionIds, localIds)) {
    await transaction
      .update(submissions)
      .set({ deliveryNumber: NEXT_DELIVERY_NUMBER })
      .where(eq(submissions.id, submissionId));
  }
}

/** Returns the project's numbered deliveries, oldest first. */
export async function listDeliveries(executor: Executor, projectId: string): Promise<Delivery[]> {
  return executor
    .select({ submissionId: submissions.id, surveyId: submissions.surveyId })
    .from(submissions)
    .innerJoin(surveys, eq(surveys.id, submissions.surveyId))
    .where(and(isNotNull(submissions.deliveryNumber), eq(surveys.projectId, projectId)))
    .orderBy(submissions.deliveryNumber);
}

export async function clearDeliveries(executor: Executor, deliveries: Delivery[]): Promise<void> {
  const submissionIds = deliveries.map((delivery) => delivery.submissionId);
  await executor
    .update(submissions)
    .set({ deliveryNumber: null })
    .where(inArray(submissions.id, submissionIds));
}
