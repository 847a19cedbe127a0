import { useMemo } from 'react';
import { useStore } from 'zustand';

import { formatProximity } from '../../../core/layers/featureText';
import type { LayerIndex } from '../../../core/layers/layerIndex';
import { measureFeatureProximity, measureLayerProximity } from '../../../core/layers/proximity';
import { useAppServices } from '../../../hooks/useServices';

interface ProximityTextProps {
  /** Undefined while the layer is loading. */
  index: LayerIndex | undefined;
  /** Measures to this feature instead of the whole layer. */
  featureIndex?: number;
}

/** The live distance and direction, for use inside a text. Only this re-renders on a fix. */
export function ProximityText({ index, featureIndex }: ProximityTextProps): string {
  const fix = useStore(useAppServices().locationService.store, (state) => state.fix);
  return useMemo(() => {
    if (!fix || !index) {
      return '—';
    }
    const proximity =
      featureIndex === undefined
        ? measureLayerProximity(index, fix)
        : measureFeatureProximity(index, featureIndex, fix);
    return formatProximity(fix, proximity);
  }, [fix, index, featureIndex]);
}
