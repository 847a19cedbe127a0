import { clamp } from 'es-toolkit/math/clamp';

import { type BoundingBox, type Coordinates, RADIANS_PER_DEGREE } from '../geometry/coordinates';

/** At zoom 0 the Web Mercator world is this many points wide. Each level doubles it. */
const WORLD_SIZE = 256;
const METRES_PER_DEGREE = 111_195;
const MAX_LATITUDE = 85.05;

export const MAX_ZOOM = 20;
/** Shows a few neighbouring properties. */
export const SITE_ZOOM = 17;

export interface Camera {
  center: Coordinates;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The points at each edge of the map that a fitted box stays clear of. */
export interface MapPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

export interface Viewport extends Camera, MapSize {
  bounds: BoundingBox;
}

/** Returns the Web Mercator northing, on the scale of degrees of longitude. */
function projectLatitude(lat: number): number {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the length of a degree of latitude divided by that of a degree of longitude. */
export function getLatitudeScale(lat: number): number {
  return 1 / Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the degrees of longitude that one screen point spans. */
export function getDegreesPerPoint(zoom: number): number {
  return 360 / (WORLD_SIZE * 2 ** zoom);
}

function getZoom(degreesPerPoint: number): number {
  return Math.log2(360 / (WORLD_SIZE * degreesPerPoint));
}

export function getMetresPerPoint({ center, zoom }: Camera): number {
  return (getDegreesPerPoint(zoom) * METRES_PER_DEGREE) / getLatitudeScale(center.lat);
}

export function createViewport({ center, zoom }: Camera, { width, height }: MapSize): Viewport {
  const halfWidth = (width * getDegreesPerPoint(zoom)) / 2;
  const halfHeight = (height * getDegreesPerPoint(zoom)) / 2;
  const northing = projectLatitude(center.lat);
  const bounds: BoundingBox = [
    Math.max(center.lon - halfWidth, -180),
    unprojectLatitude(northing - halfHeight),
    Math.min(center.lon + halfWidth, 180),
    unprojectLatitude(northing + halfHeight),
  ];
  return { center, zoom, width, height, bounds };
}

/** Returns the camera of a map `width` points wide whose edges are the given bounds. */
export function getCameraAtBounds([west, south, east, north]: BoundingBox, width: number): Camera {
  const lat = unprojectLatitude((projectLatitude(south) + projectLatitude(north)) / 2);
  return { center: { lat, lon: (west + east) / 2 }, zoom: getZoom((east - west) / width) };
}

/** Returns the closest camera, up to `maxZoom`, that shows `bounds` inside `padding`. */
export function fitCamera(
  bounds: BoundingBox,
  size: MapSize,
  padding: MapPadding,
  maxZoom = SITE_ZOOM,
): Camera {
  const [west, south, east, north] = bounds;
  const [bottom, top] = [projectLatitude(south), projectLatitude(north)];
  const degreesPerPoint = Math.max(
    (east - west) / Math.max(size.width - 2 * padding.horizontal, 1),
    (top - bottom) / Math.max(size.height - padding.top - padding.bottom, 1),
    getDegreesPerPoint(maxZoom),
  );
  const northing = (top + bottom + (padding.top - padding.bottom) * degreesPerPoint) / 2;
  return {
    center: { lat: unprojectLatitude(northing), lon: (west + east) / 2 },
    zoom: getZoom(degreesPerPoint),
  };
}

/** Compares within a tolerance, because the native map rounds a camera's centre and zoom. */
export function isSameCamera(first: Camera, second: Camera): boolean {
  const offset = Math.hypot(
    first.center.lon - second.center.lon,
    projectLatitude(first.center.lat) - projectLatitude(second.center.lat),
  );
  return offset < getDegreesPerPoint(first.zoom) && Math.abs(first.zoom - second.zoom) < 0.02;
}
