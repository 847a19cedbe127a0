import {
  buildFeature,
  buildPoint,
  buildRing,
  buildTestIndex,
  encodeNormalForm,
} from '../../../../test/factories/layers';
import { buildLayerIndex } from '../indexBuilder';
import { getFeatureIndex } from '../layerIndex';
import { parseProperties } from '../normalForm';

const SITE = { lat: -35.7, lon: 150.2 };
const LONG_RING = buildRing(SITE, 30_000, () => 0.5);
const HUGE_FEATURE = buildFeature({ type: 'Polygon', coordinates: [LONG_RING] });

describe('buildLayerIndex', () => {
  it('keeps every vertex of a path that is parsed in slices', () => {
    const { coordinates } = buildTestIndex([HUGE_FEATURE]);

    expect([...coordinates].map((value) => value / 1e6).join()).toBe(LONG_RING.join());
  });

  it('yields many times within one huge feature', () => {
    const fractions = [...buildLayerIndex(Buffer.from(encodeNormalForm([HUGE_FEATURE])))];

    expect(fractions.length).toBeGreaterThan(50);
  });

  it('reports progress that never decreases', () => {
    const bytes = Buffer.from(encodeNormalForm([buildPoint(SITE), HUGE_FEATURE, buildPoint(SITE)]));

    const fractions = [...buildLayerIndex(bytes)];

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  it('assigns each part of a multi-part geometry to its feature', () => {
    const multiPoint = buildFeature({
      type: 'MultiPoint',
      coordinates: [
        [150, -35],
        [151, -36],
      ],
    });

    const index = buildTestIndex([buildPoint(SITE), multiPoint, buildPoint(SITE)]);

    expect([0, 1, 2, 3].map((partIndex) => getFeatureIndex(index, partIndex))).toEqual([
      0, 1, 1, 2,
    ]);
  });

  it.each([
    ['text outside ASCII', { name: 'Café “Ōmeo” 🔥' }],
    ['text that resembles the structure', { note: '},"properties":{"a":[[1,2]]}\n]}' }],
    ['nested properties', { owner: {}, properties: { coordinates: [[1, 2]] } }],
    ['no properties', {}],
  ])('locates the properties of a feature with %s', (_description, properties) => {
    const features = [buildPoint(SITE, properties), { ...buildPoint(SITE, properties), id: 7 }];
    const bytes = Buffer.from(encodeNormalForm(features));

    const [firstStart, firstEnd, lastStart, lastEnd] = buildTestIndex(features).propertyRanges;

    expect(parseProperties(bytes.subarray(firstStart, firstEnd))).toEqual(properties);
    expect(parseProperties(bytes.subarray(lastStart, lastEnd))).toEqual(properties);
  });

  it('throws on a feature that is not in normal form', () => {
    const collection = buildFeature({ type: 'GeometryCollection', geometries: [] });

    expect(() => buildTestIndex([collection])).toThrow('not in normal form');
  });
});
