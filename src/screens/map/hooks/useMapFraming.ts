import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type MapCamera, useMapCamera } from '../../../components/map/useMapCamera';
import type { BoundingBox } from '../../../core/geometry/coordinates';
import { fitCamera } from '../../../core/map/camera';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { spacing } from '../../../theme';

const MAX_SHEET_HEIGHT_FRACTION = 0.54;
/** The accuracy chip at the top, and the legend at the bottom. */
const CONTROLS_HEIGHT = 76;

export interface MapFraming {
  camera: MapCamera;
  maxSheetHeight: number;
  /** Moves the camera to show `bounds` clear of the controls, and of the sheet if one is open. */
  showBounds: (bounds: BoundingBox, options?: { maxZoom?: number; hasSheet?: boolean }) => void;
}

/** The Map tab's camera, which starts on the project's extent. */
export function useMapFraming(isSheetOpen: boolean): MapFraming {
  const insets = useSafeAreaInsets();
  const padding = {
    top: insets.top + CONTROLS_HEIGHT,
    bottom: CONTROLS_HEIGHT,
    horizontal: spacing.xxl,
  };
  const camera = useMapCamera(useActiveProject().extent, padding);
  const maxSheetHeight = Math.round((camera.viewport?.height ?? 0) * MAX_SHEET_HEIGHT_FRACTION);

  return {
    camera,
    maxSheetHeight,
    showBounds(bounds, { maxZoom, hasSheet = isSheetOpen } = {}) {
      const bottom = hasSheet ? maxSheetHeight + spacing.lg : padding.bottom;
      if (camera.viewport) {
        camera.moveCamera(fitCamera(bounds, camera.viewport, { ...padding, bottom }, maxZoom));
      }
    },
  };
}
