import type { FormField, FormStep, Location } from '../../api/types';
import { MAX_NAME_LENGTH } from '../limits';
import { getViolationMessage } from './answerText';
import { validateField } from './fieldValidation';
import { type Answers, type DraftContent, getAnswer } from './survey';

export const MAX_ACCEPTED_ACCURACY_M = 50;

// A field id starts with a letter or digit, so these keys collide with none.
export const SITE_LABEL_KEY = '#siteLabel';
export const SITE_LOCATION_KEY = '#location';

export type AttachmentReferences = readonly { fieldId: string }[];

interface FieldError {
  /** A field id, `SITE_LABEL_KEY` or `SITE_LOCATION_KEY`. */
  fieldKey: string;
  message: string;
}

export interface SurveyError extends FieldError {
  stepIndex: number;
}

export function hasAcceptedAccuracy({ accuracyM }: Location): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCEPTED_ACCURACY_M;
}

export function needsAccuracyConfirmation({
  location,
  isAccuracyConfirmed,
}: DraftContent): boolean {
  return location !== null && !hasAcceptedAccuracy(location) && !isAccuracyConfirmed;
}

export function getSiteLabelError(siteLabel: string): string | null {
  if (siteLabel.length > MAX_NAME_LENGTH) {
    return `Use at most ${MAX_NAME_LENGTH} characters`;
  }
  return siteLabel.trim() === '' ? 'Enter a site label to continue' : null;
}

export function getSiteLocationError(draft: DraftContent): string | null {
  if (draft.location === null) {
    return 'Record the site’s location to continue';
  }
  return needsAccuracyConfirmation(draft) ? 'Confirm this location, or record a better one' : null;
}

export function getFieldError(
  field: FormField,
  answers: Answers,
  attachments: AttachmentReferences = [],
): string | null {
  const answer = getAnswer(answers, field.id);
  const attachmentCount = attachments.filter(({ fieldId }) => fieldId === field.id).length;
  const violation = validateField(field, answer, attachmentCount);
  return violation && getViolationMessage(field, violation, answer);
}

function isFieldError(result: { fieldKey: string; message: string | null }): result is FieldError {
  return result.message !== null;
}

function validateSite(draft: DraftContent): FieldError[] {
  return [
    { fieldKey: SITE_LABEL_KEY, message: getSiteLabelError(draft.siteLabel) },
    { fieldKey: SITE_LOCATION_KEY, message: getSiteLocationError(draft) },
  ].filter(isFieldError);
}

export function validateStep(
  step: FormStep,
  answers: Answers,
  attachments: AttachmentReferences,
): FieldError[] {
  return step.fields
    .map((field) => ({ fieldKey: field.id, message: getFieldError(field, answers, attachments) }))
    .filter(isFieldError);
}

/** Returns what keeps `draft` from being submitted, in display order. */
export function listSurveyErrors(
  draft: DraftContent,
  steps: FormStep[],
  attachments: AttachmentReferences,
): SurveyError[] {
  const errorsByStep = [
    validateSite(draft),
    ...steps.map((step) => validateStep(step, draft.answers, attachments)),
  ];
  return errorsByStep.flatMap((errors, stepIndex) =>
    errors.map((error) => ({ ...error, stepIndex })),
  );
}

/** Returns an error for each field with a photo that failed to save and can be tried again. */
export function listWaitingPhotoErrors(
  steps: FormStep[],
  waitingPhotos: AttachmentReferences,
): SurveyError[] {
  const message = 'A photo is waiting to be added. Try it again or discard it';
  return steps.flatMap(({ fields }, formStepIndex) =>
    fields
      .filter(({ id }) => waitingPhotos.some(({ fieldId }) => fieldId === id))
      .map(({ id }) => ({ stepIndex: formStepIndex + 1, fieldKey: id, message })),
  );
}
