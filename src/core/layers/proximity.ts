import { range } from 'es-toolkit/math/range';
// It reads Flatbush's internal queue, which 4.9 lacks, so package.json pins both versions.
import { around } from 'geoflatbush';

import { type Coordinates, getDistanceM } from '../geometry/coordinates';
import { findContainingParts } from './containment';
import {
  getChildRange,
  getPosition,
  getRun,
  type IndexRange,
  type LayerIndex,
  VALUES_PER_RUN,
} from './layerIndex';

/** geoflatbush compares cosines, which resolve short distances only to about 0.1 m. */
const SEARCH_TOLERANCE_M = 0.5;
/** Scanning this many runs costs less than searching past the runs of all nearer features. */
const MAX_SCANNED_RUNS = 256;

export interface Proximity {
  /** To the nearest vertex, or 0 inside a polygon. */
  distanceM: number;
  /** Null inside a polygon. */
  nearestVertex: Coordinates | null;
}

const INSIDE: Proximity = { distanceM: 0, nearestVertex: null };

function scanRuns(index: LayerIndex, runIndexes: number[], origin: Coordinates): Proximity {
  let nearest: Proximity = { distanceM: Infinity, nearestVertex: null };
  for (const runIndex of runIndexes) {
    const { firstVertex, lastVertex } = getRun(index, runIndex);
    for (let vertex = firstVertex; vertex <= lastVertex; vertex += 1) {
      const position = getPosition(index, vertex);
      const distanceM = getDistanceM(origin, position);
      if (distanceM < nearest.distanceM) {
        nearest = { distanceM, nearestVertex: position };
      }
    }
  }
  return nearest;
}

/** The nearest box gives an upper bound. The nearest vertex is in a box within that distance. */
function searchRuns(
  index: LayerIndex,
  origin: Coordinates,
  acceptsRun?: (runIndex: number) => boolean,
): Proximity {
  const { lat, lon } = origin;
  const nearestRuns = around(index.runTree, lon, lat, 1, Infinity, acceptsRun);
  const radiusKm = (scanRuns(index, nearestRuns, origin).distanceM + SEARCH_TOLERANCE_M) / 1000;
  return scanRuns(index, around(index.runTree, lon, lat, Infinity, radiusKm, acceptsRun), origin);
}

function isInRange(value: number, { start, end }: IndexRange): boolean {
  return value >= start && value < end;
}

/** Returns the first run of the part, by binary search. */
function findFirstRun(index: LayerIndex, partIndex: number): number {
  let low = 0;
  let high = index.runs.length / VALUES_PER_RUN;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getRun(index, middle).partIndex < partIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Measures the haversine distance from `origin` to the layer, at full detail. */
export function measureLayerProximity(index: LayerIndex, origin: Coordinates): Proximity {
  return findContainingParts(index, origin).length > 0 ? INSIDE : searchRuns(index, origin);
}

export function measureFeatureProximity(
  index: LayerIndex,
  featureIndex: number,
  origin: Coordinates,
): Proximity {
  const parts = getChildRange(index.featureStarts, featureIndex);
  if (findContainingParts(index, origin).some((partIndex) => isInRange(partIndex, parts))) {
    return INSIDE;
  }
  const runs = { start: findFirstRun(index, parts.start), end: findFirstRun(index, parts.end) };
  return runs.end - runs.start <= MAX_SCANNED_RUNS
    ? scanRuns(index, range(runs.start, runs.end), origin)
    : searchRuns(index, origin, (runIndex) => isInRange(runIndex, runs));
}
