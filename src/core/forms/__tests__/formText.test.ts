import { buildFieldContent, buildStepContent } from '../../../../test/factories/formContent';
import { describeField, describeSteps } from '../formText';

it.each([
  [{ type: 'date' }, 'Date'],
  [{ type: 'single_choice', options: ['Yes', 'No', ''] }, 'Single choice · 2 options'],
  [{ type: 'number', min: '0' }, 'Number · at least 0'],
  [{ type: 'number', min: '-5', max: '5' }, 'Number · -5 to 5'],
  [{ type: 'file' }, 'File · up to 20'],
  [{ type: 'photo', required: true, maxCount: '1' }, 'Photo · exactly 1'],
])('describes the field %j', (overrides, expected) => {
  expect(describeField(buildFieldContent(overrides))).toBe(expected);
});

it('counts Site and Review among the steps', () => {
  expect(describeSteps([buildStepContent()])).toBe('3 steps · 1 field');
});
