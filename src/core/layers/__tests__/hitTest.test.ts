import {
  buildFeature,
  buildPoint,
  buildRing,
  buildSquare,
  buildTestIndex,
} from '../../../../test/factories/layers';
import { countSitesAtPart, findTappedPart, getSitePosition } from '../hitTest';

const SITE = { lat: -35.7, lon: 150.2 };
// One screen point is about 1e-5 degrees at this zoom.
const ZOOM = 17;
const FIRE = buildFeature(buildSquare(SITE, 0.1));
const PARCEL = buildFeature(buildSquare(SITE, 0.001));
const ROAD = buildFeature({
  type: 'LineString',
  coordinates: [
    [150.2, -35.8],
    [150.2, -35.6],
  ],
});
const TANK = buildPoint(SITE);

function moveEast(degrees) {
  return { lat: SITE.lat, lon: SITE.lon + degrees };
}

describe('findTappedPart', () => {
  const sources = Object.entries({ FIRE, TANK, ROAD, PARCEL }).map(([name, feature]) => ({
    name,
    index: buildTestIndex([feature]),
  }));

  it.each([
    ['TANK', moveEast(1.5e-4)],
    ['ROAD', { lat: -35.7005, lon: 150.20005 }],
    ['PARCEL', moveEast(5e-4)],
    ['FIRE', moveEast(0.01)],
    [undefined, moveEast(0.2)],
  ])('returns the smallest feature at the tap: %s', (expectedName, tap) => {
    expect(findTappedPart(sources, tap, ZOOM)?.source.name).toBe(expectedName);
  });

  it('returns nothing in a hole', () => {
    const coordinates = [buildRing(SITE, 8, () => 0.1), buildRing(SITE, 8, () => 0.01)];
    const index = buildTestIndex([buildFeature({ type: 'Polygon', coordinates })]);

    expect(findTappedPart([{ index }], SITE, ZOOM)).toBeUndefined();
  });

  it('selects a polygon smaller than the touch radius from just outside it', () => {
    const index = buildTestIndex([FIRE, buildFeature(buildSquare(SITE, 5e-5))]);

    expect(findTappedPart([{ index }], moveEast(1.5e-4), ZOOM).partIndex).toBe(1);
  });

  it('returns the nearer of two points', () => {
    const index = buildTestIndex([TANK, buildPoint(moveEast(1e-4))]);

    expect(findTappedPart([{ index }], moveEast(8e-5), ZOOM).partIndex).toBe(1);
  });
});

describe('getSitePosition', () => {
  const tap = moveEast(1e-4);

  it.each([
    ['a point', TANK, SITE],
    ['a small polygon', PARCEL, SITE],
    ['a large polygon', FIRE, tap],
    ['a line', ROAD, tap],
  ])('returns the site position for %s', (_description, feature, expectedPosition) => {
    expect(getSitePosition(buildTestIndex([feature]), 0, tap)).toEqual({
      lat: expect.closeTo(expectedPosition.lat, 5),
      lon: expect.closeTo(expectedPosition.lon, 5),
    });
  });
});

describe('countSitesAtPart', () => {
  const sites = [moveEast(1e-4), moveEast(9e-4), moveEast(2e-3)];

  it.each([
    ['inside a parcel', PARCEL, 2],
    ['close to a point', TANK, 1],
  ])('counts the sites %s', (_description, feature, expectedCount) => {
    expect(countSitesAtPart(buildTestIndex([feature]), 0, SITE, sites)).toBe(expectedCount);
  });
});
