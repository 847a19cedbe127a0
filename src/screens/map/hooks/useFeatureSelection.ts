import { useMemo, useState } from 'react';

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

interface FeatureSelection {
  feature: SelectedFeature | null;
  /** Selects and returns the feature under `tap`. */
  selectFeature: (tap: Coordinates, zoom: number) => SelectedFeature | null;
  clearFeature: () => void;
}

export function useFeatureSelection(layers: LocalLayer[]): FeatureSelection {
  const [feature, setFeature] = useState<SelectedFeature | null>(null);
  const { openCopies } = useOpenCopies(
    layers.filter((layer) => layer.isVisible && layer.opacity > 0),
  );

  function findFeature(tap: Coordinates, zoom: number): SelectedFeature | null {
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
  }

  // Updating or removing a layer ends the selection of its feature.
  const isCurrent = openCopies.some(({ localPath }) => localPath === feature?.copy.localPath);
  return {
    feature: isCurrent ? feature : null,
    selectFeature(tap, zoom) {
      const tappedFeature = findFeature(tap, zoom);
      setFeature(tappedFeature);
      return tappedFeature;
    },
    clearFeature: () => setFeature(null),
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
