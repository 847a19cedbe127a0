import validationCases from '../../../../test/contract/validation-cases.json';
import { buildField } from '../../../../test/factories/forms';
import { MAX_TEXT_ANSWER_LENGTH } from '../../limits';
import { validateField } from '../fieldValidation';

describe('validateField', () => {
  it.each(validationCases)(
    'agrees with the server on $name',
    ({ field, answer, attachmentCount = 0, expectedError }) => {
      expect(validateField(field, answer, attachmentCount)).toBe(expectedError);
    },
  );

  it('refuses text over the length limit', () => {
    expect(validateField(buildField(), 'a'.repeat(MAX_TEXT_ANSWER_LENGTH + 1), 0)).toBe('too_long');
  });
});
