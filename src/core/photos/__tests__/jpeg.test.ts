import { decode } from 'jpeg-js';
import piexif from 'piexifjs';

import { readExif } from '../../../../test/fixtures/exifReader';
import { createJpeg, insertExif, ORIENTATIONS } from '../../../../test/fixtures/images';
import { embedExif, isCompleteJpeg } from '../jpeg';

const NO_METADATA = { captureTime: null, location: null };

function writeAndReadTags(metadata, jpeg = createJpeg()) {
  return readExif(embedExif(jpeg, { ...NO_METADATA, ...metadata }));
}

it.each([
  { lat: 48.858222, lon: 2.2945 },
  { lat: 34.04825, lon: -118.526 },
  { lat: -35.71204, lon: 150.17731 },
  { lat: -33.9999999, lon: -70.66927 },
])('writes the position $lat, $lon', async ({ lat, lon }) => {
  const tags = await writeAndReadTags({ location: { lat, lon, accuracyM: 4.7 } });

  expect(tags).toMatchObject({
    latitude: expect.closeTo(lat, 5),
    longitude: expect.closeTo(lon, 5),
    GPSHPositioningError: 4.7,
  });
});

it('writes the capture time and its offset', async () => {
  expect(await writeAndReadTags({ captureTime: '2027-01-08T11:04:09-03:30' })).toMatchObject({
    DateTimeOriginal: '2027:01:08 11:04:09',
    OffsetTimeOriginal: '-03:30',
  });
});

it('omits an unknown offset', async () => {
  const tags = await writeAndReadTags({ captureTime: '2027-01-08T11:04:09' });

  expect(tags).not.toHaveProperty('OffsetTimeOriginal');
});

it.each(ORIENTATIONS)('replaces orientation %i with 1', async (orientation) => {
  expect(await writeAndReadTags({}, createJpeg({ orientation }))).toEqual({ Orientation: 1 });
});

it('removes the Exif segment that the encoder wrote', () => {
  const jpeg = insertExif(createJpeg(), { '0th': { [piexif.ImageIFD.Software]: 'Encoder' } });

  expect(Buffer.from(embedExif(jpeg, NO_METADATA)).includes('Encoder')).toBe(false);
});

it('leaves the pixels unchanged', () => {
  const jpeg = createJpeg();

  expect(decode(embedExif(jpeg, NO_METADATA)).data.equals(decode(jpeg).data)).toBe(true);
});

it.each([
  ['a JPEG', createJpeg(), true],
  ['a padded JPEG', new Uint8Array([...createJpeg(), 0, 0]), true],
  ['a truncated JPEG', createJpeg().subarray(0, -10), false],
  ['HTML', new TextEncoder().encode('<html>Log in</html>'), false],
  ['an empty file', new Uint8Array(), false],
])('reports whether %s is a complete JPEG', (_description, bytes, isComplete) => {
  expect(isCompleteJpeg(bytes)).toBe(isComplete);
});
