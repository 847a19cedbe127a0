import { describeFeature, formatProximity } from '../featureText';

const ORIGIN = { lat: -35.7, lon: 150.2 };

describe('describeFeature', () => {
  it('separates the label from the other properties', () => {
    expect(describeFeature({ address: '16 Ridge Road', lot: 12 }, 'address')).toEqual({
      label: '16 Ridge Road',
      rows: [{ name: 'lot', label: 'Lot', value: '12' }],
    });
  });

  it('omits null and blank values', () => {
    expect(describeFeature({ name: null, note: ' ' }, 'name')).toEqual({ label: '', rows: [] });
  });

  it.each([
    ['LEVEL: Advice <br />SIZE: <b>5</b> ha &amp; growing', 'LEVEL: Advice\nSIZE: 5 ha & growing'],
    ['Affected (<10%) or Destroyed (>50%)', 'Affected (<10%) or Destroyed (>50%)'],
    ['2020-01-16T14:20:00', '16 Jan 2020, 2:20\u00a0pm'],
    ['2020-01-16T14:20:00+99:99', '2020-01-16T14:20:00+99:99'],
    [0, '0'],
    [false, 'No'],
    [['Shed', 'Tank'], 'Shed, Tank'],
    [{ roof: 'Metal' }, 'Roof: Metal'],
  ])('shows the value %j as %j', (value, expectedText) => {
    expect(describeFeature({ value }, null).rows[0].value).toBe(expectedText);
  });

  it.each([
    ['pubDate', 'Pub date'],
    ['STRUCTURE_TYPE', 'Structure type'],
    ['council-area', 'Council area'],
    ['LGA', 'LGA'],
    ['Area (ha)', 'Area (ha)'],
  ])('shows the property name %s as %s', (name, expectedLabel) => {
    expect(describeFeature({ [name]: 1 }, null).rows[0].label).toBe(expectedLabel);
  });
});

describe('formatProximity', () => {
  it.each([
    [0, null, '0 km · you are inside'],
    [22, { lat: -35.6, lon: 150.2 }, '0.02 km north'],
    [3420, { lat: -35.8, lon: 150.3 }, '3.4 km south-east'],
    [9000, { lat: -35.7, lon: 150.1 }, '9.0 km west'],
    [1_250_000, { lat: -47, lon: 150.2 }, '1,250 km south'],
  ])('formats %d m', (distanceM, nearestVertex, expectedText) => {
    expect(formatProximity(ORIGIN, { distanceM, nearestVertex })).toBe(expectedText);
  });
});
