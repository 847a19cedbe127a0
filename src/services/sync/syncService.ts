import { Mutex } from 'async-mutex';

import { AppError, getErrorCode } from '../../core/errors';
import {
  listPendingItems,
  listQueuedSurveys,
  type OutboxItem,
  type QueuedSurvey,
  rescheduleAllItems,
  resetInterruptedUploads,
} from '../../database/repositories/outbox';
import { getPreference, setPreference } from '../../database/repositories/preferences';
import { createSyncStore } from '../../stores/syncStore';
import type { FormService } from '../forms/formService';
import type { LayerService } from '../layers/layerService';
import type { ProjectService } from '../projectService';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import { processOutbox } from './outboxProcessor';
import { queueSubmission } from './outboxTransitions';
import { pullSurveys } from './surveyPull';

const LAST_SYNC_KEY = 'lastSyncedAt';

interface PullServices {
  projectService: ProjectService;
  formService: FormService;
  layerService: LayerService;
}

/** A sync run sends the outbox, then pulls every project. */
export class SyncService {
  readonly store = createSyncStore();

  private readonly runMutex = new Mutex();
  private waitingRun: Promise<void> | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly pullServices: PullServices,
  ) {}

  /** Calls during a run share one more run. It never rejects: failures go to `store`. */
  runSync(): Promise<void> {
    this.waitingRun ??= this.runMutex.runExclusive(() => {
      this.waitingRun = null;
      return this.executeRun();
    });
    return this.waitingRun;
  }

  /** Runs a sync without waiting for the backoff of pending items. */
  async runSyncWithoutBackoff(): Promise<void> {
    await rescheduleAllItems(this.context.database.executor, getCurrentTimestamp(this.context));
    await this.runSync();
  }

  async retrySurvey(surveyId: string): Promise<void> {
    await this.requeueFailedSurveys((survey) => survey.id === surveyId);
    await this.runSync();
  }

  async retryAllSurveys(): Promise<void> {
    await this.requeueFailedSurveys(() => true);
    await this.runSync();
  }

  listQueuedSurveys(): Promise<QueuedSurvey[]> {
    return listQueuedSurveys(this.context.database.executor);
  }

  listPendingItems(): Promise<OutboxItem[]> {
    return listPendingItems(this.context.database.executor);
  }

  getLastSyncTimestamp(): Promise<string | null> {
    return getPreference(this.context.database.executor, LAST_SYNC_KEY);
  }

  private async executeRun(): Promise<void> {
    const { connectivityStore, database, changes } = this.context;
    try {
      await resetInterruptedUploads(database.executor);
      if (connectivityStore.getState().networkStatus === 'disconnected') {
        throw new AppError('no_connection', 'networkStatus=disconnected');
      }
      await processOutbox(this.context, this.store);
      await this.pullProjects();
      await setPreference(database.executor, LAST_SYNC_KEY, getCurrentTimestamp(this.context));
      this.store.setState({ lastErrorCode: null });
    } catch (error) {
      this.store.setState({ lastErrorCode: getErrorCode(error) });
    }
    this.store.setState({ phase: 'idle', receivedSurveyIds: [] });
    changes.notifyListeners('outbox');
  }

  private async pullProjects(): Promise<void> {
    const { projectService, formService, layerService } = this.pullServices;
    this.store.setState({ phase: 'pulling' });
    const projectIds = (await projectService.pullMemberships()).map((project) => project.id);

    const readmittedCount = await this.requeueFailedSurveys(
      (survey) =>
        survey.syncError === 'membership_removed' && projectIds.includes(survey.projectId),
    );
    for (const projectId of projectIds) {
      await formService.pullForms(projectId);
      await layerService.pullLayers(projectId);
      await pullSurveys(this.context, projectId);
    }
    if (readmittedCount > 0) {
      await processOutbox(this.context, this.store);
    }
  }

  /** Returns the number of surveys requeued. */
  private async requeueFailedSurveys(
    shouldRequeue: (survey: QueuedSurvey) => boolean,
  ): Promise<number> {
    const requeuedCount = await this.context.database.runTransaction(async (transaction) => {
      const failedSurveys = (await listQueuedSurveys(transaction)).filter(
        (survey) => survey.syncState === 'error' && shouldRequeue(survey),
      );
      for (const survey of failedSurveys) {
        await queueSubmission(transaction, survey.id, getCurrentTimestamp(this.context));
      }
      return failedSurveys.length;
    });
    if (requeuedCount > 0) {
      this.context.changes.notifyListeners('surveys', 'attachments', 'outbox');
    }
    return requeuedCount;
  }
}
