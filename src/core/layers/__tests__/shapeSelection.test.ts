import { range } from 'es-toolkit/math/range';
import isInPolygon from 'point-in-polygon-hao';

import {
  buildFeature,
  buildPoint,
  buildRing,
  buildSquare,
  buildTestIndex,
} from '../../../../test/factories/layers';
import { createViewport } from '../../map/camera';
import { selectShapes } from '../shapeSelection';

const SITE = { lat: -35.7, lon: 150.2 };
const FIRE_RING = buildRing(SITE, 20_000, (angle) => 0.1 + 0.002 * Math.sin(300 * angle));
const FIRE_EDGE = { lat: SITE.lat, lon: SITE.lon + 0.1 };
const fireIndex = buildTestIndex([buildFeature({ type: 'Polygon', coordinates: [FIRE_RING] })]);

function buildViewport(zoom, center = SITE) {
  return createViewport({ center, zoom }, { width: 390, height: 760 });
}

function buildPoints(count) {
  return range(count).map((step) => buildPoint({ lat: SITE.lat, lon: SITE.lon + step * 1e-5 }));
}

describe('selectShapes', () => {
  it('returns only the parts in view', () => {
    const index = buildTestIndex([buildPoint(SITE), buildPoint({ lat: -33, lon: 151 })]);

    const [selection] = selectShapes([index], buildViewport(14));

    expect(selection).toEqual({
      shapes: [
        { id: 0, kind: 'point', vertices: [{ latitude: -35.7, longitude: 150.2 }], holes: [] },
      ],
      omittedCount: 0,
    });
  });

  it('keeps the holes of a polygon', () => {
    const coordinates = [buildRing(SITE, 4, () => 0.01), buildRing(SITE, 4, () => 0.002)];
    const index = buildTestIndex([buildFeature({ type: 'Polygon', coordinates })]);

    const [{ shapes }] = selectShapes([index], buildViewport(14));

    expect(shapes[0].holes.map((hole) => hole.length)).toEqual([5]);
  });

  it('simplifies a polygon at a low zoom', () => {
    const [{ shapes }] = selectShapes([fireIndex], buildViewport(7));

    expect(shapes[0].vertices.length).toBeLessThan(100);
  });

  it('simplifies the part of a polygon that is outside the viewport', () => {
    const [{ shapes }] = selectShapes([fireIndex], buildViewport(17, FIRE_EDGE));

    expect(shapes[0].vertices.length).toBeLessThan(1000);
  });

  it('contains the same viewport positions as the full polygon', () => {
    const probes = range(-40, 40).map((step) => [
      FIRE_EDGE.lon + 3e-4,
      FIRE_EDGE.lat + step * 7e-5,
    ]);

    const [{ shapes }] = selectShapes([fireIndex], buildViewport(17, FIRE_EDGE));

    const drawnRing = shapes[0].vertices.map(({ longitude, latitude }) => [longitude, latitude]);
    expect(probes.map((probe) => isInPolygon(probe, [drawnRing]))).toEqual(
      probes.map((probe) => isInPolygon(probe, [FIRE_RING])),
    );
  });

  it('draws a polygon that surrounds the viewport', () => {
    const [{ shapes }] = selectShapes([fireIndex], buildViewport(18));

    expect(shapes.map((shape) => shape.kind)).toEqual(['polygon']);
  });

  it('draws a polygon that is smaller than a screen point', () => {
    const index = buildTestIndex([buildFeature(buildSquare(SITE, 1e-4))]);

    const [{ shapes }] = selectShapes([index], buildViewport(5));

    expect(shapes[0].vertices).toHaveLength(5);
  });
});

describe('the shape budget', () => {
  it('reports how many parts it omits', () => {
    const [selection] = selectShapes([buildTestIndex(buildPoints(700))], buildViewport(10));

    expect([selection.shapes.length, selection.omittedCount]).toEqual([600, 100]);
  });

  it('keeps the largest parts', () => {
    const squares = [1e-4, 1e-2, 1e-3].map((halfSize) => buildFeature(buildSquare(SITE, halfSize)));
    const budget = { shapeCount: 2, vertexCount: 100 };

    const [{ shapes }] = selectShapes([buildTestIndex(squares)], buildViewport(12), budget);

    expect(shapes.map((shape) => shape.id)).toEqual([1, 2]);
  });

  it('gives dense layers equal shares of what a sparse layer leaves', () => {
    const indexes = [900, 20, 700].map((count) => buildTestIndex(buildPoints(count)));

    const selections = selectShapes(indexes, buildViewport(10));

    expect(selections.map(({ shapes }) => shapes.length)).toEqual([290, 20, 290]);
  });

  it('coarsens a detailed polygon instead of omitting it', () => {
    const budget = { shapeCount: 600, vertexCount: 200 };

    const [{ shapes }] = selectShapes([fireIndex], buildViewport(10), budget);

    expect(shapes).toHaveLength(1);
    expect(shapes[0].vertices.length).toBeLessThanOrEqual(200);
  });

  it('reports a polygon that does not fit even when coarsened', () => {
    const budget = { shapeCount: 600, vertexCount: 5 };

    expect(selectShapes([fireIndex], buildViewport(11), budget)).toEqual([
      { shapes: [], omittedCount: 1 },
    ]);
  });
});
