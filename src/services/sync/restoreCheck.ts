import type { ApiClient } from '../../api/client';
import { fetchSurveyHistory } from '../../api/review';
import { getErrorCode } from '../../core/errors';
import {
  clearDeliveries,
  type Delivery,
  listDeliveredSurveyIds,
  listDeliveries,
} from '../../database/repositories/submissions';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import { queueSubmission } from './outboxTransitions';

async function isStoredOnServer(api: ApiClient, delivery: Delivery): Promise<boolean> {
  try {
    const history = await fetchSurveyHistory(api, delivery.surveyId);
    return history.some(
      ({ submissionId, attachments }) =>
        submissionId === delivery.submissionId &&
        attachments.every((attachment) => attachment.remoteUrl !== null),
    );
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return false;
    }
    throw error;
  }
}

async function requeueDeliveredSurveys(context: ServiceContext, projectId: string): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await clearDeliveries(transaction, await listDeliveries(transaction, projectId));
    for (const surveyId of await listDeliveredSurveyIds(transaction, projectId)) {
      await queueSubmission(transaction, surveyId, getCurrentTimestamp(context));
    }
  });
  context.changes.notifyListeners('surveys', 'outbox');
}

/**
 * Queues this phone's surveys again if the server has lost a confirmed one, as after a restore from
 * an older backup. For those that the server still holds, the replay changes nothing.
 */
export async function checkForServerRestore(
  context: ServiceContext,
  projectId: string,
): Promise<void> {
  const { api, database } = context;
  const deliveries = await listDeliveries(database.executor, projectId);
  for (const delivery of deliveries) {
    if (!(await isStoredOnServer(api, delivery))) {
      await requeueDeliveredSurveys(context, projectId);
      return;
    }
  }
  // A later restore that loses any of these loses the newest, so only it is checked again.
  await clearDeliveries(database.executor, deliveries.slice(0, -1));
}
