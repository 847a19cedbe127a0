import type { FieldContent, FormContent, StepContent } from '../../src/core/forms/formContent';
import { createField } from '../../src/core/forms/stepEditing';

export function buildFieldContent(overrides: Partial<FieldContent> = {}): FieldContent {
  return { ...createField('notes', 'text'), label: 'Notes', ...overrides };
}

export function buildStepContent(overrides: Partial<StepContent> = {}): StepContent {
  return { id: 'damage', title: 'Damage', fields: [buildFieldContent()], ...overrides };
}

/** By default, a valid form with the step `damage` and its field `notes`. */
export function buildFormContent(overrides: Partial<FormContent> = {}): FormContent {
  return {
    name: 'Shed check',
    steps: [buildStepContent()],
    layerIds: [],
    published: true,
    ...overrides,
  };
}
