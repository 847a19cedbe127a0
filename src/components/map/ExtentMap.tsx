import type { ReactElement } from 'react';

import type { BoundingBox } from '../../core/geometry/coordinates';
import { usePalette } from '../../theme';
import { createExtentOverlay } from './overlayStyle';
import { StaticMap } from './StaticMap';

interface ExtentMapProps {
  extent: BoundingBox;
  height: number;
}

/** A static map that outlines a project's extent. */
export function ExtentMap({ extent, height }: ExtentMapProps): ReactElement {
  const outline = createExtentOverlay(extent, usePalette().primary);
  return <StaticMap bounds={extent} height={height} overlays={[outline]} />;
}
