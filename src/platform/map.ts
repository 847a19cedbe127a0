import type { ComponentType, Ref } from 'react';

import type { BoundingBox, Coordinates } from '../core/geometry/coordinates';
import type { Camera } from '../core/map/camera';
import type { Shape } from '../core/map/shapes';

export type BaseMap = 'standard' | 'satellite' | 'none';

export interface ShapeStyle {
  fillColor: string;
  strokeColor: string;
  /** The outline of a polygon or point. */
  outlineWidth: number;
  lineWidth: number;
  pointOutlineColor: string;
  pointRadiusM: number;
  zIndex: number;
}

export interface MapOverlay {
  id: string;
  shapes: Shape[];
  style: ShapeStyle;
}

export interface MapPin extends Coordinates {
  id: string;
  color: string;
  accessibilityLabel: string;
  /** When set, the pin is a disc that shows this text. */
  badgeText?: string;
}

export interface MapHandle {
  moveCamera(camera: Camera): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: Camera;
  baseMap: BaseMap;
  isInteractive: boolean;
  /** Set it only after location permission is granted: Android ignores an earlier value. */
  showsUserLocation: boolean;
  overlays: MapOverlay[];
  pins: MapPin[];
  /** Called when the camera stops. */
  onBoundsChange: (bounds: BoundingBox) => void;
  onPress?: (position: Coordinates) => void;
  onPinPress?: (pinId: string) => void;
}

export interface MapAdapter {
  /** False in a build without a Google Maps key, where `MapView` must not be mounted. */
  isAvailable(): boolean;
  /** A north-up map that fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
