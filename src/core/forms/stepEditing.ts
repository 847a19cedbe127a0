// An edit keeps the ids of existing steps and fields, because exports merge form versions by id.
import type { FieldType } from '../../api/types';
import { MAX_NAME_LENGTH } from '../limits';
import { type FieldContent, listFields, type StepContent } from './formContent';

export type IdFactory = () => string;

/** Returns `name` with `suffix` in brackets, or unchanged if it is blank or would be too long. */
export function addNameSuffix(name: string, suffix: string): string {
  const suffixedName = `${name.trim()} (${suffix})`;
  return name.trim() === '' || suffixedName.length > MAX_NAME_LENGTH ? name : suffixedName;
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(toIndex, 0, ...movedItems);
  return reorderedItems;
}

export function createStep(id: string): StepContent {
  return { id, title: '', fields: [] };
}

export function createField(id: string, type: FieldType): FieldContent {
  return {
    id,
    type,
    label: '',
    hint: '',
    required: false,
    options: ['', ''],
    min: '',
    max: '',
    minCount: '',
    maxCount: '',
  };
}

export function copyStep(step: StepContent, createId: IdFactory): StepContent {
  const fields = step.fields.map((field) => ({ ...field, id: createId() }));
  return { ...step, id: createId(), fields };
}

export function updateStep(
  steps: StepContent[],
  stepId: string,
  changes: Partial<Omit<StepContent, 'id'>>,
): StepContent[] {
  return steps.map((step) => (step.id === stepId ? { ...step, ...changes } : step));
}

export function duplicateStep(
  steps: StepContent[],
  stepId: string,
  createId: IdFactory,
): StepContent[] {
  return steps.flatMap((step) =>
    step.id === stepId
      ? [step, { ...copyStep(step, createId), title: addNameSuffix(step.title, 'copy') }]
      : [step],
  );
}

export function deleteStep(steps: StepContent[], stepId: string): StepContent[] {
  return steps.filter((step) => step.id !== stepId);
}

function addField(steps: StepContent[], stepId: string, field: FieldContent): StepContent[] {
  return steps.map((step) =>
    step.id === stepId ? { ...step, fields: [...step.fields, field] } : step,
  );
}

function replaceField(
  steps: StepContent[],
  fieldId: string,
  getReplacements: (field: FieldContent) => FieldContent[],
): StepContent[] {
  return steps.map((step) => ({
    ...step,
    fields: step.fields.flatMap((field) =>
      field.id === fieldId ? getReplacements(field) : [field],
    ),
  }));
}

/** Replaces the field that has the id of `field`, or appends `field` to the step `stepId`. */
export function upsertField(
  steps: StepContent[],
  stepId: string,
  field: FieldContent,
): StepContent[] {
  return listFields(steps).some(({ id }) => id === field.id)
    ? replaceField(steps, field.id, () => [field])
    : addField(steps, stepId, field);
}

export function duplicateField(
  steps: StepContent[],
  fieldId: string,
  copyId: string,
): StepContent[] {
  return replaceField(steps, fieldId, (field) => [
    field,
    { ...field, id: copyId, label: addNameSuffix(field.label, 'copy') },
  ]);
}

export function deleteField(steps: StepContent[], fieldId: string): StepContent[] {
  return replaceField(steps, fieldId, () => []);
}

export function moveFieldToStep(
  steps: StepContent[],
  field: FieldContent,
  stepId: string,
): StepContent[] {
  return addField(deleteField(steps, field.id), stepId, field);
}
