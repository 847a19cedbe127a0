import type { Attachment, LocationSource, PhotoSource } from '../../api/types';
import { isAwaitingUpload, isLocalAttachment } from '../attachments/attachment';
import { formatDateTime } from '../formatting/dates';
import { formatAccuracy, formatCoordinates } from '../formatting/locations';
import { formatBytes, formatDistance } from '../formatting/quantities';
import type { Coordinates } from '../geometry/coordinates';
import type { UploadState } from '../surveys/survey';
import { getSiteDistanceM } from './photoWarnings';

const SOURCE_LABELS: Record<PhotoSource, string> = {
  camera: 'Taken with the camera',
  library: 'Added from the library',
};

const LOCATION_SOURCE_LABELS: Record<LocationSource, string> = {
  device: 'Phone GPS',
  exif: 'Photo’s own GPS',
};

const LOCAL_COPY_LABELS: Record<UploadState, string> = {
  pending: 'On this phone',
  uploading: 'Uploading',
  done: 'Uploaded, and on this phone',
  error: 'Upload failed. It is safe on this phone',
};

export interface Description {
  title: string;
  detail: string;
}

function joinParts(parts: (string | false | null)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function describeCaptureTime({ takenAt, source }: Attachment): Description {
  return {
    title: takenAt === null ? 'No time recorded' : formatDateTime(takenAt),
    detail: source === null ? 'Source not recorded' : SOURCE_LABELS[source],
  };
}

export function describePosition(photo: Attachment, site: Coordinates | null): Description {
  const { lat, lon, accuracyM, locationSource, source } = photo;
  if (lat === null || lon === null) {
    return {
      title: 'No location recorded',
      detail: source === 'camera' ? 'The phone had no GPS position' : 'The photo came without one',
    };
  }
  const distanceM = getSiteDistanceM(photo, site);
  const sourceLabel = locationSource && LOCATION_SOURCE_LABELS[locationSource];
  return {
    title: formatCoordinates({ lat, lon }),
    detail: joinParts([
      joinParts([sourceLabel, accuracyM !== null && formatAccuracy(accuracyM)], ' '),
      distanceM !== null && `${formatDistance(distanceM)} from the site`,
    ]),
  };
}

function getStorageLabel(photo: Attachment): string {
  if (isLocalAttachment(photo) && photo.localPath !== null) {
    return LOCAL_COPY_LABELS[photo.uploadState];
  }
  return isAwaitingUpload(photo) ? 'Not uploaded yet' : 'Uploaded';
}

export function describeStorage(photo: Attachment, isMissing: boolean): Description {
  const { width, height, bytes } = photo;
  const dimensions = width !== null && height !== null && `${width} × ${height}`;
  return {
    title: isMissing ? 'No longer on this phone' : getStorageLabel(photo),
    detail: joinParts([dimensions, formatBytes(bytes)]),
  };
}
