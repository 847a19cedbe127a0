import type { FormField, FormStep, Location } from '../../api/types';
import { getViolationMessage } from './answerText';
import { validateField } from './fieldValidation';
import { type Answers, type DraftContent, getAnswer, SITE_STEP_INDEX } from './survey';

export const MAX_ACCEPTED_ACCURACY_M = 50;

// A field id starts with a letter or digit, so these keys collide with none.
export const SITE_LABEL_KEY = '#siteLabel';
export const SITE_LOCATION_KEY = '#location';

type AttachmentReferences = readonly { fieldId: string }[];

export interface SurveyError {
  stepIndex: number;
  /** A field id, `SITE_LABEL_KEY` or `SITE_LOCATION_KEY`. */
  fieldKey: string;
  message: string;
}

export function hasAcceptedAccuracy({ accuracyM }: Location): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCEPTED_ACCURACY_M;
}

export function needsAccuracyConfirmation({ location, isAccuracyConfirmed }: DraftContent): boolean {
  return location !== null && !hasAcceptedAccuracy(location) && !isAccuracyConfirmed;
}

export function getSiteLabelError({ siteLabel }: DraftContent): string | null {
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

/** Returns what keeps `draft` from being submitted, in display order. */
export function listSurveyErrors(
  draft: DraftContent,
  steps: FormStep[],
  attachments: AttachmentReferences,
): SurveyError[] {
  const results = [
    { stepIndex: SITE_STEP_INDEX, fieldKey: SITE_LABEL_KEY, message: getSiteLabelError(draft) },
    { stepIndex: SITE_STEP_INDEX, fieldKey: SITE_LOCATION_KEY, message: getSiteLocationError(draft) },
    ...steps.flatMap((step, formStepIndex) =>
      step.fields.map((field) => ({
        stepIndex: formStepIndex + 1,
        fieldKey: field.id,
        message: getFieldError(field, draft.answers, attachments),
      })),
    ),
  ];
  return results.filter((result): result is SurveyError => result.message !== null);
}
