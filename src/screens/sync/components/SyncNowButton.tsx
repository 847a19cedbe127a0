import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../components/ui';
import { useAppServices, useUserServices } from '../../../hooks/useServices';

interface SyncNowButtonProps {
  variant: 'filled' | 'text';
}

export function SyncNowButton({ variant }: SyncNowButtonProps): ReactElement | null {
  const { connectivityStore } = useAppServices();
  const { syncService } = useUserServices();
  const networkStatus = useStore(connectivityStore, (state) => state.networkStatus);
  const isRunning = useStore(syncService.store, (state) => state.phase !== 'idle');

  if (networkStatus === 'disconnected') {
    return null;
  }
  return (
    <Button
      variant={variant}
      icon={variant === 'filled' ? 'sync' : undefined}
      label={isRunning ? 'Syncing' : 'Sync now'}
      isLoading={isRunning}
      onPress={() => void syncService.runSyncWithoutBackoff()}
    />
  );
}
