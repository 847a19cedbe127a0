import { format } from 'date-fns/format';

import type { Location, PhotoSource } from '../../api/types';
import type { FieldReference } from '../attachments/attachment';
import type { AppErrorCode } from '../errors';
import {
  applyDefaultOffset,
  type ExifTags,
  parseExifTags,
  type PhotoMetadata,
} from './photoMetadata';

const MAX_FIX_LEAD_MS = 120_000;
const MAX_FIX_LAG_MS = 30_000;

/** What the app stores before it opens a picker, since Android may terminate it meanwhile. */
export interface CaptureRequest extends FieldReference {
  /** Becomes the id of the first photo, so that its original can be found without a queue entry. */
  id: string;
  source: PhotoSource;
  startedAt: string;
  /** The phone's position at `startedAt`. */
  startFix: Location | null;
}

export interface QueuedPhoto extends FieldReference, PhotoMetadata {
  id: string;
  source: PhotoSource;
  /** The picker's file, which is read only if it could not be moved out of the cache. */
  pickedUri: string;
  attemptCount: number;
  /** Null while the photo is waiting or being processed. */
  errorCode: AppErrorCode | null;
}

export interface FailedPhoto extends QueuedPhoto {
  errorCode: AppErrorCode;
}

/** Returns whether a fix from `fixTime` is close enough to the shutter time to locate the photo. */
export function isFixNearCaptureTime(
  request: CaptureRequest,
  captureTime: string,
  fixTime: Date,
): boolean {
  // An EXIF time earlier than `startedAt` is wrong, so it is clamped.
  const shutterTimeMs = Math.max(Date.parse(captureTime), Date.parse(request.startedAt));
  const lagMs = fixTime.getTime() - shutterTimeMs;
  return lagMs >= -MAX_FIX_LEAD_MS && lagMs <= MAX_FIX_LAG_MS;
}

/** Reads a photo's tags. Only a camera photo takes what they lack from the phone. */
export function resolveMetadata(request: CaptureRequest, tags: ExifTags): PhotoMetadata {
  const metadata = parseExifTags(tags);
  if (request.source === 'library') {
    return metadata;
  }
  const startTime = new Date(request.startedAt);
  const captureTime = applyDefaultOffset(
    metadata.captureTime ?? format(startTime, "yyyy-MM-dd'T'HH:mm:ssxxx"),
  );
  const fix = isFixNearCaptureTime(request, captureTime, startTime) ? request.startFix : null;
  return { captureTime, location: metadata.location ?? (fix && { ...fix, source: 'device' }) };
}

export function isFailedPhoto(photo: QueuedPhoto): photo is FailedPhoto {
  return photo.errorCode !== null;
}

/** Returns whether a failed photo's original is worth processing again. */
export function canRetryPhoto({ errorCode, source }: FailedPhoto): boolean {
  if (errorCode === 'photo_undecodable') {
    // A camera writes a supported format, so the likely cause is an out-of-memory error.
    return source === 'camera';
  }
  return errorCode !== 'photo_missing' && errorCode !== 'photo_empty';
}
