import type { Coordinates } from '../geometry/coordinates';
import {
  getPartKind,
  getPartSize,
  getRun,
  type LayerIndex,
  MICRODEGREES_PER_DEGREE,
  type Run,
} from './layerIndex';

/** Counts the segments of `run` that cross the ray going east from `position`. */
function countCrossings({ coordinates }: LayerIndex, run: Run, position: Coordinates): number {
  const x = position.lon * MICRODEGREES_PER_DEGREE;
  const y = position.lat * MICRODEGREES_PER_DEGREE;
  let crossingCount = 0;
  for (let vertex = run.firstVertex; vertex < run.lastVertex; vertex += 1) {
    const startY = coordinates[2 * vertex + 1] ?? 0;
    const endY = coordinates[2 * vertex + 3] ?? 0;
    if (startY > y !== endY > y) {
      const startX = coordinates[2 * vertex] ?? 0;
      const endX = coordinates[2 * vertex + 2] ?? 0;
      if (x < startX + ((y - startY) * (endX - startX)) / (endY - startY)) {
        crossingCount += 1;
      }
    }
  }
  return crossingCount;
}

/** Casts a ray through only the runs that it touches. A hole counts as outside. */
function isInsidePolygon(index: LayerIndex, partIndex: number, position: Coordinates): boolean {
  const { lat, lon } = position;
  // The margin covers the rounding between the tree's degrees and the vertices' microdegrees.
  const margin = 1 / MICRODEGREES_PER_DEGREE;
  const rayEnd = lon + getPartSize(index, partIndex) + margin;
  let crossingCount = 0;
  for (const runIndex of index.runTree.search(lon - margin, lat - margin, rayEnd, lat + margin)) {
    const run = getRun(index, runIndex);
    if (run.partIndex === partIndex) {
      crossingCount += countCrossings(index, run, position);
    }
  }
  return crossingCount % 2 === 1;
}

/** Returns the indexes of the polygon parts that contain `position`, at full detail. */
export function findContainingParts(index: LayerIndex, position: Coordinates): number[] {
  const x = position.lon * MICRODEGREES_PER_DEGREE;
  const y = position.lat * MICRODEGREES_PER_DEGREE;
  return index.rankTree
    .search(x, y, x, y)
    .map((rank) => index.partsByRank[rank] ?? 0)
    .filter(
      (partIndex) =>
        getPartKind(index, partIndex) === 'polygon' && isInsidePolygon(index, partIndex, position),
    );
}
