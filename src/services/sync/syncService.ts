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
import { createSyncStore, reportRunEnd } from '../../stores/syncStore';
import type { FormService } from '../forms/formService';
import type { LayerService } from '../layers/layerService';
import type { ProjectService } from '../projectService';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import { mapWithConcurrency } from './concurrency';
import { OutboxProcessor } from './outboxProcessor';
import { queueSubmission } from './outboxTransitions';
import { checkForServerRestore } from './restoreCheck';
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
  private shouldSkipBackoff = false;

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

  /** Ignores the backoff of pending items, including those that the current run has yet to fail. */
  runSyncWithoutBackoff(): Promise<void> {
    this.shouldSkipBackoff = true;
    return this.runSync();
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
    const { database, changes } = this.context;
    try {
      await this.prepareOutbox();
      await this.exchangeChanges();
      await setPreference(database.executor, LAST_SYNC_KEY, getCurrentTimestamp(this.context));
      reportRunEnd(this.store, null);
    } catch (error) {
      reportRunEnd(this.store, getErrorCode(error));
    }
    changes.notifyListeners('outbox');
  }

  private async prepareOutbox(): Promise<void> {
    const { executor } = this.context.database;
    await resetInterruptedUploads(executor);
    if (this.shouldSkipBackoff) {
      this.shouldSkipBackoff = false;
      await rescheduleAllItems(executor, getCurrentTimestamp(this.context));
    }
  }

  private async exchangeChanges(): Promise<void> {
    if (this.context.connectivityStore.getState().networkStatus === 'disconnected') {
      throw new AppError('no_connection', 'networkStatus=disconnected');
    }
    const outboxProcessor = new OutboxProcessor(this.context, this.store);
    this.store.setState({ phase: 'sending_answers' });
    await outboxProcessor.sendNewItems();
    try {
      this.store.setState({ phase: 'pulling', uploadingSurveyId: null });
      await this.pullProjects();
    } finally {
      // A pull can queue surveys, as after readmission to a project.
      await outboxProcessor.sendNewItems();
    }
  }

  /** A project that fails does not stop the others. The first failure is thrown at the end. */
  private async pullProjects(): Promise<void> {
    const { projectService, formService, layerService } = this.pullServices;
    const projectIds = (await projectService.pullMemberships()).map((project) => project.id);
    await this.requeueFailedSurveys(
      (survey) =>
        survey.syncError === 'membership_removed' && projectIds.includes(survey.projectId),
    );
    await mapWithConcurrency(projectIds, 1, async (projectId) => {
      await formService.pullForms(projectId);
      await layerService.pullLayers(projectId);
      await pullSurveys(this.context, projectId);
      await checkForServerRestore(this.context, projectId);
    });
  }

  private async requeueFailedSurveys(
    shouldRequeue: (survey: QueuedSurvey) => boolean,
  ): Promise<void> {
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
  }
}
