import type { Attachment } from '../../api/types';
import { formatDistance } from '../formatting/quantities';
import { type Coordinates, getDistanceM } from '../geometry/coordinates';

const MAX_SITE_DISTANCE_M = 250;

type PhotoPosition = Pick<Attachment, 'lat' | 'lon'>;

/** Returns null when the photo or the site has no position. */
export function getSiteDistanceM(
  { lat, lon }: PhotoPosition,
  site: Coordinates | null,
): number | null {
  return lat === null || lon === null || site === null ? null : getDistanceM(site, { lat, lon });
}

export function isFarFromSite(photo: PhotoPosition, site: Coordinates | null): boolean {
  return (getSiteDistanceM(photo, site) ?? 0) > MAX_SITE_DISTANCE_M;
}

/** "Photo 4" or "Photos 1, 2 and 4", numbered by their order in `fieldPhotos`. */
function formatPhotoNumbers<Photo>(photos: Photo[], fieldPhotos: Photo[]): string {
  const numbers = photos.map((photo) => fieldPhotos.indexOf(photo) + 1).join(', ');
  return `${photos.length === 1 ? 'Photo' : 'Photos'} ${numbers.replace(/, (\d+)$/, ' and $1')}`;
}

/** "Photo 4 was taken 1.2 km from this site.", or null when no photo is far from the site. */
export function describeDistantPhotos(
  fieldPhotos: PhotoPosition[],
  site: Coordinates | null,
): string | null {
  const photos = fieldPhotos.filter((photo) => isFarFromSite(photo, site));
  if (photos.length === 0) {
    return null;
  }
  const subject = formatPhotoNumbers(photos, fieldPhotos);
  const predicate = photos.length === 1 ? 'was taken' : 'were taken up to';
  const distanceM = Math.max(...photos.map((photo) => getSiteDistanceM(photo, site) ?? 0));
  return `${subject} ${predicate} ${formatDistance(distanceM)} from this site.`;
}

/** "Photo 2 is <state>.", or null when no photo satisfies `hasState`. */
export function describePhotoState(
  fieldPhotos: Attachment[],
  hasState: (photo: Attachment) => boolean,
  state: string,
): string | null {
  const photos = fieldPhotos.filter(hasState);
  if (photos.length === 0) {
    return null;
  }
  const subject = formatPhotoNumbers(photos, fieldPhotos);
  return `${subject} ${photos.length === 1 ? 'is' : 'are'} ${state}.`;
}
