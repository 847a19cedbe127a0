// The statements that run for every photo are plain SQL: the query builder is slow without a JIT.
import { and, eq, sql } from 'drizzle-orm';

import type { FormStep } from '../../api/types';
import type { FieldReference } from '../../core/attachments/attachment';
import { AppError } from '../../core/errors';
import { listFields } from '../../core/forms/formContent';
import { getAttachmentLimits } from '../../core/surveys/fieldValidation';
import type { Executor } from '../database';
import { surveys } from '../tables/surveys';

export async function isDraft(executor: Executor, surveyId: string): Promise<boolean> {
  const condition = and(eq(surveys.id, surveyId), eq(surveys.status, 'draft'));
  return (await executor.$count(surveys, condition)) > 0;
}

/** Sets a draft's edit time. Throws `survey_locked` for any other survey. */
export async function markDraftEdited(
  executor: Executor,
  surveyId: string,
  updatedAt: string,
): Promise<void> {
  const updatedRows = await executor.values(sql`
    UPDATE surveys SET updated_at = ${updatedAt}
    WHERE id = ${surveyId} AND status = 'draft' RETURNING id`);
  if (updatedRows.length === 0) {
    throw new AppError('survey_locked', `surveyId=${surveyId} is not a draft`);
  }
}

/** Returns how many more attachments a draft's field accepts. A queued photo uses one. */
export async function getRemainingCount(
  executor: Executor,
  { surveyId, fieldId }: FieldReference,
): Promise<number> {
  const [row] = await executor.values<[stepsJson: string, usedCount: number]>(sql`
    SELECT steps,
      (SELECT count(*) FROM attachments WHERE survey_id = surveys.id AND field_id = ${fieldId}) +
      (SELECT count(*) FROM queued_photos
        WHERE survey_id = surveys.id AND field_id = ${fieldId} AND error_code IS NULL)
    FROM surveys JOIN form_versions USING (form_id)
    WHERE surveys.id = ${surveyId} AND version = form_version AND status = 'draft'`);
  if (!row) {
    throw new AppError('survey_locked', `surveyId=${surveyId} is not a draft`);
  }
  const [stepsJson, usedCount] = row;
  // The column's type is declared in tables/forms.ts.
  const steps = JSON.parse(stepsJson) as FormStep[];
  const field = listFields(steps).find(({ id }) => id === fieldId);
  if (!field) {
    throw new Error(`the form of surveyId=${surveyId} has no fieldId=${fieldId}`);
  }
  return getAttachmentLimits(field).maxCount - usedCount;
}
