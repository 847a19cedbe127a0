import { randomUUID } from 'node:crypto';

import { buildFieldContent, buildStepContent } from '../../../../test/factories/formContent';
import { listFields } from '../formContent';
import {
  addNameSuffix,
  deleteField,
  deleteStep,
  duplicateField,
  duplicateStep,
  moveFieldToStep,
  moveItem,
  upsertField,
} from '../stepEditing';

const [roof, walls, fence] = ['roof', 'walls', 'fence'].map((id) => buildFieldContent({ id }));
const steps = [
  buildStepContent({ id: 'building', title: 'Building', fields: [roof, walls] }),
  buildStepContent({ id: 'yard', title: 'Yard', fields: [fence] }),
];

function listFieldIds(editedSteps) {
  return editedSteps.map((step) => step.fields.map((field) => field.id));
}

it.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 1, ['a', 'c', 'b']],
])('moves an item from index %i to %i', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

it('replaces an edited field at its index', () => {
  const editedField = { ...roof, label: 'Roof material' };

  expect(upsertField(steps, 'building', editedField)[0].fields).toEqual([editedField, walls]);
});

it('appends a new field to its step', () => {
  const editedSteps = upsertField(steps, 'yard', buildFieldContent({ id: 'gate' }));

  expect(listFieldIds(editedSteps)[1]).toEqual(['fence', 'gate']);
});

it('inserts a duplicate field after the original', () => {
  expect(listFieldIds(duplicateField(steps, 'roof', 'copy'))[0]).toEqual(['roof', 'copy', 'walls']);
});

it('keeps the id of a field that moves to another step', () => {
  expect(listFieldIds(moveFieldToStep(steps, roof, 'yard'))).toEqual([
    ['walls'],
    ['fence', 'roof'],
  ]);
});

it('deletes only the given field', () => {
  expect(listFieldIds(deleteField(steps, 'walls'))).toEqual([['roof'], ['fence']]);
});

it('inserts a duplicate step after the original', () => {
  const titles = duplicateStep(steps, 'building', randomUUID).map((step) => step.title);

  expect(titles).toEqual(['Building', 'Building (copy)', 'Yard']);
});

it('gives a duplicate step and its fields new ids', () => {
  const editedSteps = duplicateStep(steps, 'building', randomUUID);

  const ids = [...editedSteps, ...listFields(editedSteps)].map(({ id }) => id);
  expect(new Set(ids).size).toBe(8);
});

it('deletes only the given step', () => {
  expect(deleteStep(steps, 'building')).toEqual([steps[1]]);
});

it('adds no suffix that would exceed the name limit', () => {
  expect(addNameSuffix('x'.repeat(200), 'copy')).toHaveLength(200);
});
