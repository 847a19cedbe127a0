import { describeDistantPhotos } from '../photoWarnings';

const SITE = { lat: -35.712, lon: 150.1773 };
const METERS_PER_DEGREE = 111_195;

function buildPhotoAt(distanceM) {
  return { ...SITE, lat: SITE.lat + distanceM / METERS_PER_DEGREE };
}

it.each([
  [[0, 249], null],
  [[0, 251], 'Photo 2 was taken 251 m from this site.'],
  [[1200, 0, 300], 'Photos 1 and 3 were taken up to 1.2 km from this site.'],
  [[300, 400, 500], 'Photos 1, 2 and 3 were taken up to 500 m from this site.'],
])('describes photos at %j metres', (distancesM, expectedMessage) => {
  expect(describeDistantPhotos(distancesM.map(buildPhotoAt), SITE)).toBe(expectedMessage);
});

it('does not flag a photo without a position', () => {
  expect(describeDistantPhotos([{ lat: null, lon: null }], SITE)).toBeNull();
});

it('does not flag a photo of a site without a position', () => {
  expect(describeDistantPhotos([buildPhotoAt(1200)], null)).toBeNull();
});
