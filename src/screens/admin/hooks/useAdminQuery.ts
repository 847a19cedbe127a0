import {
  type QueryKey,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '../../../api/client';
import { getErrorCode } from '../../../core/errors';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useUserServices } from '../../../hooks/useServices';

/** The polling interval of figures that change while an admin watches them. */
export const LIVE_REFETCH_INTERVAL_MS = 15_000;

interface AdminQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'queryKey' | 'refetchInterval'
> {
  fetchData: (api: ApiClient, projectId: string) => Promise<Data>;
}

/** Returns the key prefix that the active project's admin queries share. */
export function useAdminQueryPrefix(): QueryKey {
  return ['admin', useActiveProject().id];
}

/** An API query about the active project. */
export function useAdminQuery<Data>({
  queryKey,
  fetchData,
  refetchInterval,
}: AdminQueryOptions<Data>): UseQueryResult<Data> {
  const { api, syncScheduler } = useUserServices();
  const projectId = useActiveProject().id;
  const query = useServerQuery({
    queryKey: [...useAdminQueryPrefix(), ...queryKey],
    queryFn: () => fetchData(api, projectId),
    refetchInterval,
  });

  const errorCode = query.error && getErrorCode(query.error);
  useEffect(() => {
    // Another admin has changed this user's role. Sync stores that, which closes the admin screens.
    if (errorCode === 'admin_required' || errorCode === 'membership_removed') {
      syncScheduler.requestSync();
    }
  }, [errorCode, syncScheduler]);

  return query;
}

/** Returns a function that reloads the focused screen's admin queries, and marks the rest stale. */
export function useAdminInvalidation(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useAdminQueryPrefix();
  return () => queryClient.invalidateQueries({ queryKey });
}
