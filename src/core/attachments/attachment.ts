import type { Attachment } from '../../api/types';
import type { AppErrorCode } from '../errors';
import type { LocalAttachment } from '../surveys/survey';

/** One photo or file field of one survey. */
export interface FieldReference {
  surveyId: string;
  fieldId: string;
}

export type AttachmentVariant = 'full' | 'thumbnail';

/** A selected file that was not attached. */
export interface Refusal {
  fileName: string;
  errorCode: AppErrorCode;
}

export function isLocalAttachment(attachment: Attachment): attachment is LocalAttachment {
  return 'surveyId' in attachment;
}

/** Returns the stored path, or null unless the attachment was added on this phone and kept here. */
export function getLocalPath(attachment: Attachment, variant: AttachmentVariant): string | null {
  if (!isLocalAttachment(attachment)) {
    return null;
  }
  return variant === 'full' ? attachment.localPath : attachment.thumbnailPath;
}

/** Returns whether only another phone holds the file. */
export function isAwaitingUpload(attachment: Attachment): boolean {
  return attachment.remoteUrl === null && getLocalPath(attachment, 'full') === null;
}

/** `attachments` are those of one survey, in display order. */
export function findCoverPhoto(attachments: Attachment[]): Attachment | undefined {
  return attachments.find(({ kind }) => kind === 'photo');
}
