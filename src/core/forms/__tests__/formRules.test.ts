import {
  buildFieldContent,
  buildFormContent,
  buildStepContent,
} from '../../../../test/factories/formContent';
import { getFieldErrors } from '../fieldRules';
import { getFormErrors } from '../formRules';

function buildFields(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildFieldContent({ id: `field${index}`, ...overrides }),
  );
}

function buildOptions(count) {
  return Array.from({ length: count }, (_, index) => `Option ${index}`);
}

describe('getFieldErrors', () => {
  it.each([
    ['a blank label', { label: ' ' }, 'label', /Enter a label/],
    ['a long label', { label: 'x'.repeat(201) }, 'label', /200 characters/],
    ['a long hint', { hint: 'x'.repeat(1001) }, 'hint', /1,000 characters/],
    ['only blank options', { type: 'single_choice', options: [' '] }, 'options', /at least one/],
    ['a duplicate option', { type: 'multi_choice', options: ['No', ' no'] }, 'options', /twice/],
    ['a long option', { type: 'multi_choice', options: ['x'.repeat(201)] }, 'options', /200/],
    ['501 options', { type: 'single_choice', options: buildOptions(501) }, 'options', /up to 500/],
    ['min above max', { type: 'number', min: '-1', max: '-2' }, 'min', /above the maximum of -2/],
    ['a max that is no number', { type: 'number', max: '-' }, 'max', /Enter a number/],
    ['an ambiguous max', { type: 'number', max: '1,000' }, 'max', /1000 or 1/],
    [
      'minCount above maxCount',
      { type: 'photo', minCount: '3', maxCount: '2' },
      'minCount',
      /of 2/,
    ],
    ['minCount above the default maxCount', { type: 'file', minCount: '21' }, 'minCount', /of 20/],
    ['a fractional minCount', { type: 'photo', minCount: '1.5' }, 'minCount', /whole number/],
    ['maxCount 0', { type: 'photo', required: true, maxCount: '0' }, 'maxCount', /1 to 100/],
    ['maxCount 101', { type: 'photo', maxCount: '101' }, 'maxCount', /1 to 100/],
  ])('refuses %s', (_description, overrides, property, expectedMessage) => {
    expect(getFieldErrors(buildFieldContent(overrides))).toStrictEqual({
      [property]: expect.stringMatching(expectedMessage),
    });
  });

  it.each([
    ['min equal to max', { type: 'number', min: '2,5', max: '2.5' }],
    ['counts at the limit', { type: 'photo', minCount: '100', maxCount: '100' }],
    ['500 options', { type: 'single_choice', options: buildOptions(500) }],
    ['blank rows among options', { type: 'single_choice', options: ['', 'Yes', ''] }],
    ['invalid rules of another type', { type: 'text', min: '9', max: '1', maxCount: '0' }],
  ])('accepts %s', (_description, overrides) => {
    expect(getFieldErrors(buildFieldContent(overrides))).toStrictEqual({});
  });
});

describe('getFormErrors', () => {
  it('accepts a complete form', () => {
    expect(getFormErrors(buildFormContent()).size).toBe(0);
  });

  it.each([
    ['no steps', [], 'steps'],
    ['51 steps', Array.from({ length: 51 }, () => buildStepContent()), 'steps'],
    ['301 fields', [buildStepContent({ fields: buildFields(301) })], 'steps'],
    [
      '1,020 attachments',
      [buildStepContent({ fields: buildFields(51, { type: 'photo' }) })],
      'steps',
    ],
    ['a blank step title', [buildStepContent({ title: ' ' })], 'stepTitle:damage'],
    ['an empty step', [buildStepContent({ fields: [] })], 'stepFields:damage'],
    [
      'an invalid field',
      [buildStepContent({ fields: buildFields(1, { label: '' }) })],
      'field:field0',
    ],
  ])('names the target of %s', (_description, steps, expectedTarget) => {
    expect([...getFormErrors(buildFormContent({ steps })).keys()]).toEqual([expectedTarget]);
  });

  it('lists errors in display order', () => {
    const content = buildFormContent({
      name: '',
      steps: [buildStepContent({ title: '', fields: [] })],
    });

    expect([...getFormErrors(content).keys()]).toEqual([
      'name',
      'stepTitle:damage',
      'stepFields:damage',
    ]);
  });
});
