import type { QueuedSurvey } from '../database/repositories/outbox';
import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

/** The surveys of every project that are waiting to upload or have failed. */
export function useQueuedSurveys(): QueuedSurvey[] {
  const { syncService } = useUserServices();
  const query = useLocalQuery({
    queryKey: ['queuedSurveys'],
    topics: ['outbox'],
    queryFn: () => syncService.listQueuedSurveys(),
  });
  return query.data ?? [];
}
