import { type RefObject, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { BoundingBox } from '../../core/geometry/coordinates';
import {
  type Camera,
  createViewport,
  fitCamera,
  getCameraAtBounds,
  isSameCamera,
  type MapPadding,
  type MapSize,
  type Viewport,
} from '../../core/map/camera';
import type { MapHandle } from '../../platform/map';
import { spacing } from '../../theme';

export const DEFAULT_PADDING = { top: spacing.md, bottom: spacing.md, horizontal: spacing.md };

export interface MapCamera {
  /** Null until the map has been laid out. */
  viewport: Viewport | null;
  hasMoved: boolean;
  moveCamera: (camera: Camera) => void;
  mapRef: RefObject<MapHandle | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleBoundsChange: (bounds: BoundingBox) => void;
}

/** Tracks the viewport of one `MapCanvas`. Later values of the parameters are ignored. */
export function useMapCamera(
  initialBounds: BoundingBox,
  initialPadding: MapPadding = DEFAULT_PADDING,
): MapCamera {
  const mapRef = useRef<MapHandle>(null);
  const [initialView] = useState({ bounds: initialBounds, padding: initialPadding });
  const [size, setSize] = useState<MapSize | null>(null);
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);

  const viewport = useMemo(
    () =>
      size &&
      createViewport(movedCamera ?? fitCamera(initialView.bounds, size, initialView.padding), size),
    [initialView, movedCamera, size],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen has no size.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  function handleBoundsChange(bounds: BoundingBox): void {
    const camera = viewport && getCameraAtBounds(bounds, viewport.width);
    if (camera && !isSameCamera(camera, viewport)) {
      setMovedCamera(camera);
    }
  }

  function moveCamera(camera: Camera): void {
    if (mapRef.current) {
      mapRef.current.moveCamera(camera);
    } else {
      // The map is unmounted while its screen is covered, and remounts on this camera.
      setMovedCamera(camera);
    }
  }

  return {
    viewport,
    hasMoved: movedCamera !== null,
    moveCamera,
    mapRef,
    handleLayout,
    handleBoundsChange,
  };
}
