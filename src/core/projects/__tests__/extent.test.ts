import { describeExtentSize, getExtentAround } from '../extent';

it.each([
  ['an area', [150, -36, 151, -35], [149.95, -36.05, 151.05, -34.95]],
  ['one point', [150, -35, 150, -35], [149.998, -35.002, 150.002, -34.998]],
  ['the whole world', [-180, -90, 180, 90], [-180, -90, 180, 90]],
])('returns a valid extent around %s', (_description, bounds, expected) => {
  expect(getExtentAround(bounds)).toEqual(expected);
});

it('measures the width at the middle latitude', () => {
  expect(describeExtentSize([150, -60.5, 151, -59.5])).toBe('55.6 km × 111 km');
});
