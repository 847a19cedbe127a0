import type { FieldType, Form } from '../../api/types';
import { formatCount } from '../formatting/quantities';
import { getAttachmentLimits, isAttachmentType } from '../surveys/fieldValidation';
import {
  buildFormField,
  type FieldContent,
  isChoiceType,
  listFields,
  type StepContent,
} from './formContent';
import type { FormDraft } from './formDraft';

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  single_choice: 'Single choice',
  multi_choice: 'Multi choice',
  date: 'Date',
  gps_point: 'GPS point',
  photo: 'Photo',
  file: 'File',
};

/** Returns the wizard's number for the form's step at `stepIndex`. Step 1 is the built-in Site. */
export function getStepNumber(stepIndex: number): number {
  return stepIndex + 2;
}

export function formatFormName(name: string): string {
  return name.trim() || 'Untitled form';
}

export function formatStepTitle(step: StepContent): string {
  return step.title.trim() || 'Untitled step';
}

export function formatFieldLabel(field: FieldContent): string {
  return field.label.trim() || 'Untitled field';
}

/** "6 steps · 12 fields", counting Site and Review as the wizard does. */
export function describeSteps(steps: { fields: unknown[] }[]): string {
  const reviewStepNumber = getStepNumber(steps.length);
  return `${formatCount(reviewStepNumber, 'step')} · ${formatCount(listFields(steps).length, 'field')}`;
}

function describeRange(min: number | null, max: number | null): string | null {
  if (min === null) {
    return max === null ? null : `up to ${max}`;
  }
  if (max === null) {
    return `at least ${min}`;
  }
  return min === max ? `exactly ${min}` : `${min} to ${max}`;
}

function describeRules(content: FieldContent): string | null {
  const field = buildFormField(content);
  if (isChoiceType(field.type)) {
    return formatCount(field.options.length, 'option');
  }
  if (isAttachmentType(field.type)) {
    const { minCount, maxCount } = getAttachmentLimits(field);
    return describeRange(minCount === 0 ? null : minCount, maxCount);
  }
  return describeRange(field.min, field.max);
}

/** "Single choice · 4 options" or "Photo · 2 to 10". */
export function describeField(field: FieldContent): string {
  return [FIELD_TYPE_LABELS[field.type], describeRules(field)].filter(Boolean).join(' · ');
}

export function describeRequirement(content: FieldContent): string {
  const { required, minCount } = buildFormField(content);
  if (minCount !== null && minCount > 0) {
    return `Either way, surveyors must add at least ${minCount}`;
  }
  return required ? 'Surveyors must answer to go on' : 'Off, so surveyors can skip it';
}

/** "Version 3 · 6 steps · 12 fields" or "Version 3 · Unsaved changes". */
export function describeDraft({ baseForm, content }: FormDraft, isChanged: boolean): string {
  if (!baseForm) {
    return describeSteps(content.steps);
  }
  return `Version ${baseForm.version} · ${isChanged ? 'Unsaved changes' : describeSteps(content.steps)}`;
}

export function describeSave({ published, version }: Form): string {
  return published
    ? `Version ${version} is published. Surveyors get it when they next sync.`
    : 'Saved as unpublished. Surveyors can’t choose it.';
}
