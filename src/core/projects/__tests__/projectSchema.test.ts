import { extentSchema, getExtentInput, projectSchema } from '../projectSchema';

const EXTENT = [150.125, -35.8, 150.3, -35.6];
const EXTENT_INPUT = getExtentInput(EXTENT);

it('trims the name', () => {
  expect(projectSchema.parse({ name: ' Ridge fire ', extent: EXTENT_INPUT }).name).toBe(
    'Ridge fire',
  );
});

it('orders the extent as west, south, east, north', () => {
  expect(extentSchema.parse(EXTENT_INPUT)).toEqual(EXTENT);
});

it.each([
  { south: ' −35,8 ' },
  { south: '35.8° S' },
  { south: 's 35.8' },
  { south: '-35.8S' },
  { west: '150,125' },
  { west: '150.125°E' },
])('reads the edge %j', (edge) => {
  expect(extentSchema.parse({ ...EXTENT_INPUT, ...edge })).toEqual(EXTENT);
});

it.each([
  ['a blank edge', { west: '' }, 'west', /Enter a longitude/],
  ['a longitude as a latitude', { north: '150.3' }, 'north', /-90 to 90/],
  ['a hemisphere of the other axis', { north: '35.6 E' }, 'north', /Enter a latitude/],
  ['latitudes without their sign', { north: '35.6', south: '35.8' }, 'north', /negative/],
  ['an extent with no width', { east: '150.125' }, 'east', /greater than West/],
])('refuses %s', (_description, edges, expectedEdge, expectedMessage) => {
  const { error } = extentSchema.safeParse({ ...EXTENT_INPUT, ...edges });

  expect(error.issues).toMatchObject([
    { path: [expectedEdge], message: expect.stringMatching(expectedMessage) },
  ]);
});
