import { randomUUID } from 'node:crypto';

import type { Form, FormField, FormStep } from '../../src/api/types';

export function buildField(overrides: Partial<FormField> = {}): FormField {
  return {
    id: 'notes',
    label: 'Notes',
    type: 'text',
    required: false,
    hint: null,
    options: [],
    min: null,
    max: null,
    minCount: null,
    maxCount: null,
    ...overrides,
  };
}

export function buildPhotoField(overrides: Partial<FormField> = {}): FormField {
  return buildField({ id: 'photos', label: 'Main building', type: 'photo', ...overrides });
}

export function buildStep(fields: FormField[], overrides: Partial<FormStep> = {}): FormStep {
  return { id: randomUUID(), title: 'Damage', order: 0, fields, ...overrides };
}

/** By default, one step with the optional fields `notes` and `photos`. */
export function buildForm(projectId: string, overrides: Partial<Form> = {}): Form {
  return {
    id: randomUUID(),
    projectId,
    name: 'Test assessment',
    version: 1,
    steps: [buildStep([buildField(), buildPhotoField()])],
    layerIds: [],
    published: true,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}
