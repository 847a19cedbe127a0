import type { UseQueryResult } from '@tanstack/react-query';
import { partition } from 'es-toolkit/array/partition';

import type { QueuedSurvey } from '../../../database/repositories/outbox';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useUserServices } from '../../../hooks/useServices';

export interface SyncOverview {
  failedSurveys: QueuedSurvey[];
  pendingSurveys: QueuedSurvey[];
  draftCount: number;
  lastSyncedAt: string | null;
}

/** The unsynced work of every project. */
export function useSyncOverview(): UseQueryResult<SyncOverview> {
  const { surveyService, syncService } = useUserServices();
  return useLocalQuery({
    queryKey: ['syncOverview'],
    topics: ['outbox', 'surveys'],
    async queryFn() {
      const [queuedSurveys, unsyncedCount, lastSyncedAt] = await Promise.all([
        syncService.listQueuedSurveys(),
        surveyService.countUnsyncedSurveys(),
        syncService.getLastSyncTimestamp(),
      ]);
      const [failedSurveys, pendingSurveys] = partition(
        queuedSurveys,
        (survey) => survey.syncState === 'error',
      );
      return {
        failedSurveys,
        pendingSurveys,
        draftCount: unsyncedCount - queuedSurveys.length,
        lastSyncedAt,
      };
    },
  });
}
