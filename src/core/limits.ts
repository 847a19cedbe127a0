// The API refuses input beyond these values. A test compares them with the OpenAPI file.

export const MEGABYTE = 1_048_576;

export const MAX_ATTACHMENT_BYTES = 25 * MEGABYTE;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_ANSWER_LENGTH = 10_000;
export const MAX_CAPTION_LENGTH = 1000;
export const MAX_REJECTION_REASON_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 1024;
export const MAX_INVITE_USES = 10_000;
export const MAX_HINT_LENGTH = 1000;
export const MAX_STEPS_PER_FORM = 50;
export const MAX_FIELDS_PER_FORM = 300;
export const MAX_OPTIONS_PER_FIELD = 500;
export const MAX_ATTACHMENTS_PER_FIELD = 100;
export const MAX_ATTACHMENTS_PER_SURVEY = 1000;
