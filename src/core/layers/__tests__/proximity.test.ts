import fc from 'fast-check';

import {
  buildFeature,
  buildPoint,
  buildRing,
  buildSquare,
  buildTestIndex,
  roundPosition,
} from '../../../../test/factories/layers';
import { scanDistanceM } from '../../../../test/support/fullScan';
import { measureFeatureProximity, measureLayerProximity } from '../proximity';

const SITE = { lat: -35.7, lon: 150.2 };
// Australia, the origin of the coordinates, the far north, and the antimeridian.
const REGIONS = [SITE, { lat: 0, lon: 0 }, { lat: 80, lon: -100 }, { lat: -17, lon: 179.4 }];

function createOffsetArbitrary(maxDegrees) {
  return fc.integer({ min: -1e6, max: 1e6 }).map((value) => (value / 1e6) * maxDegrees);
}

function createPositionArbitrary({ lat, lon }, maxDegrees) {
  return fc.record({
    lat: createOffsetArbitrary(maxDegrees).map((offset) => lat + offset),
    lon: createOffsetArbitrary(maxDegrees).map((offset) => lon + offset),
  });
}

function createFeatureArbitrary(region) {
  const center = createPositionArbitrary(region, 0.3);
  const point = center.map(({ lat, lon }) => roundPosition(lon, lat));
  const line = fc.array(point, { minLength: 2, maxLength: 80, size: 'max' });
  const polygon = fc
    .tuple(center, fc.integer({ min: 8, max: 300 }), fc.integer({ min: 0, max: 40 }), fc.boolean())
    .map(([position, vertexCount, lobeCount, hasHole]) => [
      buildRing(position, vertexCount, (angle) => 0.18 + 0.08 * Math.sin(lobeCount * angle)),
      ...(hasHole ? [buildRing(position, vertexCount, () => 0.07)] : []),
    ]);
  const geometries = Object.entries({ Point: point, LineString: line, Polygon: polygon }).flatMap(
    ([type, part]) => [
      part.map((coordinates) => ({ type, coordinates })),
      fc
        .array(part, { minLength: 1, maxLength: 3 })
        .map((coordinates) => ({ type: `Multi${type}`, coordinates })),
    ],
  );
  return fc.oneof(...geometries).map((geometry) => buildFeature(geometry));
}

const scenarios = fc.constantFrom(...REGIONS).chain((region) =>
  fc.record({
    features: fc.array(createFeatureArbitrary(region), { minLength: 1, maxLength: 8 }),
    origin: fc
      .oneof(
        { weight: 3, arbitrary: createPositionArbitrary(region, 0.5) },
        {
          weight: 1,
          arbitrary: fc.record({
            lat: createOffsetArbitrary(89),
            lon: createOffsetArbitrary(179.9),
          }),
        },
      )
      // Off the microdegree grid, because a position exactly on an edge is on neither side.
      .map(({ lat, lon }) => ({ lat: lat + Math.PI * 1e-7, lon: lon + Math.E * 1e-7 })),
  }),
);

describe('measureLayerProximity', () => {
  it('equals a full scan of the layer', () => {
    fc.assert(
      fc.property(scenarios, ({ features, origin }) => {
        const { distanceM } = measureLayerProximity(buildTestIndex(features), origin);

        expect(distanceM).toBe(scanDistanceM(features, origin));
      }),
      { numRuns: 300 },
    );
  });

  it('returns 0 inside a polygon', () => {
    const index = buildTestIndex([buildFeature(buildSquare(SITE, 0.1))]);

    expect(measureLayerProximity(index, SITE)).toEqual({ distanceM: 0, nearestVertex: null });
  });

  it('returns 0 inside a polygon at the latitude of a vertex', () => {
    const diamond = { type: 'Polygon', coordinates: [buildRing(SITE, 4, () => 0.1)] };

    expect(measureLayerProximity(buildTestIndex([buildFeature(diamond)]), SITE).distanceM).toBe(0);
  });

  it('measures to the edge of a hole from inside the hole', () => {
    const coordinates = [buildRing(SITE, 4, () => 0.1), buildRing(SITE, 4, () => 0.01)];
    const index = buildTestIndex([buildFeature({ type: 'Polygon', coordinates })]);

    expect(measureLayerProximity(index, SITE).distanceM).toBeCloseTo(903, 0);
  });

  it('measures across the antimeridian', () => {
    const index = buildTestIndex([
      buildPoint({ lat: 0, lon: -179.9 }),
      buildPoint({ lat: 0, lon: 179 }),
    ]);

    const { nearestVertex } = measureLayerProximity(index, { lat: 0, lon: 179.9 });

    expect(nearestVertex).toEqual({ lat: 0, lon: -179.9 });
  });
});

describe('measureFeatureProximity', () => {
  it('equals a full scan of the feature', () => {
    fc.assert(
      fc.property(scenarios, fc.nat(), ({ features, origin }, choice) => {
        const featureIndex = choice % features.length;

        const { distanceM } = measureFeatureProximity(
          buildTestIndex(features),
          featureIndex,
          origin,
        );

        expect(distanceM).toBe(scanDistanceM([features[featureIndex]], origin));
      }),
    );
  });

  it('ignores a nearer feature when measuring to a very detailed one', () => {
    const line = buildFeature({
      type: 'LineString',
      coordinates: buildRing(SITE, 10_000, () => 0.5),
    });
    const index = buildTestIndex([buildPoint(SITE), line]);

    expect(measureFeatureProximity(index, 1, SITE).distanceM).toBe(scanDistanceM([line], SITE));
  });
});
