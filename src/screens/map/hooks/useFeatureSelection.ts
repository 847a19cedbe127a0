import { useMemo } from 'react';

import { createHighlightStyle } from '../../../components/map/overlayStyle';
import type { Coordinates } from '../../../core/geometry/coordinates';
import { findTappedPart, getSitePosition } from '../../../core/layers/hitTest';
import { getFeatureIndex } from '../../../core/layers/layerIndex';
import type { LocalLayer } from '../../../core/layers/localLayer';
import { selectPartShape } from '../../../core/layers/shapeSelection';
import { getMetresPerPoint, type Viewport } from '../../../core/map/camera';
import { type OpenCopy, useOpenCopies } from '../../../hooks/useLayers';
import type { MapOverlay } from '../../../platform/map';

export interface SelectedFeature {
  layer: LocalLayer;
  copy: OpenCopy;
  featureIndex: number;
  partIndex: number;
  /** Where a survey of the feature is placed. */
  sitePosition: Coordinates;
}

/** Returns a function that finds the drawn feature under a tap. */
export function useFeatureFinder(
  layers: LocalLayer[],
): (tap: Coordinates, zoom: number) => SelectedFeature | null {
  const { openCopies } = useOpenCopies(
    layers.filter((layer) => layer.isVisible && layer.opacity > 0),
  );

  return function findFeature(tap, zoom) {
    const hit = findTappedPart(openCopies, tap, zoom);
    const layer = layers.find(({ id }) => id === hit?.source.layerId);
    if (!hit || !layer) {
      return null;
    }
    const { source: copy, partIndex } = hit;
    return {
      layer,
      copy,
      partIndex,
      featureIndex: getFeatureIndex(copy.index, partIndex),
      sitePosition: getSitePosition(copy.index, partIndex, tap),
    };
  };
}

export function useFeatureHighlight(
  feature: SelectedFeature | null,
  viewport: Viewport | null,
): MapOverlay[] {
  return useMemo(() => {
    if (!feature || !viewport) {
      return [];
    }
    const shapes = selectPartShape(feature.copy.index, feature.partIndex, viewport);
    const style = createHighlightStyle(feature.layer.style.color, getMetresPerPoint(viewport));
    return [{ id: 'highlight', shapes, style }];
  }, [feature, viewport]);
}
