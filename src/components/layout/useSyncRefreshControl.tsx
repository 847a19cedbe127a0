import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useUserServices } from '../../hooks/useServices';
import { useRefreshControl } from './useRefreshControl';

/** Returns the `refreshControl` of a list whose pull-to-refresh runs a sync. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { syncService } = useUserServices();
  return useRefreshControl(() => syncService.runSyncWithoutBackoff());
}
