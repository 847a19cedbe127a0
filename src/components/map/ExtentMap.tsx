import type { ReactElement } from 'react';

import type { BoundingBox } from '../../core/geometry/coordinates';
import { usePalette } from '../../theme';
import { createExtentOverlay } from './overlayStyle';
import { StillMap } from './StillMap';

interface ExtentMapProps {
  extent: BoundingBox;
  height: number;
}

/** A still map that outlines a project's extent. */
export function ExtentMap({ extent, height }: ExtentMapProps): ReactElement {
  const outline = createExtentOverlay(extent, usePalette().primary);
  return <StillMap bounds={extent} height={height} overlays={[outline]} />;
}
