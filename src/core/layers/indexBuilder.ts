import { shuffle } from 'es-toolkit/array/shuffle';
import Flatbush from 'flatbush';

import type { BoundingBox } from '../geometry/coordinates';
import {
  getChildRange,
  type LayerIndex,
  MICRODEGREES_PER_DEGREE,
  VALUES_PER_RUN,
} from './layerIndex';
import { type ParsedLayer, parseNormalForm } from './normalForm';
import { buildSimplificationTrees } from './simplification';
import { scaleProgress, type SteppedTask } from './steppedTask';

const SEGMENTS_PER_RUN = 32;
/** Half of Flatbush's default, which makes a nearest-neighbour search measure fewer boxes. */
const RUN_TREE_NODE_SIZE = 8;

type Geometry = Pick<LayerIndex, keyof ParsedLayer>;

/** Returns the box around the vertices from `first` to `last`, in microdegrees. */
function getVertexBounds(coordinates: Int32Array, first: number, last: number): BoundingBox {
  const bounds: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (let vertex = first; vertex <= last; vertex += 1) {
    const x = coordinates[2 * vertex] ?? 0;
    const y = coordinates[2 * vertex + 1] ?? 0;
    if (x < bounds[0] || y < bounds[1] || x > bounds[2] || y > bounds[3]) {
      bounds[0] = Math.min(bounds[0], x);
      bounds[1] = Math.min(bounds[1], y);
      bounds[2] = Math.max(bounds[2], x);
      bounds[3] = Math.max(bounds[3], y);
    }
  }
  return bounds;
}

function* buildRankTree({
  coordinates,
  pathStarts,
  partStarts,
}: Geometry): SteppedTask<Pick<LayerIndex, 'partSizes' | 'partsByRank' | 'rankTree'>> {
  const partCount = partStarts.length - 1;
  const partSizes = new Int32Array(partCount);
  // Indexed by the leading zeros of the size, so that the largest parts come first.
  const sizeClasses = Array.from({ length: 33 }, (): [number, BoundingBox][] => []);
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    const { start, end } = getChildRange(pathStarts, getChildRange(partStarts, partIndex).start);
    const bounds = getVertexBounds(coordinates, start, end - 1);
    const size = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
    partSizes[partIndex] = size;
    sizeClasses[Math.clz32(size)]?.push([partIndex, bounds]);
    yield partIndex / partCount / 2;
  }

  const partsByRank = new Int32Array(partCount);
  const rankTree = new Flatbush(partCount, undefined, Int32Array);
  for (const sizeClass of sizeClasses) {
    // In file order, a viewport that is over budget would draw one district and omit the rest.
    for (const [partIndex, bounds] of shuffle(sizeClass)) {
      const rank = rankTree.add(...bounds);
      partsByRank[rank] = partIndex;
      yield (1 + rank / partCount) / 2;
    }
  }
  rankTree.finish();
  return { partSizes, partsByRank, rankTree };
}

function* splitIntoRuns({ pathStarts, partStarts }: Geometry): SteppedTask<Int32Array> {
  const runs: number[] = [];
  for (let partIndex = 0; partIndex < partStarts.length - 1; partIndex += 1) {
    const paths = getChildRange(partStarts, partIndex);
    for (let pathIndex = paths.start; pathIndex < paths.end; pathIndex += 1) {
      const { start, end } = getChildRange(pathStarts, pathIndex);
      let firstVertex = start;
      do {
        const lastVertex = Math.min(firstVertex + SEGMENTS_PER_RUN, end - 1);
        runs.push(firstVertex, lastVertex, partIndex);
        firstVertex = lastVertex;
      } while (firstVertex < end - 1);
    }
    yield partIndex / partStarts.length;
  }
  return new Int32Array(runs);
}

function* buildRunTree(coordinates: Int32Array, runs: Int32Array): SteppedTask<Flatbush> {
  const runTree = new Flatbush(runs.length / VALUES_PER_RUN, RUN_TREE_NODE_SIZE);
  for (let offset = 0; offset < runs.length; offset += VALUES_PER_RUN) {
    const bounds = getVertexBounds(coordinates, runs[offset] ?? 0, runs[offset + 1] ?? 0);
    runTree.add(
      bounds[0] / MICRODEGREES_PER_DEGREE,
      bounds[1] / MICRODEGREES_PER_DEGREE,
      bounds[2] / MICRODEGREES_PER_DEGREE,
      bounds[3] / MICRODEGREES_PER_DEGREE,
    );
    yield offset / runs.length;
  }
  runTree.finish();
  return runTree;
}

/** Builds the index of a GeoJSON file in the server's normal form. */
export function* buildLayerIndex(geojsonBytes: Uint8Array): SteppedTask<LayerIndex> {
  const parsedLayer = yield* scaleProgress(parseNormalForm(geojsonBytes), 0, 0.35);
  const geometry: Geometry = {
    coordinates: new Int32Array(parsedLayer.coordinates),
    pathStarts: new Int32Array(parsedLayer.pathStarts),
    partStarts: new Int32Array(parsedLayer.partStarts),
    featureStarts: new Int32Array(parsedLayer.featureStarts),
    propertyRanges: new Int32Array(parsedLayer.propertyRanges),
    partKinds: new Int32Array(parsedLayer.partKinds),
  };
  const { coordinates, pathStarts } = geometry;
  const trees = yield* scaleProgress(buildSimplificationTrees(coordinates, pathStarts), 0.35, 0.8);
  const ranking = yield* scaleProgress(buildRankTree(geometry), 0.8, 0.9);
  const runs = yield* scaleProgress(splitIntoRuns(geometry), 0.9, 0.92);
  const runTree = yield* scaleProgress(buildRunTree(coordinates, runs), 0.92, 1);
  return { ...geometry, ...trees, ...ranking, runs, runTree };
}
