import { getMessageForCode } from '../../core/errorMessages';
import type { AppErrorCode } from '../../core/errors';
import { formatTime } from '../../core/formatting/dates';
import { formatCount } from '../../core/formatting/quantities';
import { MAX_ATTEMPT_COUNT } from '../../core/sync/retryPolicy';
import type { QueuedSurvey } from '../../database/repositories/outbox';

interface FailureAdvice {
  reason: string;
  /** What can help besides a retry. */
  remedy?: 'reopen' | 'rejoin';
}

const NO_RESPONSE = { reason: `The server did not answer after ${MAX_ATTEMPT_COUNT} tries.` };
const SERVER_ERROR = { reason: `The server couldn’t save it after ${MAX_ATTEMPT_COUNT} tries.` };

const ADVICE_BY_CODE: Partial<Record<AppErrorCode, FailureAdvice>> = {
  no_connection: NO_RESPONSE,
  timeout: NO_RESPONSE,
  body_timeout: NO_RESPONSE,
  internal_error: SERVER_ERROR,
  database_unavailable: SERVER_ERROR,
  storage_unavailable: SERVER_ERROR,
  invalid_response: { reason: getMessageForCode('invalid_response') },
  storage_full: { reason: getMessageForCode('storage_full') },
  file_missing: {
    reason: 'One of its photos or files is missing from this phone. Reopen it to replace that one.',
    remedy: 'reopen',
  },
  membership_removed: {
    reason: 'You’re no longer in this project. It will upload if you’re invited back.',
    remedy: 'rejoin',
  },
};

export function getFailureAdvice(code: AppErrorCode): FailureAdvice {
  return ADVICE_BY_CODE[code] ?? { reason: getMessageForCode(code), remedy: 'reopen' };
}

export function formatFailure(code: AppErrorCode): string {
  const assurance =
    code === 'file_missing' ? 'The rest is safe.' : 'The survey is safe on this phone.';
  return `${getFailureAdvice(code).reason} ${assurance}`;
}

/** "3 photos", or "3 files" when not all of them are photos. */
export function formatAttachmentCount(attachmentCount: number, photoCount: number): string {
  return formatCount(attachmentCount, photoCount === attachmentCount ? 'photo' : 'file');
}

/** "Answers received · 2 photos to go" or "Waiting to send · 5 photos". */
export function formatQueueStatus(survey: QueuedSurvey): string {
  const { isReceived, unsentAttachmentCount, unsentPhotoCount } = survey;
  const answerText = isReceived ? 'Answers received' : 'Waiting to send';
  if (unsentAttachmentCount === 0) {
    return answerText;
  }
  const attachmentText = formatAttachmentCount(unsentAttachmentCount, unsentPhotoCount);
  return `${answerText} · ${attachmentText}${isReceived ? ' to go' : ''}`;
}

export function formatRetryTime(retryAt: string, now: Date): string {
  const isOverdue = Date.parse(retryAt) <= now.getTime();
  return isOverdue ? 'Trying again soon' : `Trying again at ${formatTime(retryAt)}`;
}
