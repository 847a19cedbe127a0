import {
  buildFieldContent,
  buildFormContent,
  buildStepContent,
} from '../../../../test/factories/formContent';
import {
  buildField,
  buildForm,
  buildPhotoField,
  buildStep,
} from '../../../../test/factories/forms';
import { buildFormBody, buildFormField, getFormContent, isSameContent } from '../formContent';

it('rebuilds the steps of an unedited form', () => {
  const fields = [
    buildField({ id: 'depth', type: 'number', min: -2.5, max: 0, hint: 'In metres' }),
    buildField({ id: 'level', type: 'single_choice', options: ['Minor'], required: true }),
    buildPhotoField({ minCount: 0, maxCount: 3 }),
  ];
  const form = buildForm('project', { steps: [buildStep(fields)] });

  expect(buildFormBody(getFormContent(form)).steps).toEqual(form.steps);
});

it('drops the rules of other field types', () => {
  const field = buildFieldContent({ type: 'text', options: ['Minor'], min: '1', maxCount: '3' });

  expect(buildFormField(field)).toEqual(buildField());
});

it('trims options and drops blank ones', () => {
  const field = buildFieldContent({ type: 'multi_choice', options: [' Shed ', ' ', 'Fence'] });

  expect(buildFormField(field).options).toEqual(['Shed', 'Fence']);
});

it('sets the order of each step from its index', () => {
  const steps = [buildStepContent({ id: 'second' }), buildStepContent({ id: 'first' })];

  expect(buildFormBody(buildFormContent({ steps })).steps.map((step) => step.order)).toEqual([
    0, 1,
  ]);
});

it('ignores surrounding spaces and layer order in a comparison', () => {
  const first = buildFormContent({ name: 'Shed check ', layerIds: ['a', 'b'] });
  const second = buildFormContent({ name: 'Shed check', layerIds: ['b', 'a'] });

  expect(isSameContent(first, second)).toBe(true);
});
