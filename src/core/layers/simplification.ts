// Douglas-Peucker simplification, run once at download and replayed for each viewport.
//
// A node of a path's tree stands for the vertices between `first` and `last`. It holds their
// greatest deviation from the chord first-last, and the vertex at which the chord is split.
// Nodes are stored in pre-order from the index of the path's first vertex, so a node's left child
// is at `node + 1` and its right child at `node + split - first`.
import { clamp } from 'es-toolkit/math';

import { getSquaredSegmentDistance } from '../geometry/planar';
import { getLatitudeScale } from '../map/camera';
import type { Vertex } from '../map/shapes';
import { getChildRange, type LayerIndex, MICRODEGREES_PER_DEGREE } from './layerIndex';
import type { SteppedTask } from './steppedTask';

/** Bounds the depth of the tree. A spiral or a staircase would otherwise take quadratic time. */
const MIN_SPLIT_FRACTION = 1 / 16;
const VERTICES_PER_STEP = 5000;
/** Keeps a deviation near a pole, where the latitude scale is unbounded, within 32 bits. */
const MAX_DEVIATION = 360 * MICRODEGREES_PER_DEGREE;
/** Out of view, a chord may deviate by its distance from the viewport divided by this. */
const OFFSCREEN_DETAIL_RATIO = 8;

type SimplificationTrees = Pick<LayerIndex, 'splitVertices' | 'splitDeviations'>;

/** The viewport's edges and the acceptable deviation, all in microdegrees. */
export interface DetailWindow {
  west: number;
  south: number;
  east: number;
  north: number;
  tolerance: number;
}

/** `deviation` is in microdegrees of longitude, which are proportional to screen points. */
function findFarthestVertex(
  coordinates: Int32Array,
  first: number,
  last: number,
): { vertex: number; deviation: number } {
  const originX = coordinates[2 * first] ?? 0;
  const originY = coordinates[2 * first + 1] ?? 0;
  const scaleY = getLatitudeScale(originY / MICRODEGREES_PER_DEGREE);
  const chordX = (coordinates[2 * last] ?? 0) - originX;
  const chordY = ((coordinates[2 * last + 1] ?? 0) - originY) * scaleY;

  let farthestVertex = first + 1;
  let maxSquaredDistance = 0;
  for (let vertex = first + 1; vertex < last; vertex += 1) {
    const x = (coordinates[2 * vertex] ?? 0) - originX;
    const y = ((coordinates[2 * vertex + 1] ?? 0) - originY) * scaleY;
    const squaredDistance = getSquaredSegmentDistance(x, y, chordX, chordY);
    if (squaredDistance > maxSquaredDistance) {
      farthestVertex = vertex;
      maxSquaredDistance = squaredDistance;
    }
  }
  return { vertex: farthestVertex, deviation: Math.sqrt(maxSquaredDistance) };
}

export function* buildSimplificationTrees(
  coordinates: Int32Array,
  pathStarts: Int32Array,
): SteppedTask<SimplificationTrees> {
  const vertexCount = coordinates.length / 2;
  const splitVertices = new Int32Array(vertexCount);
  const splitDeviations = new Int32Array(vertexCount);
  let scannedCount = 0;

  for (let pathIndex = 0; pathIndex < pathStarts.length - 1; pathIndex += 1) {
    const { start, end } = getChildRange(pathStarts, pathIndex);
    const stack = [{ first: start, last: end - 1 }];
    let node = start;
    for (let chord = stack.pop(); chord; chord = stack.pop()) {
      const { first, last } = chord;
      if (last - first > 1) {
        const { vertex, deviation } = findFarthestVertex(coordinates, first, last);
        const margin = Math.ceil((last - first) * MIN_SPLIT_FRACTION);
        const split = clamp(vertex, first + margin, last - margin);
        splitVertices[node] = split;
        splitDeviations[node] = Math.min(Math.ceil(deviation), MAX_DEVIATION);
        node += 1;
        stack.push({ first: split, last }, { first, last: split });
      }
      scannedCount += last - first + 1;
      if (scannedCount >= VERTICES_PER_STEP) {
        scannedCount = 0;
        yield node / vertexCount;
      }
    }
  }
  return { splitVertices, splitDeviations };
}

/** Takes time in proportion to the vertices that it returns, however long the path is. */
export function simplifyPath(index: LayerIndex, pathIndex: number, window: DetailWindow): Vertex[] {
  const { coordinates, splitVertices, splitDeviations } = index;
  const { west, south, east, north, tolerance } = window;
  const vertices: Vertex[] = [];

  function appendVertex(vertex: number): void {
    vertices.push({
      longitude: (coordinates[2 * vertex] ?? 0) / MICRODEGREES_PER_DEGREE,
      latitude: (coordinates[2 * vertex + 1] ?? 0) / MICRODEGREES_PER_DEGREE,
    });
  }

  function isChordOffscreen(first: number, last: number, margin: number): boolean {
    const firstX = coordinates[2 * first] ?? 0;
    const firstY = coordinates[2 * first + 1] ?? 0;
    const lastX = coordinates[2 * last] ?? 0;
    const lastY = coordinates[2 * last + 1] ?? 0;
    return (
      (firstX < west - margin && lastX < west - margin) ||
      (firstX > east + margin && lastX > east + margin) ||
      (firstY < south - margin && lastY < south - margin) ||
      (firstY > north + margin && lastY > north + margin)
    );
  }

  function appendInterior(first: number, last: number, node: number): void {
    const deviation = splitDeviations[node] ?? 0;
    if (
      last - first > 1 &&
      deviation > tolerance &&
      !isChordOffscreen(first, last, deviation * OFFSCREEN_DETAIL_RATIO)
    ) {
      const split = splitVertices[node] ?? 0;
      appendInterior(first, split, node + 1);
      appendVertex(split);
      appendInterior(split, last, node + split - first);
    }
  }

  const { start, end } = getChildRange(index.pathStarts, pathIndex);
  appendVertex(start);
  if (end - start > 1) {
    appendInterior(start, end - 1, start);
    appendVertex(end - 1);
  }
  return vertices;
}
