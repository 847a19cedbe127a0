// The server refuses the same forms, in server/app/forms/rules.py.
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatInteger } from '../formatting/quantities';
import { MAX_ATTACHMENTS_PER_SURVEY, MAX_FIELDS_PER_FORM, MAX_STEPS_PER_FORM } from '../limits';
import { getAttachmentLimits, isAttachmentType } from '../surveys/fieldValidation';
import { getFieldErrors, getNameError } from './fieldRules';
import { buildFormField, type FormContent, listFields, type StepContent } from './formContent';

const MAX_LAYERS_PER_FORM = 200;

/** The part of a form that is at fault. A step id or field id follows the colon. */
export type ErrorTarget =
  'name' | 'steps' | 'layers' | `stepTitle:${string}` | `stepFields:${string}` | `field:${string}`;

/** The user's messages, in display order. */
type FormErrors = Map<ErrorTarget, string>;

export function getSizeError(steps: StepContent[]): string | undefined {
  if (steps.length > MAX_STEPS_PER_FORM) {
    return `A form can have up to ${MAX_STEPS_PER_FORM} steps of its own.`;
  }
  return listFields(steps).length > MAX_FIELDS_PER_FORM
    ? `A form can have up to ${MAX_FIELDS_PER_FORM} fields.`
    : undefined;
}

function getAttachmentTotalError(steps: StepContent[]): string | undefined {
  const attachmentFields = listFields(steps).filter((field) => isAttachmentType(field.type));
  const total = sumBy(
    attachmentFields,
    (field) => getAttachmentLimits(buildFormField(field)).maxCount,
  );
  return total > MAX_ATTACHMENTS_PER_SURVEY
    ? `These fields allow ${formatInteger(total)} photos and files. Lower their maximums to ${formatInteger(MAX_ATTACHMENTS_PER_SURVEY)} in total.`
    : undefined;
}

export function getFormErrors({ name, steps, layerIds }: FormContent): FormErrors {
  const errors: FormErrors = new Map();
  function addError(target: ErrorTarget, message: string | false | undefined): void {
    if (message) {
      errors.set(target, message);
    }
  }

  addError('name', getNameError(name, 'form name'));
  addError('steps', steps.length === 0 && 'Add at least one step');
  addError('steps', getSizeError(steps) ?? getAttachmentTotalError(steps));
  for (const step of steps) {
    addError(`stepTitle:${step.id}`, getNameError(step.title, 'step title'));
    addError(
      `stepFields:${step.id}`,
      step.fields.length === 0 && 'Add a field, or delete this step',
    );
    for (const field of step.fields) {
      addError(`field:${field.id}`, Object.values(getFieldErrors(field))[0]);
    }
  }
  addError(
    'layers',
    layerIds.length > MAX_LAYERS_PER_FORM && `Link up to ${MAX_LAYERS_PER_FORM} layers`,
  );
  return errors;
}
