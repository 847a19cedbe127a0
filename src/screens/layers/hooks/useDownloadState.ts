import { useStore } from 'zustand';

import { useUserServices } from '../../../hooks/useServices';
import type { DownloadState } from '../../../stores/layerDownloadStore';

export function useDownloadState(layerId: string): DownloadState | undefined {
  return useStore(useUserServices().layerService.downloader.store, (states) => states[layerId]);
}
