import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { FieldType, FormCreate, FormField } from '../../api/types';
import { isAttachmentType } from '../surveys/fieldValidation';
import { parseNumberInput } from '../surveys/numberInput';

/**
 * A field as typed, so that an unfinished limit can be stored. It keeps the rules of every type,
 * so that changing `type` and changing it back loses nothing.
 */
export interface FieldContent {
  id: string;
  type: FieldType;
  label: string;
  hint: string;
  required: boolean;
  options: string[];
  min: string;
  max: string;
  minCount: string;
  maxCount: string;
}

export interface StepContent {
  id: string;
  title: string;
  fields: FieldContent[];
}

/** What the form builder edits and autosaves. */
export interface FormContent {
  name: string;
  steps: StepContent[];
  layerIds: string[];
  published: boolean;
}

export type FormBody = Required<Omit<FormCreate, 'formId'>>;

export function isChoiceType(type: FieldType): boolean {
  return type === 'single_choice' || type === 'multi_choice';
}

export function listFields<Field>(steps: { fields: Field[] }[]): Field[] {
  return steps.flatMap((step) => step.fields);
}

function getFieldContent(field: FormField): FieldContent {
  return {
    ...field,
    hint: field.hint ?? '',
    min: String(field.min ?? ''),
    max: String(field.max ?? ''),
    minCount: String(field.minCount ?? ''),
    maxCount: String(field.maxCount ?? ''),
  };
}

export function getFormContent({ name, steps, layerIds, published }: FormBody): FormContent {
  return {
    name,
    steps: steps.map(({ id, title, fields }) => ({
      id,
      title,
      fields: fields.map(getFieldContent),
    })),
    layerIds,
    published,
  };
}

/** Trims text, and drops blank options and the rules that do not apply to the field's type. */
export function buildFormField(field: FieldContent): FormField {
  const { id, type, required } = field;
  return {
    id,
    type,
    required,
    label: field.label.trim(),
    hint: field.hint.trim() || null,
    options: isChoiceType(type) ? field.options.map((option) => option.trim()).filter(Boolean) : [],
    min: type === 'number' ? parseNumberInput(field.min) : null,
    max: type === 'number' ? parseNumberInput(field.max) : null,
    minCount: isAttachmentType(type) ? parseNumberInput(field.minCount) : null,
    maxCount: isAttachmentType(type) ? parseNumberInput(field.maxCount) : null,
  };
}

/** Returns the request body for `content`. Equivalent contents give equal bodies. */
export function buildFormBody({ name, steps, layerIds, published }: FormContent): FormBody {
  return {
    name: name.trim(),
    steps: steps.map(({ id, title, fields }, order) => ({
      id,
      order,
      title: title.trim(),
      fields: fields.map(buildFormField),
    })),
    layerIds: [...layerIds].sort(),
    published,
  };
}

export function isSameContent(first: FormContent, second: FormContent): boolean {
  return isEqual(buildFormBody(first), buildFormBody(second));
}
