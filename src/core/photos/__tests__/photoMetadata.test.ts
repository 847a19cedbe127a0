import {
  ANDROID_REDACTED_TAGS,
  ANDROID_TAGS,
  IOS_TAGS,
} from '../../../../test/fixtures/pickerTags';
import { applyDefaultOffset, parseExifTags } from '../photoMetadata';

const HEMISPHERES = [
  { latRef: 'N', lonRef: 'E', lat: 35.5, lon: 150.25 },
  { latRef: 'N', lonRef: 'W', lat: 35.5, lon: -150.25 },
  { latRef: 'S', lonRef: 'E', lat: -35.5, lon: 150.25 },
  { latRef: 'S', lonRef: 'W', lat: -35.5, lon: -150.25 },
];

describe.each(HEMISPHERES)('a position in $latRef$lonRef', ({ latRef, lonRef, lat, lon }) => {
  const references = { GPSLatitudeRef: latRef, GPSLongitudeRef: lonRef };

  it('is read from the unsigned values of iOS', () => {
    const tags = { ...IOS_TAGS, ...references, GPSLatitude: 35.5, GPSLongitude: 150.25 };

    expect(parseExifTags(tags).location).toEqual({ lat, lon, accuracyM: 4.7, source: 'exif' });
  });

  it('is read from the signed values of Android', () => {
    const tags = { ...ANDROID_TAGS, ...references, GPSLatitude: lat, GPSLongitude: lon };

    expect(parseExifTags(tags).location).toEqual({ lat, lon, accuracyM: 4.7, source: 'exif' });
  });
});

it.each([
  ['absent', {}],
  ['redacted to 0,0', ANDROID_REDACTED_TAGS],
  ['NaN', { ...ANDROID_TAGS, GPSLatitude: NaN, GPSLongitude: NaN }],
  ['half present', { ...IOS_TAGS, GPSLongitude: null }],
  ['out of range', { ...IOS_TAGS, GPSLatitude: 91 }],
])('has no location when the coordinates are %s', (_description, tags) => {
  expect(parseExifTags(tags).location).toBeNull();
});

it('keeps a position on the equator', () => {
  const tags = { ...IOS_TAGS, GPSLatitude: 0, GPSLatitudeRef: 'N' };

  expect(parseExifTags(tags).location).toMatchObject({ lat: 0, lon: 150.17731 });
});

it.each([undefined, '0/0', '0/1', '', -1])('treats accuracy %p as unknown', (accuracy) => {
  const tags = { ...IOS_TAGS, GPSHPositioningError: accuracy };

  expect(parseExifTags(tags).location.accuracyM).toBeNull();
});

it.each([
  ['iOS', IOS_TAGS, '2027-01-08T11:04:09+11:00'],
  ['Android', ANDROID_TAGS, '2027-01-08T11:04:09'],
  ['a blank offset', { ...IOS_TAGS, OffsetTimeOriginal: '   :  ' }, '2027-01-08T11:04:09'],
])('reads the capture time with %s', (_description, tags, expectedTime) => {
  expect(parseExifTags(tags).captureTime).toBe(expectedTime);
});

it.each([
  undefined,
  '',
  '0000:00:00 00:00:00',
  '2027-01-09T10:30',
  '2027:02:30 10:00:00',
  '    :  :     :  :  ',
])('has no capture time for %p', (DateTimeOriginal) => {
  expect(parseExifTags({ DateTimeOriginal }).captureTime).toBeNull();
});

it('keeps a known offset', () => {
  expect(applyDefaultOffset('2027-01-08T11:04:09-03:30')).toBe('2027-01-08T11:04:09-03:30');
});

it('completes a local time with the offset of the phone', () => {
  const timestamp = applyDefaultOffset('2027-01-08T11:04:09');

  expect(timestamp).toMatch(/^2027-01-08T11:04:09[+-]\d\d:\d\d$/);
  expect(new Date(timestamp)).toEqual(new Date(2027, 0, 8, 11, 4, 9));
});
