import { type AppErrorCode, getErrorCode } from '../../core/errors';
import type { IconName } from '../ui';

interface PhotoFailure {
  icon: IconName;
  title: string;
  canRetry: boolean;
}

const DEFAULT_FAILURE: PhotoFailure = {
  icon: 'image-broken-variant',
  title: 'Photo didn’t load',
  canRetry: true,
};

const FAILURES_BY_CODE: Partial<Record<AppErrorCode, PhotoFailure>> = {
  no_connection: { icon: 'cloud-off-outline', title: 'Photo needs a connection', canRetry: true },
  file_not_uploaded: { icon: 'cloud-clock-outline', title: 'Photo still to come', canRetry: false },
  file_missing: { icon: 'image-off-outline', title: 'Photo is missing', canRetry: false },
};

/** Returns how to present a photo that could not be loaded. */
export function getPhotoFailure(error: Error): PhotoFailure {
  return FAILURES_BY_CODE[getErrorCode(error)] ?? DEFAULT_FAILURE;
}
