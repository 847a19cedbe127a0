export const ATTACHMENT_ERROR_MESSAGES = {
  file_missing: 'That file is no longer on this phone.',
  photos_processing: 'Some photos are still being saved. Try again in a moment.',
};

export type AttachmentErrorCode = keyof typeof ATTACHMENT_ERROR_MESSAGES;
