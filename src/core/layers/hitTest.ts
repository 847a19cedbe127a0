import { sortBy } from 'es-toolkit/array/sortBy';
import polylabel from 'polylabel';

import { type Coordinates, getDistanceM } from '../geometry/coordinates';
import { getRingArea, getSquaredSegmentDistance } from '../geometry/planar';
import { getDegreesPerPoint, getLatitudeScale } from '../map/camera';
import type { ShapeKind } from '../map/shapes';
import { findContainingParts } from './containment';
import {
  getChildRange,
  getPartKind,
  getPartSize,
  getPosition,
  getRun,
  type LayerIndex,
  type Run,
} from './layerIndex';
import { buildOutline } from './shapeSelection';

/** In screen points. */
const TOUCH_RADIUS = 20;
/** At a low zoom, TOUCH_RADIUS can cover a whole layer. Only the nearest runs are measured. */
const MAX_RUN_COUNT = 200;

interface TargetClass {
  /** The lowest wins. */
  priority: number;
  /** The screen points by which a tap may miss. */
  tolerance: number;
}

const TARGET_CLASSES: Record<ShapeKind | 'smallShape', TargetClass> = {
  point: { priority: 0, tolerance: TOUCH_RADIUS },
  smallShape: { priority: 1, tolerance: TOUCH_RADIUS },
  // Narrower, so that a road does not take the taps meant for the parcels beside it.
  line: { priority: 2, tolerance: TOUCH_RADIUS / 2 },
  polygon: { priority: 3, tolerance: 0 },
};

/** About 500 m. The centre of a larger polygon can be far from the site that the user means. */
const MAX_SITE_SIZE_DEGREES = 0.005;
const SAME_SITE_DISTANCE_M = 30;
const OUTLINE_TOLERANCE_TO_SIZE_RATIO = 0.005;

interface Candidate {
  partIndex: number;
  priority: number;
  /** In degrees of longitude. */
  distance: number;
  area: number;
}

/** Returns the polygon's rings as [longitude, latitude] pairs, simplified relative to its size. */
function getRings(index: LayerIndex, partIndex: number): [number, number][][] {
  const shape = buildOutline(index, partIndex, OUTLINE_TOLERANCE_TO_SIZE_RATIO);
  return [shape.vertices, ...shape.holes].map((ring) =>
    ring.map(({ longitude, latitude }) => [longitude, latitude]),
  );
}

/** Returns the distance to the nearest segment of `run`, in degrees of longitude. */
function getRunDistance(index: LayerIndex, run: Run, tap: Coordinates): number {
  const scaleY = getLatitudeScale(tap.lat);
  let minSquaredDistance = Infinity;
  for (let vertex = run.firstVertex; vertex <= run.lastVertex; vertex += 1) {
    const start = getPosition(index, vertex);
    const end = getPosition(index, Math.min(vertex + 1, run.lastVertex));
    const squaredDistance = getSquaredSegmentDistance(
      tap.lon - start.lon,
      (tap.lat - start.lat) * scaleY,
      end.lon - start.lon,
      (end.lat - start.lat) * scaleY,
    );
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
  }
  return Math.sqrt(minSquaredDistance);
}

function getTargetClass(index: LayerIndex, partIndex: number, zoom: number): TargetClass {
  const kind = getPartKind(index, partIndex);
  const isSmall = getPartSize(index, partIndex) < TOUCH_RADIUS * getDegreesPerPoint(zoom);
  return TARGET_CLASSES[isSmall && kind !== 'point' ? 'smallShape' : kind];
}

function listCandidates(index: LayerIndex, tap: Coordinates, zoom: number): Candidate[] {
  const candidates = findContainingParts(index, tap).map((partIndex) => {
    const [outerRing = []] = getRings(index, partIndex);
    const { priority } = getTargetClass(index, partIndex, zoom);
    return { partIndex, priority, distance: 0, area: getRingArea(outerRing) };
  });

  const searchRadius = TOUCH_RADIUS * getDegreesPerPoint(zoom);
  for (const runIndex of index.runTree.neighbors(tap.lon, tap.lat, MAX_RUN_COUNT, searchRadius)) {
    const run = getRun(index, runIndex);
    const { priority, tolerance } = getTargetClass(index, run.partIndex, zoom);
    const distance = getRunDistance(index, run, tap);
    if (distance < tolerance * getDegreesPerPoint(zoom)) {
      candidates.push({ partIndex: run.partIndex, priority, distance, area: 0 });
    }
  }
  return candidates;
}

/** Returns the smallest part at `tap`, across the layers of `sources`. */
export function findTappedPart<Source extends { index: LayerIndex }>(
  sources: Source[],
  tap: Coordinates,
  zoom: number,
): { source: Source; partIndex: number } | undefined {
  const candidates = sources.flatMap((source) =>
    listCandidates(source.index, tap, zoom).map((candidate) => ({ ...candidate, source })),
  );
  return sortBy(candidates, ['priority', 'distance', 'area'])[0];
}

function isSiteSizedPolygon(index: LayerIndex, partIndex: number): boolean {
  return (
    getPartKind(index, partIndex) === 'polygon' &&
    getPartSize(index, partIndex) <= MAX_SITE_SIZE_DEGREES
  );
}

/** Returns the part's position if it is a point, a small polygon's interior point, or `tap`. */
export function getSitePosition(
  index: LayerIndex,
  partIndex: number,
  tap: Coordinates,
): Coordinates {
  if (getPartKind(index, partIndex) === 'point') {
    const pathIndex = getChildRange(index.partStarts, partIndex).start;
    return getPosition(index, getChildRange(index.pathStarts, pathIndex).start);
  }
  if (isSiteSizedPolygon(index, partIndex)) {
    const precision = getPartSize(index, partIndex) * OUTLINE_TOLERANCE_TO_SIZE_RATIO;
    const [lon, lat] = polylabel(getRings(index, partIndex), precision);
    return { lat, lon };
  }
  return tap;
}

/** Counts the `sites` inside a small polygon, or else those close to `sitePosition`. */
export function countSitesAtPart(
  index: LayerIndex,
  partIndex: number,
  sitePosition: Coordinates,
  sites: Coordinates[],
): number {
  const nearbySites = sites.filter(
    ({ lat, lon }) =>
      Math.abs(lat - sitePosition.lat) <= MAX_SITE_SIZE_DEGREES &&
      Math.abs(lon - sitePosition.lon) <= MAX_SITE_SIZE_DEGREES,
  );
  return nearbySites.filter((site) =>
    isSiteSizedPolygon(index, partIndex)
      ? findContainingParts(index, site).includes(partIndex)
      : getDistanceM(site, sitePosition) <= SAME_SITE_DISTANCE_M,
  ).length;
}
