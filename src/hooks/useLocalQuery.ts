import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic } from '../services/changeNotifier';

interface LocalQueryOptions<Data> extends UseQueryOptions<Data> {
  topics: ChangeTopic[];
}

/** A query over SQLite. It reloads when a service commits a change to one of `topics`. */
export function useLocalQuery<Data>({
  topics,
  ...options
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  // Without a cache after unmount, a screen never opens on rows that have since changed.
  return useQuery({ staleTime: Infinity, gcTime: 0, ...options, meta: { topics } });
}
