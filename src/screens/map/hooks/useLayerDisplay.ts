import { useState } from 'react';

import type { LayerDisplay, LocalLayer } from '../../../core/layers/localLayer';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';

export type DisplayChangeHandler = (layerId: string, change: Partial<LayerDisplay>) => void;

/** Applies a change of visibility or opacity to `storedLayers` at once, and saves it. */
export function useLayerDisplay(storedLayers: LocalLayer[]): {
  layers: LocalLayer[];
  changeDisplay: DisplayChangeHandler;
} {
  const showError = useErrorToast();
  const { layerService } = useUserServices();
  const [changes, setChanges] = useState<Record<string, Partial<LayerDisplay>>>({});

  return {
    layers: storedLayers.map((layer) => ({ ...layer, ...changes[layer.id] })),
    changeDisplay(layerId, change) {
      setChanges((current) => ({ ...current, [layerId]: { ...current[layerId], ...change } }));
      layerService.saveDisplay(layerId, change).catch(showError);
    },
  };
}
