// Douglas-Peucker simplification, run once at download and replayed for each viewport.
//
// A node of a path's tree stands for the vertices between `first` and `last`. It holds their
// greatest deviation from the chord first-last, and the vertex at which the chord is split.
// Nodes are stored in pre-order from the index of the path's first vertex, so a node's left child
// is at `node + 1` and its right child at `node + split - first`.
import { clamp } from 'es-toolkit/math/clamp';

import type { BoundingBox } from '../geometry/coordinates';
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

export type PathSimplifier = (pathIndex: number, tolerance: number) => Vertex[];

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

/**
 * Returns a function that simplifies a path to `tolerance` inside `bounds`, both in microdegrees.
 * It takes time in proportion to the vertices that it returns, however long the path is.
 */
export function createPathSimplifier(index: LayerIndex, bounds: BoundingBox): PathSimplifier {
  const { coordinates, pathStarts, splitVertices, splitDeviations } = index;
  const [west, south, east, north] = bounds;

  function getVertex(vertex: number): Vertex {
    return {
      longitude: (coordinates[2 * vertex] ?? 0) / MICRODEGREES_PER_DEGREE,
      latitude: (coordinates[2 * vertex + 1] ?? 0) / MICRODEGREES_PER_DEGREE,
    };
  }

  function isChordOffscreen(first: number, last: number, margin: number): boolean {
    const x = coordinates[2 * first] ?? 0;
    const y = coordinates[2 * first + 1] ?? 0;
    return (
      (x < west && Math.max(x, coordinates[2 * last] ?? 0) < west - margin) ||
      (x > east && Math.min(x, coordinates[2 * last] ?? 0) > east + margin) ||
      (y < south && Math.max(y, coordinates[2 * last + 1] ?? 0) < south - margin) ||
      (y > north && Math.min(y, coordinates[2 * last + 1] ?? 0) > north + margin)
    );
  }

  return function simplifyPath(pathIndex, tolerance) {
    const firstVertex = pathStarts[pathIndex] ?? 0;
    const lastVertex = (pathStarts[pathIndex + 1] ?? 0) - 1;
    const vertices = [getVertex(firstVertex)];

    /** Appends what remains of the vertices after `first`, up to and including `last`. */
    function appendChord(first: number, last: number, node: number): void {
      while (last - first > 1) {
        const deviation = splitDeviations[node] ?? 0;
        if (
          deviation <= tolerance ||
          isChordOffscreen(first, last, deviation * OFFSCREEN_DETAIL_RATIO)
        ) {
          break;
        }
        const split = splitVertices[node] ?? 0;
        appendChord(first, split, node + 1);
        node += split - first;
        first = split;
      }
      vertices.push(getVertex(last));
    }

    if (lastVertex > firstVertex) {
      appendChord(firstVertex, lastVertex, firstVertex);
    }
    return vertices;
  };
}
