import type { BoundingBox } from '../../core/geometry/coordinates';
import type { MapOverlay, ShapeStyle } from '../../platform/map';
import { applyOpacity } from '../../theme';

/** A fill is lighter than its outline, so that the ground and lower layers stay readable. */
const FILL_OPACITY_RATIO = 0.3;
const POINT_RADIUS = 6;
/** Above every layer. */
const TOP_Z_INDEX = 10_000;

interface StyleOptions {
  color: string;
  opacity: number;
  metresPerPoint: number;
  zIndex: number;
}

export function createLayerStyle(options: StyleOptions): ShapeStyle {
  const { color, opacity, metresPerPoint, zIndex } = options;
  return {
    fillColor: applyOpacity(color, opacity * FILL_OPACITY_RATIO),
    strokeColor: applyOpacity(color, opacity),
    outlineWidth: 1.5,
    lineWidth: 2.5,
    pointOutlineColor: applyOpacity('#ffffff', opacity),
    // Rounded, so that a pan to another latitude does not update every point.
    pointRadiusM: Number((POINT_RADIUS * metresPerPoint).toPrecision(2)),
    zIndex,
  };
}

export function createHighlightStyle(color: string, metresPerPoint: number): ShapeStyle {
  const style = createLayerStyle({ color, opacity: 1, metresPerPoint, zIndex: TOP_Z_INDEX });
  return { ...style, outlineWidth: 2.5, lineWidth: 6, pointRadiusM: style.pointRadiusM * 1.8 };
}

export function createExtentOverlay(extent: BoundingBox, color: string): MapOverlay {
  const [west, south, east, north] = extent;
  const vertices = [
    { latitude: south, longitude: west },
    { latitude: south, longitude: east },
    { latitude: north, longitude: east },
    { latitude: north, longitude: west },
    { latitude: south, longitude: west },
  ];
  const style = createLayerStyle({ color, opacity: 1, metresPerPoint: 0, zIndex: TOP_Z_INDEX });
  return {
    id: 'extent',
    shapes: [{ id: 0, kind: 'polygon', vertices, holes: [] }],
    style: { ...style, fillColor: applyOpacity(color, 0.06) },
  };
}
