import { and, eq, isNull } from 'drizzle-orm';

import type { FieldReference } from '../../core/attachments/attachment';
import { AppError } from '../../core/errors';
import { getAttachmentLimits } from '../../core/surveys/fieldValidation';
import type { Executor } from '../database';
import { attachments } from '../tables/attachments';
import { formVersions } from '../tables/forms';
import { queuedPhotos } from '../tables/photoQueue';
import { surveys } from '../tables/surveys';

export async function isDraft(executor: Executor, surveyId: string): Promise<boolean> {
  const condition = and(eq(surveys.id, surveyId), eq(surveys.status, 'draft'));
  return (await executor.$count(surveys, condition)) > 0;
}

/** Returns how many more attachments the field accepts. A photo being processed uses one. */
export async function getRemainingCount(
  executor: Executor,
  { surveyId, fieldId }: FieldReference,
): Promise<number> {
  const [row] = await executor
    .select({
      steps: formVersions.steps,
      attachmentCount: executor.$count(
        attachments,
        and(eq(attachments.surveyId, surveyId), eq(attachments.fieldId, fieldId)),
      ),
      processingCount: executor.$count(
        queuedPhotos,
        and(
          eq(queuedPhotos.surveyId, surveyId),
          eq(queuedPhotos.fieldId, fieldId),
          isNull(queuedPhotos.errorCode),
        ),
      ),
    })
    .from(formVersions)
    .innerJoin(
      surveys,
      and(eq(surveys.formId, formVersions.formId), eq(surveys.formVersion, formVersions.version)),
    )
    .where(eq(surveys.id, surveyId));

  const field = row?.steps.flatMap((step) => step.fields).find(({ id }) => id === fieldId);
  if (!row || !field) {
    throw new AppError('not_found', `surveyId=${surveyId} has no fieldId=${fieldId}`);
  }
  return getAttachmentLimits(field).maxCount - row.attachmentCount - row.processingCount;
}
