import { getMessageForCode } from '../../core/errorMessages';
import { type AppErrorCode, getErrorCode } from '../../core/errors';
import type { IconName } from '../ui';

interface PhotoFailure {
  icon: IconName;
  title: string;
  message: string;
  canRetry: boolean;
}

const OVERRIDES_BY_CODE: Partial<Record<AppErrorCode, Partial<PhotoFailure>>> = {
  no_connection: {
    icon: 'cloud-off-outline',
    title: 'Photo needs a connection',
    message: 'The full photo will load when you’re back online.',
  },
  file_not_uploaded: { icon: 'cloud-clock-outline', title: 'Photo still to come', canRetry: false },
  file_missing: { icon: 'image-off-outline', title: 'Photo is missing', canRetry: false },
};

/** Returns how to present a photo that could not be loaded. */
export function getPhotoFailure(error: Error): PhotoFailure {
  const code = getErrorCode(error);
  return {
    icon: 'image-broken-variant',
    title: 'Photo didn’t load',
    message: getMessageForCode(code),
    canRetry: true,
    ...OVERRIDES_BY_CODE[code],
  };
}
