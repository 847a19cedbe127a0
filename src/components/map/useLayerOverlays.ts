import { useMemo } from 'react';

import type { LocalLayer } from '../../core/layers/localLayer';
import { selectShapes } from '../../core/layers/shapeSelection';
import { getMetresPerPoint, type Viewport } from '../../core/map/camera';
import { useOpenCopies } from '../../hooks/useLayers';
import type { MapOverlay } from '../../platform/map';
import { createLayerStyle } from './overlayStyle';

/** Lines are drawn over polygons, and points over both. */
const Z_INDEXES = { polygon: 1, mixed: 2, line: 3, point: 4 };

/** A layer that is switched on, but is not drawn in full. */
export interface IncompleteLayer {
  id: string;
  reason: 'over_budget' | 'loading' | 'failed';
}

interface LayerOverlays {
  overlays: MapOverlay[];
  incompleteLayers: IncompleteLayer[];
}

/** Draws the visible, downloaded `layers`. A change of opacity or colour recomputes no geometry. */
export function useLayerOverlays(layers: LocalLayer[], viewport: Viewport | null): LayerOverlays {
  const visibleLayers = layers.filter((layer) => layer.isVisible);
  const { openCopies, unopenedLayers } = useOpenCopies(visibleLayers);

  const selectionsByLayerId = useMemo(() => {
    const indexes = openCopies.map(({ index }) => index);
    const selections = viewport ? selectShapes(indexes, viewport) : [];
    return new Map(openCopies.map(({ layerId }, copyIndex) => [layerId, selections[copyIndex]]));
  }, [openCopies, viewport]);

  const result: LayerOverlays = { overlays: [], incompleteLayers: [] };
  for (const { id, style, opacity, geometryKind } of visibleLayers) {
    const selection = selectionsByLayerId.get(id);
    const unopenedLayer = unopenedLayers.find(({ layerId }) => layerId === id);
    if (viewport && selection) {
      const metresPerPoint = getMetresPerPoint(viewport);
      const zIndex = Z_INDEXES[geometryKind];
      result.overlays.push({
        id,
        shapes: selection.shapes,
        style: createLayerStyle({ color: style.color, opacity, metresPerPoint, zIndex }),
      });
    }
    if (unopenedLayer) {
      result.incompleteLayers.push({
        id,
        reason: unopenedLayer.hasFailed ? 'failed' : 'loading',
      });
    } else if (selection && selection.omittedCount > 0) {
      result.incompleteLayers.push({ id, reason: 'over_budget' });
    }
  }
  return result;
}
