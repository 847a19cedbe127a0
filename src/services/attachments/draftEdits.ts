import type { FieldReference } from '../../core/attachments/attachment';
import { AppError } from '../../core/errors';
import type { Executor } from '../../database/database';
import { getRemainingCount, markDraftEdited } from '../../database/repositories/attachmentFields';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';

/** Returns how many more attachments the field accepts, and throws `field_full` if none. */
export async function requireCapacity(executor: Executor, field: FieldReference): Promise<number> {
  const remainingCount = await getRemainingCount(executor, field);
  if (remainingCount <= 0) {
    throw new AppError('field_full', `fieldId=${field.fieldId} has reached its maxCount`);
  }
  return remainingCount;
}

/** Changes a draft's attachments in one transaction. Throws `survey_locked` for any other survey. */
export async function editDraft<Result>(
  context: ServiceContext,
  surveyId: string,
  operation: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runTransaction(async (transaction) => {
    await markDraftEdited(transaction, surveyId, getCurrentTimestamp(context));
    return operation(transaction);
  });
  context.changes.notifyListeners('surveys', 'attachments');
  return result;
}
