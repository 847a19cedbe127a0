import type { ErrorCode } from '../api/types';
import type { AttachmentErrorCode } from './attachments/errorMessages';
import type { LayerErrorCode } from './layers/errorMessages';

export type AppErrorCode =
  | ErrorCode
  | AttachmentErrorCode
  | LayerErrorCode
  | 'no_connection'
  | 'timeout'
  | 'cancelled'
  | 'invalid_response'
  | 'access_denied'
  | 'storage_full'
  | 'database_too_new'
  | 'survey_locked'
  | 'location_permission_denied'
  | 'location_services_off'
  | 'location_timeout'
  | 'unknown';

interface AppErrorOptions extends ErrorOptions {
  httpStatus?: number;
}

/** An error whose `code` has a message for the user in `errorMessages.ts`. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly httpStatus: number | undefined;

  constructor(code: AppErrorCode, detail: string, options: AppErrorOptions = {}) {
    super(`${code}: ${detail}`, options);
    this.code = code;
    this.httpStatus = options.httpStatus;
  }
}

// SQLite, Android and iOS report a full disk only in the text of their errors.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof AppError) {
    return error.code;
  }
  if (error instanceof Error && error.cause) {
    return getErrorCode(error.cause);
  }
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'unknown';
}

/** Logs the failure of background work that has no screen to report to. */
export function logError(error: unknown): void {
  console.warn(error);
}
