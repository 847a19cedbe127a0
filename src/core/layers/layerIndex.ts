import type Flatbush from 'flatbush';

import type { Coordinates } from '../geometry/coordinates';
import type { ShapeKind } from '../map/shapes';

/** The server rounds to 6 decimals, so an integer number of microdegrees is exact. */
export const MICRODEGREES_PER_DEGREE = 1_000_000;

/** A part's kind is stored as an index into this array. */
export const PART_KINDS: ShapeKind[] = ['point', 'line', 'polygon'];

/**
 * A layer's geometry in flat arrays (see docs/map.md).
 *
 * A feature has parts (one point, line or polygon each), a part has paths (a polygon's outer ring
 * and then its holes), and a path has vertices. A run is a short range of one path's vertices.
 * In each `…Starts` array, the children of item `i` are `starts[i]` to `starts[i + 1] - 1`.
 */
export interface LayerIndex {
  /** Longitude and latitude of each vertex, in microdegrees. */
  coordinates: Int32Array;
  /** With `splitDeviations`, each path's simplification tree (see simplification.ts). */
  splitVertices: Int32Array;
  splitDeviations: Int32Array;
  pathStarts: Int32Array;
  partStarts: Int32Array;
  featureStarts: Int32Array;
  /** The first and the end byte of each feature's properties in the GeoJSON file. */
  propertyRanges: Int32Array;
  partKinds: Int32Array;
  /** The longer side of each part's bounding box, in microdegrees. */
  partSizes: Int32Array;
  /** Part indexes in drawing priority: the larger first, and similar sizes in random order. */
  partsByRank: Int32Array;
  /** The bounding boxes of `partsByRank`, in microdegrees. */
  rankTree: Flatbush;
  /** The first vertex, last vertex and part of each run, in vertex order. */
  runs: Int32Array;
  /** The bounding boxes of `runs`, in degrees. */
  runTree: Flatbush;
}

export const VALUES_PER_RUN = 3;

export interface Run {
  firstVertex: number;
  lastVertex: number;
  partIndex: number;
}

/** From `start` up to, but not including, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

export function getChildRange(starts: ArrayLike<number>, itemIndex: number): IndexRange {
  return { start: starts[itemIndex] ?? 0, end: starts[itemIndex + 1] ?? 0 };
}

export function getPosition({ coordinates }: LayerIndex, vertexIndex: number): Coordinates {
  return {
    lon: (coordinates[2 * vertexIndex] ?? 0) / MICRODEGREES_PER_DEGREE,
    lat: (coordinates[2 * vertexIndex + 1] ?? 0) / MICRODEGREES_PER_DEGREE,
  };
}

export function getRun({ runs }: LayerIndex, runIndex: number): Run {
  const offset = runIndex * VALUES_PER_RUN;
  return {
    firstVertex: runs[offset] ?? 0,
    lastVertex: runs[offset + 1] ?? 0,
    partIndex: runs[offset + 2] ?? 0,
  };
}

export function getPartKind({ partKinds }: LayerIndex, partIndex: number): ShapeKind {
  return PART_KINDS[partKinds[partIndex] ?? 0] ?? 'point';
}

/** Returns the longer side of the part's bounding box, in degrees. */
export function getPartSize({ partSizes }: LayerIndex, partIndex: number): number {
  return (partSizes[partIndex] ?? 0) / MICRODEGREES_PER_DEGREE;
}

export function getFeatureIndex({ featureStarts }: LayerIndex, partIndex: number): number {
  return featureStarts.findIndex((firstPart) => firstPart > partIndex) - 1;
}
