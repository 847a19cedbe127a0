import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useUserServices } from '../../hooks/useServices';
import { useErrorToast } from '../../hooks/useToast';
import { usePalette } from '../../theme';

/** Returns the `refreshControl` of a list whose pull-to-refresh runs a sync. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const { syncService } = useUserServices();
  const sync = useMutation({
    mutationFn: () => syncService.runSyncWithoutBackoff(),
    onError: useErrorToast(),
  });
  return (
    <RefreshControl
      refreshing={sync.isPending}
      onRefresh={() => sync.mutate()}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
