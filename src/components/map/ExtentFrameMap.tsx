import { round } from 'es-toolkit/math/round';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { BoundingBox } from '../../core/geometry/coordinates';
import { createViewport, type Viewport } from '../../core/map/camera';
import { createStyles, radius, spacing, usePalette } from '../../theme';
import { MapCanvas } from './MapCanvas';
import { createExtentOverlay } from './overlayStyle';
import { useMapCamera } from './useMapCamera';

const FRAME_INSET = spacing.xxl;
const FRAME_PADDING = { top: FRAME_INSET, bottom: FRAME_INSET, horizontal: FRAME_INSET };
const DECIMAL_COUNT = 4;

function getFramedExtent(viewport: Viewport): BoundingBox {
  const [west, south, east, north] = createViewport(viewport, {
    width: viewport.width - 2 * FRAME_INSET,
    height: viewport.height - 2 * FRAME_INSET,
  }).bounds;
  const roundDegrees = (degrees: number): number => round(degrees, DECIMAL_COUNT);
  return [roundDegrees(west), roundDegrees(south), roundDegrees(east), roundDegrees(north)];
}

interface ExtentFrameMapProps {
  initialExtent: BoundingBox;
  /** Called with the area inside the frame, each time the user moves the map. */
  onChange: (extent: BoundingBox) => void;
}

/** A map that the user moves under a fixed frame to choose an extent. */
export function ExtentFrameMap({ initialExtent, onChange }: ExtentFrameMapProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const camera = useMapCamera(initialExtent, FRAME_PADDING);
  const movedViewport = camera.hasMoved ? camera.viewport : null;
  const reportExtent = useEffectEvent(onChange);

  useEffect(() => {
    if (movedViewport) {
      reportExtent(getFramedExtent(movedViewport));
    }
  }, [movedViewport]);

  return (
    <MapCanvas
      camera={camera}
      overlays={camera.hasMoved ? [] : [createExtentOverlay(initialExtent, palette.primary)]}
    >
      <View style={styles.frame} />
    </MapCanvas>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    position: 'absolute',
    inset: FRAME_INSET,
    pointerEvents: 'none',
    borderWidth: 2,
    borderColor: palette.primary,
    borderRadius: radius.input,
    boxShadow: `0 0 0 ${2 * FRAME_INSET}px rgba(20, 29, 38, 0.25)`,
  },
}));
