import {
  onlineManager,
  type QueryClient,
  type QueryFilters,
  useQueryClient,
} from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function/throttle';
import { useEffect } from 'react';

import type { ChangeNotifier, ChangeTopic } from '../services/changeNotifier';
import { useAppServices, useUserServices } from './useServices';

const MIN_REFETCH_INTERVAL_MS = 100;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: ChangeTopic[] };
  }
}

/** Refetches SQLite queries when their topics change, coalescing bursts. Returns the unsubscriber. */
function invalidateOnChanges(queryClient: QueryClient, changes: ChangeNotifier): () => void {
  const changedTopics = new Set<ChangeTopic>();
  const invalidateQueries = throttle(() => {
    const topics = [...changedTopics];
    changedTopics.clear();
    const filters: QueryFilters = {
      predicate: (query) => topics.some((topic) => query.meta?.topics?.includes(topic)),
    };
    // Invalidation alone lets a query's first fetch finish, although it may predate the change.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, MIN_REFETCH_INTERVAL_MS);

  const removeListener = changes.addListener((topics) => {
    topics.forEach((topic) => changedTopics.add(topic));
    invalidateQueries();
  });
  return () => {
    removeListener();
    invalidateQueries.cancel();
  };
}

/** Tells the query cache about local changes and about reconnection. */
export function useQueryRefresh(): void {
  const queryClient = useQueryClient();
  const { connectivityStore } = useAppServices();
  const { changes } = useUserServices();

  useEffect(() => invalidateOnChanges(queryClient, changes), [queryClient, changes]);
  useEffect(() => {
    function reportConnectivity(): void {
      onlineManager.setOnline(connectivityStore.getState().networkStatus === 'online');
    }
    reportConnectivity();
    return connectivityStore.subscribe(reportConnectivity);
  }, [connectivityStore]);
}
