import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { BoundingBox } from '../geometry/coordinates';
import { getDegreesPerPoint, type Viewport } from '../map/camera';
import type { Shape, Vertex } from '../map/shapes';
import { getChildRange, getPartKind, type LayerIndex, MICRODEGREES_PER_DEGREE } from './layerIndex';
import { type DetailWindow, simplifyPath } from './simplification';

export interface ShapeBudget {
  shapeCount: number;
  vertexCount: number;
}

/** For all layers together. Every shape is a native view, and every vertex is sent to it. */
export const SHAPE_BUDGET: ShapeBudget = { shapeCount: 600, vertexCount: 20_000 };

const TOLERANCE_POINTS = 0.75;
/** A shape with too many vertices is drawn at up to 2³ times the tolerance before it is omitted. */
const MAX_COARSENING_STEPS = 3;
/** A part is never simplified by more than this fraction of its size, so it cannot vanish. */
const MAX_TOLERANCE_TO_SIZE_RATIO = 0.25;
const MIN_RING_LENGTH = 4;
const NO_HOLES: Vertex[][] = [];

export interface LayerSelection {
  shapes: Shape[];
  /** The parts in view that the budget left out. */
  omittedCount: number;
}

/** `tolerance` is in degrees of longitude. */
export function createDetailWindow(bounds: BoundingBox, tolerance: number): DetailWindow {
  return {
    west: Math.floor(bounds[0] * MICRODEGREES_PER_DEGREE),
    south: Math.floor(bounds[1] * MICRODEGREES_PER_DEGREE),
    east: Math.ceil(bounds[2] * MICRODEGREES_PER_DEGREE),
    north: Math.ceil(bounds[3] * MICRODEGREES_PER_DEGREE),
    tolerance: Math.floor(tolerance * MICRODEGREES_PER_DEGREE),
  };
}

function createViewportWindow({ bounds, zoom }: Viewport): DetailWindow {
  // Whole zoom levels keep a shape's vertices the same through a slight pinch.
  return createDetailWindow(bounds, TOLERANCE_POINTS * getDegreesPerPoint(Math.round(zoom)));
}

export function buildShape(index: LayerIndex, partIndex: number, window: DetailWindow): Shape {
  const kind = getPartKind(index, partIndex);
  const paths = getChildRange(index.partStarts, partIndex);
  const maxTolerance = (index.partSizes[partIndex] ?? 0) * MAX_TOLERANCE_TO_SIZE_RATIO;
  const outerWindow =
    window.tolerance > maxTolerance ? { ...window, tolerance: maxTolerance } : window;
  const vertices = simplifyPath(index, paths.start, outerWindow);
  if (kind === 'polygon' && vertices.length < MIN_RING_LENGTH) {
    // A polygon thinner than the tolerance is no longer a valid ring, but its outline still shows.
    return { id: partIndex, kind: 'line', vertices, holes: NO_HOLES };
  }

  const holes: Vertex[][] = [];
  for (let pathIndex = paths.start + 1; pathIndex < paths.end; pathIndex += 1) {
    const hole = simplifyPath(index, pathIndex, window);
    if (hole.length >= MIN_RING_LENGTH) {
      holes.push(hole);
    }
  }
  return { id: partIndex, kind, vertices, holes: holes.length > 0 ? holes : NO_HOLES };
}

export function countVertices({ vertices, holes }: Shape): number {
  return vertices.length + sumBy(holes, (hole) => hole.length);
}

/** Builds the first of `partIndexes` that fit `budget`. */
function buildShapes(
  index: LayerIndex,
  partIndexes: ArrayLike<number>,
  viewportWindow: DetailWindow,
  budget: ShapeBudget,
): Shape[] {
  const shapeCount = Math.min(partIndexes.length, budget.shapeCount);
  let shapes: Shape[] = [];
  for (let step = 0; step <= MAX_COARSENING_STEPS && shapes.length < shapeCount; step += 1) {
    const window = { ...viewportWindow, tolerance: viewportWindow.tolerance * 2 ** step };
    let vertexCount = 0;
    shapes = [];
    while (shapes.length < shapeCount) {
      const shape = buildShape(index, partIndexes[shapes.length] ?? 0, window);
      vertexCount += countVertices(shape);
      if (vertexCount > budget.vertexCount) {
        break;
      }
      shapes.push(shape);
    }
  }
  return shapes;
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
  const window = createViewportWindow(viewport);
  const layers = indexes.map((index, position) => ({
    index,
    position,
    ranks: index.rankTree.search(window.west, window.south, window.east, window.north),
  }));
  const selections: LayerSelection[] = [];
  const remainder = { ...budget };

  sortBy(layers, [({ ranks }) => ranks.length]).forEach(({ index, position, ranks }, turn) => {
    const share = {
      shapeCount: Math.floor(remainder.shapeCount / (layers.length - turn)),
      vertexCount: Math.floor(remainder.vertexCount / (layers.length - turn)),
    };
    const partIndexes = new Int32Array(ranks)
      .sort()
      .subarray(0, share.shapeCount)
      .map((rank) => index.partsByRank[rank] ?? 0);
    const shapes = buildShapes(index, partIndexes, window, share);
    remainder.shapeCount -= shapes.length;
    remainder.vertexCount -= sumBy(shapes, countVertices);
    selections[position] = { shapes, omittedCount: ranks.length - shapes.length };
  });
  return selections;
}

/** Returns the shape of one part for `viewport`, to draw it highlighted. */
export function selectPartShape(index: LayerIndex, partIndex: number, viewport: Viewport): Shape[] {
  return buildShapes(index, [partIndex], createViewportWindow(viewport), SHAPE_BUDGET);
}
