import { sumBy } from 'es-toolkit/math/sumBy';
import { useStore } from 'zustand';

import { type LocalLayer, needsDownload } from '../../../core/layers/localLayer';
import { useUserServices } from '../../../hooks/useServices';
import { isInProgress } from '../../../stores/layerDownloadStore';

interface PendingDownloads {
  /** The layers that are missing or out of date. */
  pendingLayers: LocalLayer[];
  pendingBytes: number;
  areAllStarted: boolean;
  downloadAll: () => void;
}

export function usePendingDownloads(layers: LocalLayer[]): PendingDownloads {
  const { downloader } = useUserServices().layerService;
  const pendingLayers = layers.filter(needsDownload);
  const areAllStarted = useStore(downloader.store, (states) =>
    pendingLayers.every((layer) => isInProgress(states[layer.id])),
  );
  return {
    pendingLayers,
    pendingBytes: sumBy(pendingLayers, (layer) => layer.bytes),
    areAllStarted,
    downloadAll: () => pendingLayers.forEach((layer) => void downloader.downloadLayer(layer)),
  };
}
