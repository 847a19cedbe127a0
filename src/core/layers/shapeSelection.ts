import { sortBy } from 'es-toolkit/array/sortBy';

import type { BoundingBox } from '../geometry/coordinates';
import { getDegreesPerPoint, type Viewport } from '../map/camera';
import type { Shape, Vertex } from '../map/shapes';
import { getChildRange, getPartKind, type LayerIndex, MICRODEGREES_PER_DEGREE } from './layerIndex';
import { createPathSimplifier, type PathSimplifier } from './simplification';

interface ShapeBudget {
  shapeCount: number;
  vertexCount: number;
}

/** For all layers together. Every shape is a native view, and every vertex is sent to it. */
const SHAPE_BUDGET: ShapeBudget = { shapeCount: 600, vertexCount: 20_000 };

const TOLERANCE_POINTS = 1;
/** Shapes with too many vertices are drawn this many times coarser before any is omitted. */
const MAX_COARSENING_FACTOR = 8;
/** A part is never simplified by more than this fraction of its size, so it cannot vanish. */
const MAX_TOLERANCE_TO_SIZE_RATIO = 0.25;
const MIN_RING_LENGTH = 4;

interface LayerSelection {
  shapes: Shape[];
  /** The parts in view that the budget left out. */
  omittedCount: number;
}

function toMicrodegrees([west, south, east, north]: BoundingBox): BoundingBox {
  return [
    Math.floor(west * MICRODEGREES_PER_DEGREE),
    Math.floor(south * MICRODEGREES_PER_DEGREE),
    Math.ceil(east * MICRODEGREES_PER_DEGREE),
    Math.ceil(north * MICRODEGREES_PER_DEGREE),
  ];
}

/** `tolerance` is in microdegrees of longitude. */
function buildShape(
  index: LayerIndex,
  simplifyPath: PathSimplifier,
  partIndex: number,
  tolerance: number,
): Shape {
  const kind = getPartKind(index, partIndex);
  const paths = getChildRange(index.partStarts, partIndex);
  const maxTolerance = (index.partSizes[partIndex] ?? 0) * MAX_TOLERANCE_TO_SIZE_RATIO;
  const vertices = simplifyPath(paths.start, Math.min(tolerance, maxTolerance));
  if (kind === 'polygon' && vertices.length < MIN_RING_LENGTH) {
    // A polygon thinner than the tolerance is no longer a valid ring, but its outline still shows.
    return { id: partIndex, kind: 'line', vertices, holes: [] };
  }

  const holes: Vertex[][] = [];
  for (let pathIndex = paths.start + 1; pathIndex < paths.end; pathIndex += 1) {
    const hole = simplifyPath(pathIndex, tolerance);
    if (hole.length >= MIN_RING_LENGTH) {
      holes.push(hole);
    }
  }
  return { id: partIndex, kind, vertices, holes };
}

/** Returns the whole of a part, simplified by `toleranceRatio` of its size. */
export function buildOutline(index: LayerIndex, partIndex: number, toleranceRatio: number): Shape {
  const simplifyPath = createPathSimplifier(index, [-Infinity, -Infinity, Infinity, Infinity]);
  return buildShape(
    index,
    simplifyPath,
    partIndex,
    (index.partSizes[partIndex] ?? 0) * toleranceRatio,
  );
}

function countVertices({ vertices, holes }: Shape): number {
  return holes.reduce((total, hole) => total + hole.length, vertices.length);
}

/**
 * Builds the shapes of `partIndexes` that fit `vertexBudget`. The tolerance doubles whenever the
 * shapes so far have used more than their share, which is in proportion to their sizes.
 */
function buildShapes(
  index: LayerIndex,
  partIndexes: Int32Array,
  { bounds, zoom }: Viewport,
  vertexBudget: number,
): { shapes: Shape[]; vertexCount: number } {
  const simplifyPath = createPathSimplifier(index, toMicrodegrees(bounds));
  const totalSize = partIndexes.reduce(
    (total, partIndex) => total + (index.partSizes[partIndex] ?? 0),
    0,
  );
  // Whole zoom levels keep a shape's vertices the same through a slight pinch.
  let tolerance = Math.floor(
    TOLERANCE_POINTS * getDegreesPerPoint(Math.round(zoom)) * MICRODEGREES_PER_DEGREE,
  );
  const maxTolerance = tolerance * MAX_COARSENING_FACTOR;
  const shapes: Shape[] = [];
  let vertexCount = 0;
  let builtSize = 0;

  for (const partIndex of partIndexes) {
    let shape = buildShape(index, simplifyPath, partIndex, tolerance);
    let totalCount = vertexCount + countVertices(shape);
    builtSize += index.partSizes[partIndex] ?? 0;
    while (totalCount * totalSize > vertexBudget * builtSize && tolerance < maxTolerance) {
      tolerance *= 2;
      shape = buildShape(index, simplifyPath, partIndex, tolerance);
      totalCount = vertexCount + countVertices(shape);
    }
    if (totalCount > vertexBudget) {
      break;
    }
    shapes.push(shape);
    vertexCount = totalCount;
  }
  return { shapes, vertexCount };
}

/**
 * Returns the shapes of each layer for `viewport`, in the order of `indexes`. Layers have equal
 * shares of the budget, and what a sparse layer leaves goes to the denser ones.
 */
export function selectShapes(
  indexes: LayerIndex[],
  viewport: Viewport,
  budget = SHAPE_BUDGET,
): LayerSelection[] {
  const bounds = toMicrodegrees(viewport.bounds);
  const layers = indexes.map((index, outputIndex) => ({
    index,
    outputIndex,
    ranks: index.rankTree.search(...bounds),
  }));
  const selections: LayerSelection[] = [];
  const remainingBudget = { ...budget };

  let remainingLayerCount = layers.length;
  for (const { index, outputIndex, ranks } of sortBy(layers, [(layer) => layer.ranks.length])) {
    const share = {
      shapeCount: Math.floor(remainingBudget.shapeCount / remainingLayerCount),
      vertexCount: Math.floor(remainingBudget.vertexCount / remainingLayerCount),
    };
    const partIndexes = new Int32Array(ranks)
      .sort()
      .subarray(0, share.shapeCount)
      .map((rank) => index.partsByRank[rank] ?? 0);
    const { shapes, vertexCount } = buildShapes(index, partIndexes, viewport, share.vertexCount);
    remainingBudget.shapeCount -= shapes.length;
    remainingBudget.vertexCount -= vertexCount;
    remainingLayerCount -= 1;
    selections[outputIndex] = { shapes, omittedCount: ranks.length - shapes.length };
  }
  return selections;
}

/** Returns the shape of one part for `viewport`, to draw it highlighted. */
export function selectPartShape(index: LayerIndex, partIndex: number, viewport: Viewport): Shape[] {
  return buildShapes(index, Int32Array.of(partIndex), viewport, SHAPE_BUDGET.vertexCount).shapes;
}
