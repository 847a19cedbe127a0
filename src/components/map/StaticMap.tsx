import { type ComponentProps, type ReactElement, useEffect, useEffectEvent } from 'react';

import type { BoundingBox } from '../../core/geometry/coordinates';
import { fitCamera } from '../../core/map/camera';
import { LayerMap } from './LayerMap';
import { DEFAULT_PADDING, useMapCamera } from './useMapCamera';

interface StaticMapProps extends Pick<
  ComponentProps<typeof LayerMap>,
  'layers' | 'overlays' | 'pins'
> {
  bounds: BoundingBox;
  height: number;
}

/** A map that follows `bounds` and ignores gestures. */
export function StaticMap({ bounds, height, ...content }: StaticMapProps): ReactElement {
  const camera = useMapCamera(bounds);
  const boundsKey = bounds.join();
  const width = camera.viewport?.width;
  const followBounds = useEffectEvent(() => {
    if (camera.viewport) {
      camera.moveCamera(fitCamera(bounds, camera.viewport, DEFAULT_PADDING));
    }
  });
  useEffect(() => followBounds(), [boundsKey, width]);

  return <LayerMap {...content} camera={camera} staticHeight={height} />;
}
