import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { BoundingBox } from '../../core/geometry/coordinates';
import { fitCamera } from '../../core/map/camera';
import type { MapOverlay, MapPin } from '../../platform/map';
import { MapCanvas } from './MapCanvas';
import { DEFAULT_PADDING, useMapCamera } from './useMapCamera';

interface StillMapProps {
  bounds: BoundingBox;
  height: number;
  pins?: MapPin[];
  overlays?: MapOverlay[];
}

/** A map that follows `bounds` and ignores gestures. */
export function StillMap({ bounds, height, pins, overlays = [] }: StillMapProps): ReactElement {
  const camera = useMapCamera(bounds);
  const boundsKey = bounds.join();
  const followBounds = useEffectEvent(() => {
    if (camera.viewport) {
      camera.moveCamera(fitCamera(bounds, camera.viewport, DEFAULT_PADDING));
    }
  });
  useEffect(() => followBounds(), [boundsKey]);

  return <MapCanvas camera={camera} stillHeight={height} pins={pins} overlays={overlays} />;
}
