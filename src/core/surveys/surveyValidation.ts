import type { FormField, FormStep, Location } from '../../api/types';
import { validateField, type Violation } from './fieldValidation';
import type { Answers, DraftContent } from './survey';

export const MAX_ACCEPTED_ACCURACY_M = 50;

export type SiteViolation = 'label_required' | 'location_required' | 'accuracy_unconfirmed';

export interface FieldViolation {
  field: FormField;
  violation: Violation;
}

export function hasAcceptedAccuracy({ accuracyM }: Location): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCEPTED_ACCURACY_M;
}

export function validateSite(draft: DraftContent): SiteViolation[] {
  const violations: SiteViolation[] = [];
  if (draft.siteLabel.trim() === '') {
    violations.push('label_required');
  }
  if (draft.location === null) {
    violations.push('location_required');
  } else if (!hasAcceptedAccuracy(draft.location) && !draft.isAccuracyConfirmed) {
    violations.push('accuracy_unconfirmed');
  }
  return violations;
}

/** Returns the violations of the step's fields, in display order. */
export function validateStep(
  step: FormStep,
  answers: Answers,
  attachments: readonly { fieldId: string }[],
): FieldViolation[] {
  return step.fields.flatMap((field) => {
    const attachmentCount = attachments.filter(({ fieldId }) => fieldId === field.id).length;
    const violation = validateField(field, answers[field.id], attachmentCount);
    return violation ? [{ field, violation }] : [];
  });
}

export function isSurveyValid(
  draft: DraftContent,
  steps: FormStep[],
  attachments: readonly { fieldId: string }[],
): boolean {
  return (
    validateSite(draft).length === 0 &&
    steps.every((step) => validateStep(step, draft.answers, attachments).length === 0)
  );
}
